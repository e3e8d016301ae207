import Flag from 'lucide-react-native/icons/flag';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useController, useWatch } from 'react-hook-form';

import { OptionCard } from '../../../shared/components/OptionCard';
import { Stack } from '../../../shared/components/Stack';
import { METHOD_NAMES } from '../../../shared/content/methodNames';
import { isTaperAvailable } from '../../../shared/domain/quitMethods';
import { useHaptics } from '../../../shared/hooks/useHaptics';
import { getQuitMethod } from './scheduleForm';

const COLD_OPTION = {
  method: 'cold',
  icon: Flag,
  iconColor: 'blue',
  title: METHOD_NAMES.coldTurkey,
  description: 'Stop all at once',
};

const TAPER_OPTION = {
  method: 'taper',
  icon: TrendingDown,
  iconColor: 'violet',
  title: METHOD_NAMES.taper,
  description: 'Step down to zero',
};

/** The field of `MethodSchema`. */
export function MethodField({ form }) {
  const { control } = form;
  const nicotineType = useWatch({ control, name: 'nicotineType' });
  const { field } = useController({ control, name: 'preferredMethod' });
  const playHaptic = useHaptics();
  const selectedMethod = getQuitMethod({ nicotineType, preferredMethod: field.value });
  const options = isTaperAvailable(nicotineType) ? [COLD_OPTION, TAPER_OPTION] : [COLD_OPTION];

  function selectMethod(method) {
    playHaptic('selection');
    field.onChange(method);
  }

  return (
    <Stack role="radiogroup" aria-label="Method">
      {options.map(({ method, ...contentProps }) => (
        <OptionCard
          key={method}
          titleVariant="headline"
          isSelected={method === selectedMethod}
          onPress={() => selectMethod(method)}
          {...contentProps}
        />
      ))}
    </Stack>
  );
}
