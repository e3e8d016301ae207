import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../shared/components/Card';
import { FadeIn } from '../../shared/components/FadeIn';
import { RatingScale } from '../../shared/components/RatingScale';
import { Row, Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { Touchable } from '../../shared/components/Touchable';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { applyOpacity, colors, radii, sizes, spacing } from '../../shared/theme';

const RATING_FIELDS = {
  before: { tabLabel: 'Before', scaleLabel: 'Craving before' },
  after: { tabLabel: 'Now', scaleLabel: 'Craving now' },
};

function RatingTab({ label, rating, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-label={`${label}: ${rating ?? 'not rated'}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Text variant="bodyStrong" color={isSelected ? 'violet' : 'textSecondary'}>
        {label}
      </Text>
      {rating !== null && <Text variant="subtitle">{rating}</Text>}
    </Touchable>
  );
}

/**
 * Edits the ratings of `session` on one scale, which moves on to `after` once `before` is rated.
 * `onChange` receives the edited field. `children` are placed above the tabs that choose a field.
 */
export function SessionRatings({ session, onChange, children }) {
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
      <Card gap="none" isPadded={false}>
        {children}
        <Row role="radiogroup" aria-label="Rating" align="stretch" gap="sm" style={styles.tabs}>
          {Object.entries(RATING_FIELDS).map(([field, { tabLabel }]) => (
            <RatingTab
              key={field}
              label={tabLabel}
              rating={session[field]}
              isSelected={field === activeField}
              onPress={() => setActiveField(field)}
            />
          ))}
        </Row>
      </Card>
      {/* The key remounts the options, so that a double tap cannot rate both fields. */}
      <FadeIn key={activeField} offsetY={0}>
        <RatingScale label={scaleLabel} value={session[activeField]} onChange={rateActiveField} />
      </FadeIn>
    </Stack>
  );
}

const styles = StyleSheet.create({
  tabs: { padding: spacing.xs },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selectedTab: { borderColor: colors.violet, backgroundColor: applyOpacity(colors.violet, 0.12) },
});
