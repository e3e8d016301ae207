import { useFormState, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { calculateQuitProgress } from '../../../shared/domain/progress';
import { useClockValue } from '../../../shared/hooks/clockHooks';
import { useServices } from '../../../shared/hooks/useServices';
import { createQuitDateSchema, QUIT_DATE_ERROR_NAMES } from './profileFormSchemas';

/** Returns `calculateQuitProgress` for the quit date in `form`, or null while that is invalid. */
export function useDayPreview(form) {
  const { clock } = useServices();
  const values = useWatch({ control: form.control });
  // The schema of `form` can be stricter than createQuitDateSchema.
  const { errors } = useFormState({ control: form.control });
  const hasError = QUIT_DATE_ERROR_NAMES.some(name => name in errors);
  const { success, output } = v.safeParse(createQuitDateSchema(clock), values);

  return useClockValue(now => {
    if (!success || hasError) {
      return null;
    }
    const profile = { quitAt: output.quitAt, maxCleanDays: 0 };
    return calculateQuitProgress({ profile, logEntries: [] }, now);
  });
}
