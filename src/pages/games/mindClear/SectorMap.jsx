import { View } from 'react-native';
import { G, Path } from 'react-native-svg';

import { Drawing } from '../../../shared/components/svg/Drawing';
import { Glow } from '../../../shared/components/svg/Glow';
import { useContentWidth } from '../../../shared/hooks/useContentWidth';
import { colors } from '../../../shared/theme';
import { StarBackdrop } from '../StarBackdrop';
import { LevelButton } from './LevelButton';
import { Planet } from './Planet';
import { useOpenLevel } from './useOpenLevel';

const COLUMN_FRACTIONS = [0.2, 0.5, 0.8];
const COLUMN_COUNT = COLUMN_FRACTIONS.length;
const ROW_HEIGHT = 96;
const TURN_RADIUS = ROW_HEIGHT / 2;

/** Rows run left to right and right to left alternately. */
function getLevelPosition(index, mapWidth) {
  const row = Math.floor(index / COLUMN_COUNT);
  const isReversed = row % 2 === 1;
  const fraction = COLUMN_FRACTIONS[index % COLUMN_COUNT];
  return {
    x: mapWidth * (isReversed ? 1 - fraction : fraction),
    y: (row + 0.5) * ROW_HEIGHT,
    isReversed,
  };
}

/** Returns path data for `links`: a line within a row, and a half circle between two rows. */
function buildLinksPath(links) {
  return links
    .map(({ start, end }) => {
      const command =
        start.y === end.y ? 'L' : `A${TURN_RADIUS} ${TURN_RADIUS} 0 0 ${start.isReversed ? 0 : 1} `;
      return `M${start.x} ${start.y}${command}${end.x} ${end.y}`;
    })
    .join('');
}

/** A winding conduit through `levels`, powered after each cleared level. */
export function SectorMap({ levels, bestByLevel, suggestedLevel, color }) {
  const { openLevel, isLevelLocked } = useOpenLevel();
  const mapWidth = useContentWidth();
  const mapHeight = Math.ceil(levels.length / COLUMN_COUNT) * ROW_HEIGHT;
  const nodes = levels.map((level, index) => ({
    level,
    best: bestByLevel[level],
    isSuggested: level === suggestedLevel,
    isLocked: isLevelLocked(level),
    position: getLevelPosition(index, mapWidth),
  }));
  const links = nodes.slice(0, -1).map((node, index) => ({
    start: node.position,
    end: nodes[index + 1].position,
    isPowered: node.best !== undefined,
  }));
  const poweredPath = buildLinksPath(links.filter(link => link.isPowered));

  return (
    <View style={{ height: mapHeight }}>
      <StarBackdrop />
      <Drawing>
        <Planet x={mapWidth / 2} y={mapHeight / 2} radius={mapWidth * 0.4} color={color} />
        <G fill="none">
          <Path
            d={buildLinksPath(links)}
            stroke={colors.outline}
            strokeWidth={3}
            strokeDasharray={[1, 8]}
            strokeLinecap="round"
          />
          <Path d={poweredPath} stroke={color} strokeWidth={14} strokeOpacity={0.14} />
          <Path d={poweredPath} stroke={color} strokeWidth={4} />
        </G>
        {nodes
          .filter(node => node.best || node.isSuggested)
          .map(({ level, position, isSuggested }) => (
            <Glow
              key={level}
              x={position.x}
              y={position.y}
              radiusX={TURN_RADIUS}
              color={color}
              opacity={isSuggested ? 1 : 0.5}
            />
          ))}
      </Drawing>
      {nodes.map(node => (
        <LevelButton
          key={node.level}
          color={color}
          onPress={() => openLevel(node.level)}
          {...node}
        />
      ))}
    </View>
  );
}
