import { useState } from 'react';
import { SectionList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppStore } from '../../../services/store/StoreContext';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { findNextBadge, listBadges, listEarnedBadges } from '../../../shared/domain/badges';
import { useClockValue } from '../../../shared/hooks/useNow';
import { useServices } from '../../../shared/hooks/useServices';
import { colors, sizes, spacing } from '../../../shared/theme';
import { BadgeSheet } from '../../common/badges/BadgeSheet';
import { buildBadgeSections, formatEarnedCount } from './badgeSections';
import { BadgeTile } from './BadgeTile';

const TWO_COLUMN_FONT_SCALE = 1.3;

/** The timer re-renders only when the `value` of a badge changes. */
function useBadges() {
  const { clock } = useServices();
  const records = useAppStore(state => state.records);
  useClockValue(now => listBadges(records, now).map(badge => badge.value));
  return listBadges(records, clock.getTimestamp());
}

function BadgeSummary({ badges, onOpenBadge }) {
  const nextBadge = findNextBadge(badges);

  return (
    <View style={styles.summary}>
      <Row justify="space-between" style={styles.summaryRow}>
        <Text variant="headline">{`${formatEarnedCount(badges)} earned`}</Text>
        {nextBadge && (
          <Touchable onPress={() => onOpenBadge(nextBadge.id)} style={styles.nextButton}>
            <Text variant="caption" color="textSecondary" align="right">
              {`Next: ${nextBadge.name}`}
            </Text>
          </Touchable>
        )}
      </Row>
      <ProgressBar fraction={listEarnedBadges(badges).length / badges.length} color="amber" />
    </View>
  );
}

function renderSectionHeader({ section: { title, countText, note } }) {
  return (
    <Stack gap="none" style={styles.sectionHeader}>
      <Row>
        <Text role="heading" variant="headline" style={styles.sectionTitle}>
          {title}
        </Text>
        {countText && (
          <Text variant="captionStrong" color="textSecondary">
            {countText}
          </Text>
        )}
      </Row>
      {note && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </Stack>
  );
}

export function BadgeList(listProps) {
  const badges = useBadges();
  const columnCount = useWindowDimensions().fontScale >= TWO_COLUMN_FONT_SCALE ? 2 : 3;
  const [openId, setOpenId] = useState(null);
  const openBadge = badges.find(badge => badge.id === openId);

  const renderRow = ({ item: row }) => (
    <Row gap="none" align="flex-start">
      {row.badges.map(badge => (
        <BadgeTile
          key={badge.id}
          badge={badge}
          columnCount={columnCount}
          onPress={() => setOpenId(badge.id)}
        />
      ))}
    </Row>
  );

  return (
    <>
      <BadgeSummary badges={badges} onOpenBadge={setOpenId} />
      <SectionList
        {...listProps}
        sections={buildBadgeSections(badges, columnCount)}
        renderSectionHeader={renderSectionHeader}
        renderItem={renderRow}
        stickySectionHeadersEnabled={false}
        initialNumToRender={7}
        windowSize={7}
      />
      {openBadge && <BadgeSheet badge={openBadge} onClose={() => setOpenId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  summaryRow: { minHeight: sizes.touchTarget },
  nextButton: { flexShrink: 1, alignSelf: 'stretch', justifyContent: 'center' },
  sectionHeader: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  sectionTitle: { flex: 1 },
});
