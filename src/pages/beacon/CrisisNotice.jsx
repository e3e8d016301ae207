import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '../../shared/components/Button';
import { Notice } from '../../shared/components/Notice';
import { mentionsSelfHarm } from '../../shared/domain/beacon/mentionsSelfHarm';

/** Offers the helplines while the form's `text` mentions self-harm. It does not block the post. */
export function CrisisNotice({ control }) {
  const navigation = useNavigation();
  const isVisible = mentionsSelfHarm(useWatch({ control, name: 'text' }));

  useEffect(() => {
    if (isVisible) {
      // The keyboard would cover the notice.
      Keyboard.dismiss();
    }
  }, [isVisible]);

  if (!isVisible) {
    return null;
  }
  return (
    <Notice
      icon={Phone}
      title="If you’re thinking of hurting yourself"
      message="Nobody can reply on Beacon. A crisis line can talk with you now."
    >
      <Button isCompact label="Talk to a person" onPress={() => navigation.navigate('Helplines')} />
    </Notice>
  );
}
