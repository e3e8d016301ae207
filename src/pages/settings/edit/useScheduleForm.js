import * as v from 'valibot';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectProfile } from '../../../services/store/slices/profileSlice';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { useServices } from '../../../shared/hooks/useServices';
import {
  createQuitDateFormValues,
  createUsageFormValues,
} from '../../common/profileForm/profileFormValues';
import {
  createScheduleFormValues,
  createScheduleSchema,
} from '../../common/profileForm/scheduleForm';

/**
 * Returns a form that outputs `{ quitAt }` or `{ taper }`. It starts on `initialQuitAt`, if given,
 * and rejects a `quitAt` before `minimumQuitAt`, for which `minimumReason` is the explanation.
 * The outputs of `additionalSchemas`, which can read the usage fields, are merged into its output.
 */
export function useScheduleForm({
  initialQuitAt,
  minimumQuitAt,
  minimumReason,
  additionalSchemas = [],
}) {
  const profile = useAppStore(selectProfile);
  const { clock } = useServices();
  const formatters = useFormatters();
  const now = clock.getTimestamp();

  function describeMinimum() {
    return `Choose a time after ${formatters.formatDateTime(minimumQuitAt)}, ${minimumReason}.`;
  }

  return useSchemaForm({
    schema: v.pipe(
      v.intersect([createScheduleSchema(clock), ...additionalSchemas]),
      v.forward(
        v.check(({ quitAt }) => quitAt === undefined || quitAt >= minimumQuitAt, describeMinimum),
        ['pastTime'],
      ),
    ),
    defaultValues: {
      ...createScheduleFormValues({ currency: profile.currency, now }),
      ...(initialQuitAt !== undefined && createQuitDateFormValues(initialQuitAt, now)),
      ...createUsageFormValues(profile, now, formatters),
    },
  });
}
