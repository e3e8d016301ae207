import Flag from 'lucide-react-native/icons/flag';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useController, useWatch } from 'react-hook-form';

import { Card } from '../../../shared/components/Card';
import { OptionCard } from '../../../shared/components/OptionCard';
import { RowContent } from '../../../shared/components/RowContent';
import { Stack } from '../../../shared/components/Stack';
import { METHOD_NAMES } from '../../../shared/content/methodNames';
import { isTaperAvailable } from '../../../shared/domain/profile/quitMethods';
import { useHaptics } from '../../../shared/hooks/useHaptics';
import { gradients } from '../../../shared/theme';

const CONTENT_BY_METHOD = {
  cold: {
    icon: Flag,
    iconColor: 'blue',
    title: METHOD_NAMES.coldTurkey,
    description: 'Stop all at once',
  },
  taper: {
    icon: TrendingDown,
    iconColor: 'violet',
    title: METHOD_NAMES.taper,
    description: 'Step down to zero',
  },
};

/** The field of `MethodSchema`, or a statement for a `nicotineType` with only one method. */
export function MethodField({ form }) {
  const { control } = form;
  const nicotineType = useWatch({ control, name: 'nicotineType' });
  const { field } = useController({ control, name: 'preferredMethod' });
  const playHaptic = useHaptics();

  function selectMethod(method) {
    playHaptic('selection');
    field.onChange(method);
  }

  if (!isTaperAvailable(nicotineType)) {
    return (
      <Card accessible gradient={gradients.accent}>
        <RowContent titleVariant="headline" {...CONTENT_BY_METHOD.cold} />
      </Card>
    );
  }
  return (
    <Stack role="radiogroup" aria-label="Method">
      {Object.entries(CONTENT_BY_METHOD).map(([method, contentProps]) => (
        <OptionCard
          key={method}
          titleVariant="headline"
          isSelected={method === field.value}
          onPress={() => selectMethod(method)}
          {...contentProps}
        />
      ))}
    </Stack>
  );
}
