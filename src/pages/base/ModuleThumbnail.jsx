import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { ModuleDrawing } from '../../shared/components/scene/ModuleDrawing';
import { applyOpacity, colors, radii } from '../../shared/theme';
import { getModuleBounds } from './moduleBounds';

const THUMBNAIL_MARGIN_FACTOR = 1.22;

/** A decorative drawing of `baseModule` at `level`, on a tinted square of `size` points. */
export function ModuleThumbnail({ baseModule, level, size }) {
  const { centerX, width, height } = getModuleBounds(baseModule.id, level);
  const side = Math.max(width, height) * THUMBNAIL_MARGIN_FACTOR;
  const backgroundColor = applyOpacity(colors[baseModule.color], 0.1);

  return (
    <View aria-hidden style={[styles.tile, level > 0 && { backgroundColor }]}>
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <ModuleDrawing
          baseModule={baseModule}
          level={level}
          x={side / 2 - centerX}
          y={(side + height) / 2}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.md, backgroundColor: colors.background, overflow: 'hidden' },
});
