import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Pause from 'lucide-react-native/icons/pause';

import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { OVER_LIMIT_TIPS } from '../../../shared/content/taperTexts';
import { getDayIndex } from '../../../shared/domain/taper';
import { shouldOfferHold } from '../../../shared/domain/taperDays';

/** Offers a hold or a new plan after three days over the limit, or a tip while today is over it. */
export function OverLimitNotice({ taper }) {
  const { plan, currentDay } = taper;
  const navigation = useNavigation();

  if (shouldOfferHold(taper, currentDay.date)) {
    return (
      <Notice
        icon={Pause}
        title="This step may need more time"
        message="Your last three logged days were above plan. Keep this limit for longer, or start a new plan from what you use now."
      >
        <Button
          isCompact
          variant="secondary"
          label="Hold this step"
          onPress={() => navigation.navigate('TaperEdit', { kind: 'hold' })}
        />
        <Button
          isCompact
          variant="secondary"
          label="New plan"
          onPress={() => navigation.navigate('TaperExtension')}
        />
      </Notice>
    );
  }
  if (!currentDay.overLimit) {
    return null;
  }
  const tips = OVER_LIMIT_TIPS[plan.unit];
  return (
    <Notice
      icon={Lightbulb}
      color="amber"
      title="Above plan today. Your taper continues."
      message={tips[getDayIndex(plan, currentDay.date) % tips.length]}
    />
  );
}
