import { QuitDateFields } from '../../common/profileForm/QuitDateFields';
import { StartingDayCard } from '../../common/profileForm/StartingDayCard';
import { OnboardingHeading } from '../OnboardingHeading';

export function QuitDateStep({ form }) {
  return (
    <>
      <OnboardingHeading title="When is Day 0?" description="Days and savings count from then." />
      <QuitDateFields form={form} />
      <StartingDayCard form={form} />
    </>
  );
}
