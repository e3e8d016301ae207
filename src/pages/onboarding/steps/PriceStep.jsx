import { PriceFields } from '../../common/profileForm/PriceFields';
import { YearlyCostCard } from '../../common/profileForm/yearlyCards';
import { OnboardingHeading } from '../OnboardingHeading';

export function PriceStep({ form }) {
  return (
    <>
      <OnboardingHeading title="What does it cost?" description="Enter what you usually pay." />
      <YearlyCostCard form={form} />
      <PriceFields form={form} />
    </>
  );
}
