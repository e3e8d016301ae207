import { useState } from 'react';

import { FadeIn } from '../../shared/components/FadeIn';
import { RatingScale } from '../../shared/components/RatingScale';
import { SegmentedControl } from '../../shared/components/SegmentedControl';
import { Stack } from '../../shared/components/Stack';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';

const RATING_FIELDS = {
  before: { segmentLabel: 'Before', scaleLabel: 'Craving before' },
  after: { segmentLabel: 'Now', scaleLabel: 'Craving now' },
};

function listSegments(session) {
  return Object.entries(RATING_FIELDS).map(([field, { segmentLabel }]) => ({
    value: field,
    label: session[field] === null ? segmentLabel : `${segmentLabel}: ${session[field]}`,
  }));
}

/**
 * Edits the ratings of `session` on one scale, which moves on to `after` once `before` is rated.
 * `onChange` receives the edited field.
 */
export function SessionRatings({ session, onChange }) {
  const [activeField, setActiveField] = useState(session.before === null ? 'before' : 'after');
  const { scaleLabel } = RATING_FIELDS[activeField];
  useAnnouncement(scaleLabel);

  function rateActiveField(rating) {
    onChange({ [activeField]: rating });
    if (session.after === null) {
      setActiveField('after');
    }
  }

  return (
    <Stack gap="lg">
      <SegmentedControl
        label="Rating"
        options={listSegments(session)}
        value={activeField}
        onChange={setActiveField}
      />
      {/* The key remounts the options, so that a double tap cannot rate both fields. */}
      <FadeIn key={activeField} offsetY={0}>
        <RatingScale label={scaleLabel} value={session[activeField]} onChange={rateActiveField} />
      </FadeIn>
    </Stack>
  );
}
