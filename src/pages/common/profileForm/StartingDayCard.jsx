import { useFormState, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { calculateQuitProgress } from '../../../shared/domain/progress';
import { useClockValue } from '../../../shared/hooks/clockHooks';
import { useServices } from '../../../shared/hooks/useServices';
import { DayCard } from '../progress/DayCard';
import { createQuitDateSchema, QUIT_DATE_ERROR_NAMES } from './profileFormSchemas';

function getCaption({ hasQuit, dayNumber }) {
  if (!hasQuit) {
    return 'Counting down,\nwith time to prepare.';
  }
  return dayNumber === 0
    ? 'This is landfall.\nDays count from here.'
    : 'Every day behind you already counts.';
}

function DayPreview({ quitAt }) {
  const progress = useClockValue(now =>
    calculateQuitProgress({ profile: { quitAt, maxCleanDays: 0 }, logEntries: [] }, now),
  );

  return <DayCard overline="You start on" progress={progress} caption={getCaption(progress)} />;
}

/** Previews the home page's day count while the quit date fields of `form` are valid. */
export function StartingDayCard({ form }) {
  const { clock } = useServices();
  const values = useWatch({ control: form.control });
  // The schema of `form` can be stricter than createQuitDateSchema.
  const { errors } = useFormState({ control: form.control });
  const hasError = QUIT_DATE_ERROR_NAMES.some(name => name in errors);
  const { success, output } = v.safeParse(createQuitDateSchema(clock), values);

  return success && !hasError ? <DayPreview quitAt={output.quitAt} /> : null;
}
