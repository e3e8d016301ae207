import { NicotineTypeField } from '../../common/profileForm/NicotineTypeField';
import { OnboardingHeading } from '../OnboardingHeading';

export function NicotineTypeStep({ form }) {
  return (
    <>
      <OnboardingHeading
        title={'What are you\nleaving behind?'}
        description="Each one gets its own flight plan."
      />
      <NicotineTypeField form={form} />
    </>
  );
}
