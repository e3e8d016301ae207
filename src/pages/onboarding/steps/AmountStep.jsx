import { AmountFields } from '../../common/profileForm/AmountFields';
import { YearlyAmountCard } from '../../common/profileForm/yearlyCards';
import { OnboardingHeading } from '../OnboardingHeading';

export function AmountStep({ form }) {
  return (
    <>
      <OnboardingHeading title="Your usual amount" description="A rough average is all it takes." />
      <YearlyAmountCard form={form} />
      <AmountFields form={form} />
    </>
  );
}
