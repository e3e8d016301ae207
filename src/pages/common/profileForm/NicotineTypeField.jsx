import Cigarette from 'lucide-react-native/icons/cigarette';
import Cloud from 'lucide-react-native/icons/cloud';
import Disc2 from 'lucide-react-native/icons/disc-2';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import { useController } from 'react-hook-form';

import { FieldError } from '../../../shared/components/Field';
import { OptionCard } from '../../../shared/components/OptionCard';
import { Stack } from '../../../shared/components/Stack';
import { NICOTINE_TYPE_DETAILS } from '../../../shared/content/nicotineTypes';
import { useHaptics } from '../../../shared/hooks/useHaptics';
import { changeNicotineType, replaceFormValues } from './profileFormValues';

const ICONS = { cigarette: Cigarette, vape: Cloud, snus: Disc2, pouch: RectangleHorizontal };

/** The field of `NicotineTypeSchema`. */
export function NicotineTypeField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'nicotineType' });
  const playHaptic = useHaptics();

  function selectType(nicotineType) {
    playHaptic('selection');
    replaceFormValues(form, changeNicotineType(form.getValues(), nicotineType));
  }

  return (
    <Stack role="radiogroup" aria-label="Nicotine product">
      <FieldError message={fieldState.error?.message} />
      {Object.entries(NICOTINE_TYPE_DETAILS).map(([nicotineType, details]) => (
        <OptionCard
          key={nicotineType}
          icon={ICONS[nicotineType]}
          iconColor={details.color}
          title={details.title}
          titleVariant="headline"
          description={details.description}
          isSelected={nicotineType === field.value}
          onPress={() => selectType(nicotineType)}
        />
      ))}
    </Stack>
  );
}
