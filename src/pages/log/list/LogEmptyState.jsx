import { EmptyState } from '../../../shared/components/EmptyState';
import { ENTRY_KINDS } from '../entryKinds';
import { ChartLegend } from './ChartLegend';

const TEXT_BY_KIND = {
  craving: {
    title: 'No cravings logged',
    message: 'When one comes, tap Craving below. A number is enough.',
  },
  win: {
    title: 'No wins logged yet',
    message: 'Got through a hard moment? Tap Win below to keep it.',
  },
  slip: {
    title: 'No slips logged',
    message: 'If one happens after you quit, log it here. It won’t reset your days off.',
  },
};

/** `kind` is the filter without matches, or null when the whole log is empty. */
export function LogEmptyState({ kind }) {
  if (kind === null) {
    return (
      <EmptyState
        illustration={<ChartLegend />}
        title="Your flight log"
        message="No entries yet — log your first craving or win."
      />
    );
  }
  const { icon, color } = ENTRY_KINDS[kind];
  return <EmptyState icon={icon} color={color} {...TEXT_BY_KIND[kind]} />;
}
