import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectProfile } from '../../../services/store/slices/profileSlice';
import { toDateAndTime } from '../../../shared/domain/log/entryTime';
import { getSlipUnit } from '../../../shared/domain/profile/units';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { useServices } from '../../../shared/hooks/useServices';
import { createEntrySchema } from './entrySchema';

/** Returns the form for a new entry of `kind`, or for `entry` when it is given. */
export function useEntryForm({ kind, entry }) {
  const profile = useAppStore(selectProfile);
  const { clock } = useServices();
  const formatters = useFormatters();
  // A slip from before a change of nicotine type keeps its own unit.
  const unit = entry?.unit ?? getSlipUnit(profile);

  return useSchemaForm({
    schema: createEntrySchema({ kind, entry, clock, unit, quitAt: profile.quitAt, formatters }),
    defaultValues: {
      intensity: entry?.intensity ?? null,
      amount: formatters.formatInputNumber(entry?.amount ?? 1),
      unit,
      triggerIds: entry?.triggerIds ?? [],
      at: entry ? toDateAndTime(entry) : { minutesAgo: 0 },
      note: entry?.note ?? '',
    },
  });
}
