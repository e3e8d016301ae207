import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

/** A decorative Svg that fills its parent. */
export function Drawing(svgProps) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg width="100%" height="100%" {...svgProps} />
    </View>
  );
}

/** Returns a `viewBox` with the origin at its center. */
export function getCenteredViewBox(width, height = width) {
  return `${-width / 2} ${-height / 2} ${width} ${height}`;
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
