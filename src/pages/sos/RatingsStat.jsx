import { Stat } from '../../shared/components/StatGroup';

/** Renders nothing unless `session` has both ratings. */
export function RatingsStat({ session: { before, after } }) {
  if (before === null || after === null) {
    return null;
  }
  return (
    <Stat
      value={`${before} → ${after}`}
      label="before and now"
      accessibilityLabel={`Craving ${before} before, ${after} now`}
    />
  );
}
