import { StyleSheet, View } from 'react-native';

import { FadeIn } from '../../../shared/components/FadeIn';
import { Row } from '../../../shared/components/Stack';
import { useLayoutSize } from '../../../shared/hooks/useLayoutSize';
import { sizes } from '../../../shared/theme';
import { createRange } from '../../../shared/utils/arrays';
import { clampNumber } from '../../../shared/utils/numbers';
import { StarBackdrop } from '../StarBackdrop';
import { describeTile } from './describeTile';
import { Tile } from './Tile';

const MAX_TILE_SIZE = 112;

/** `power` is the result of `getPowerState(board)`. */
export function Board({ board, power, color, highlightedIndex, onTilePress }) {
  const { columnCount, rowCount, tiles } = board;
  const [{ width, height }, onLayout] = useLayoutSize({ width: 0, height: 0 });
  const fittingSize = Math.floor(Math.min(width / columnCount, height / rowCount));
  const tileSize = clampNumber(fittingSize, sizes.touchTarget, MAX_TILE_SIZE);

  function renderTile(index) {
    return (
      <Tile
        key={index}
        tile={tiles[index]}
        label={describeTile(board, index, power.depths.has(index))}
        size={tileSize}
        color={color}
        powerDepth={power.depths.get(index)}
        isHighlighted={index === highlightedIndex}
        onPress={() => onTilePress(index)}
      />
    );
  }

  return (
    <View
      onLayout={onLayout}
      style={[styles.container, { minHeight: rowCount * sizes.touchTarget }]}
    >
      <StarBackdrop />
      <FadeIn style={styles.grid}>
        {createRange(rowCount).map(row => (
          <Row key={row} gap="none">
            {createRange(columnCount).map(column => renderTile(row * columnCount + column))}
          </Row>
        ))}
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, so that the tile size does not affect the measured size.
  grid: { position: 'absolute' },
});
