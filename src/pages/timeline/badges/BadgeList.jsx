import { useState } from 'react';
import { SectionList, StyleSheet, useWindowDimensions } from 'react-native';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { findNextBadge, listBadges, listEarnedBadges } from '../../../shared/domain/badges/badges';
import { useClockValue } from '../../../shared/hooks/clockHooks';
import { useServices } from '../../../shared/hooks/useServices';
import { spacing } from '../../../shared/theme';
import { BadgeSheet } from '../../common/badges/BadgeSheet';
import { ProgressSummary } from '../ProgressSummary';
import { buildBadgeSections, formatEarnedCount } from './badgeSections';
import { BadgeTile } from './BadgeTile';
import { NextBadgeCard } from './NextBadgeCard';

const TWO_COLUMN_FONT_SCALE = 1.3;

/** The timer re-renders only when the `value` of a badge changes. */
function useBadges() {
  const { clock } = useServices();
  const records = useAppStore(state => state.records);
  useClockValue(now => listBadges(records, now).map(badge => badge.value));
  return listBadges(records, clock.getTimestamp());
}

function renderSectionHeader({ section: { title, countText, note } }) {
  return (
    <Stack gap="none" style={styles.sectionHeader}>
      <Row>
        <Text fill role="heading" variant="headline">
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
  const nextBadge = findNextBadge(badges);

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
      <ProgressSummary
        text={`${formatEarnedCount(badges)} earned`}
        fraction={listEarnedBadges(badges).length / badges.length}
      />
      <SectionList
        {...listProps}
        sections={buildBadgeSections(badges, columnCount)}
        ListHeaderComponent={
          nextBadge && <NextBadgeCard badge={nextBadge} onPress={() => setOpenId(nextBadge.id)} />
        }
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
  sectionHeader: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
