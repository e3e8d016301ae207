import { PriceFields } from '../../common/profileForm/PriceFields';
import { OnboardingHeading } from '../OnboardingHeading';

export function PriceStep({ form }) {
  return (
    <>
      <OnboardingHeading
        title="What does it cost?"
        description="This is the money you get to keep."
      />
      <PriceFields form={form} />
    </>
  );
}
