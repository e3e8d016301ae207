import Flag from 'lucide-react-native/icons/flag';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Pill from 'lucide-react-native/icons/pill';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useController, useWatch } from 'react-hook-form';

import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { OptionCard } from '../../../shared/components/OptionCard';
import { Section } from '../../../shared/components/Section';
import { Stack } from '../../../shared/components/Stack';
import { NICOTINE_TYPE_DETAILS } from '../../../shared/content/nicotineTypes';
import { isTaperAvailable } from '../../../shared/domain/quitMethods';
import { useHaptics } from '../../../shared/hooks/useHaptics';
import { OnboardingHeading } from '../OnboardingHeading';
import { getQuitMethod } from '../setupForm';

const COLD_OPTION = {
  method: 'cold',
  icon: Flag,
  iconColor: 'blue',
  title: 'Cold turkey',
  description: 'Stop all at once',
};

const TAPER_OPTION = {
  method: 'taper',
  icon: TrendingDown,
  iconColor: 'violet',
  title: 'Taper',
  description: 'Step down to zero',
};

const CONTENT_WITH_TAPER = {
  title: 'How will you land?',
  description: 'Both routes lead to Day 0, your first day off.',
  options: [COLD_OPTION, TAPER_OPTION],
};

const CONTENT_WITHOUT_TAPER = {
  title: 'Your flight plan',
  description: 'You make one clean stop on Day 0, with support for each day that follows.',
  options: [COLD_OPTION],
};

function SupportSummary({ nicotineType }) {
  return (
    <Section title="What you can count on">
      <ListGroup>
        <ListRow
          icon={LifeBuoy}
          iconColor="rose"
          title="SOS when a craving hits"
          description={NICOTINE_TYPE_DETAILS[nicotineType].sosMoments}
        />
        <ListRow
          icon={ShieldCheck}
          title="A slip never resets your days"
          description="You note what set it off and keep going."
        />
        <ListRow
          icon={Pill}
          iconColor="amber"
          title="Patches and gum are welcome"
          description="Nicotine replacement and prescribed medication aren’t slips."
        />
      </ListGroup>
    </Section>
  );
}

export function MethodStep({ form }) {
  const { control } = form;
  const nicotineType = useWatch({ control, name: 'nicotineType' });
  const { field } = useController({ control, name: 'preferredMethod' });
  const playHaptic = useHaptics();
  const selectedMethod = getQuitMethod({ nicotineType, preferredMethod: field.value });
  const { title, description, options } = isTaperAvailable(nicotineType)
    ? CONTENT_WITH_TAPER
    : CONTENT_WITHOUT_TAPER;

  function selectMethod(method) {
    playHaptic('selection');
    field.onChange(method);
  }

  return (
    <>
      <OnboardingHeading title={title} description={description} />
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
      <SupportSummary nicotineType={nicotineType} />
    </>
  );
}
