import { useIsViewportShort } from '../../../shared/hooks/useIsViewportShort';
import { NicotineTypeField } from '../../common/profileForm/NicotineTypeField';
import { OnboardingHeading } from '../OnboardingHeading';

export function NicotineTypeStep({ form }) {
  const isViewportShort = useIsViewportShort();

  return (
    <>
      <OnboardingHeading
        title={'What are you\nleaving behind?'}
        description={isViewportShort ? undefined : 'Each one gets its own flight plan.'}
      />
      <NicotineTypeField form={form} />
    </>
  );
}
