import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { useServices } from '../../../shared/hooks/useServices';
import { createQuitDateSchema } from '../../common/profileForm/profileFormSchemas';
import { QuitDateFields } from '../../common/profileForm/QuitDateFields';
import { OnboardingHeading } from '../OnboardingHeading';
import { StartingDayCard } from '../StartingDayCard';

export function QuitDateStep({ form }) {
  const { clock } = useServices();
  const values = useWatch({ control: form.control });
  const { success, output } = v.safeParse(createQuitDateSchema(clock), values);

  return (
    <>
      <OnboardingHeading title="When is Day 0?" description="Days and savings count from then." />
      <QuitDateFields form={form} />
      {success && <StartingDayCard quitAt={output.quitAt} />}
    </>
  );
}
