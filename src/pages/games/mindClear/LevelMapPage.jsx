import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import { Button } from '../../../shared/components/Button';
import { PageHeading } from '../../../shared/components/PageHeading';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { findSector, SECTORS } from '../../../shared/content/mindClear';
import { getSuggestedLevel } from '../../../shared/domain/games/mindClearLevels';
import { colors } from '../../../shared/theme';
import { createInclusiveRange, sumBy } from '../../../shared/utils/arrays';
import { StarTotal } from '../StarRating';
import { useGameSummary } from '../useGameSummary';
import { SectorMap } from './SectorMap';
import { useOpenLevel } from './useOpenLevel';

const SECTOR_OPTIONS = SECTORS.map(({ firstLevel, lastLevel }) => ({
  value: firstLevel,
  label: `${firstLevel}–${lastLevel}`,
}));

export function LevelMapPage({ navigation }) {
  const { bestByLevel } = useGameSummary('mindclear');
  const { openLevel, isLevelLocked, unlockedLevelCount } = useOpenLevel();
  const [selectedFirstLevel, setSelectedFirstLevel] = useState(null);
  const suggestedLevel = getSuggestedLevel(bestByLevel, unlockedLevelCount);
  const { name, firstLevel, lastLevel, color } = findSector(selectedFirstLevel ?? suggestedLevel);
  const levels = createInclusiveRange(firstLevel, lastLevel);
  const starCount = sumBy(levels, level => bestByLevel[level]?.starCount ?? 0);

  return (
    <Screen
      glow="blue"
      header={<ScreenHeader title="Mind Clear" />}
      footer={
        isLevelLocked(firstLevel) ? (
          <Button icon={Lock} label="See Premium" onPress={() => navigation.navigate('Paywall')} />
        ) : (
          <Button
            label={`Play level ${suggestedLevel}`}
            onPress={() => openLevel(suggestedLevel)}
          />
        )
      }
    >
      <SegmentedControl
        label="Levels"
        options={SECTOR_OPTIONS}
        value={firstLevel}
        onChange={setSelectedFirstLevel}
      />
      <PageHeading
        title={name}
        action={<StarTotal starCount={starCount} levelCount={levels.length} />}
      />
      <SectorMap
        levels={levels}
        bestByLevel={bestByLevel}
        suggestedLevel={suggestedLevel}
        color={colors[color]}
      />
    </Screen>
  );
}
