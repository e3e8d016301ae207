import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Pill from 'lucide-react-native/icons/pill';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useWatch } from 'react-hook-form';

import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Section } from '../../../shared/components/Section';
import { Lander } from '../../../shared/components/svg/Lander';
import { METHOD_NAMES } from '../../../shared/content/methodNames';
import { NICOTINE_TYPE_DETAILS } from '../../../shared/content/nicotineTypes';
import { isTaperAvailable } from '../../../shared/domain/profile/quitMethods';
import { MethodField } from '../../common/profileForm/MethodField';
import { PreviewCard } from '../../common/profileForm/PreviewCard';
import { OnboardingHeading } from '../OnboardingHeading';

function MethodChoice({ form }) {
  return (
    <>
      <OnboardingHeading
        title="How will you land?"
        description="Both routes lead to Day 0, your first day off."
      />
      <MethodField form={form} />
    </>
  );
}

function ColdTurkeyPlan() {
  return (
    <>
      <OnboardingHeading
        title="Your flight plan"
        description="You make one clean stop on Day 0, with support for each day that follows."
      />
      <PreviewCard
        overline="Your route"
        value={METHOD_NAMES.cold}
        caption="Stop all at once"
        color="primary"
        drawing={<Lander x={0} y={0} scale={1.2} />}
      />
    </>
  );
}

function SupportSummary({ nicotineType }) {
  return (
    <Section title="What you can count on">
      <ListGroup>
        <ListRow
          icon={LifeBuoy}
          iconColor="sos"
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
  const nicotineType = useWatch({ control: form.control, name: 'nicotineType' });

  return (
    <>
      {isTaperAvailable(nicotineType) ? <MethodChoice form={form} /> : <ColdTurkeyPlan />}
      <SupportSummary nicotineType={nicotineType} />
    </>
  );
}
