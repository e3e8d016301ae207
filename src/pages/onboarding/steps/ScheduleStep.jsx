import { useWatch } from 'react-hook-form';

import { FirstPlanFields } from '../../common/profileForm/FirstPlanFields';
import { QuitDateFields } from '../../common/profileForm/QuitDateFields';
import { getQuitMethod } from '../../common/profileForm/scheduleForm';
import { OnboardingHeading } from '../OnboardingHeading';
import { StartingSceneCard } from './StartingSceneCard';

function QuitDateContent({ form }) {
  return (
    <>
      <OnboardingHeading title="When is Day 0?" description="Each day after it builds your base." />
      <QuitDateFields form={form} />
      <StartingSceneCard form={form} />
    </>
  );
}

function TaperContent({ form }) {
  return (
    <>
      <OnboardingHeading title="Plot your descent" description="Step down from today to Day 0." />
      <FirstPlanFields form={form} />
    </>
  );
}

export function ScheduleStep({ form }) {
  const method = useWatch({ control: form.control, compute: getQuitMethod });

  return method === 'taper' ? <TaperContent form={form} /> : <QuitDateContent form={form} />;
}
