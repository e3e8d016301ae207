import { StyleSheet, View } from 'react-native';

export function FakePanGestureView({ onPan, onPanEnd, style, ...viewProps }) {
  const reportPosition = ({ nativeEvent }) =>
    onPan({ x: nativeEvent.locationX, y: nativeEvent.locationY });

  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={reportPosition}
      onResponderMove={reportPosition}
      onResponderRelease={() => onPanEnd()}
      onResponderTerminate={() => onPanEnd()}
      style={[style, styles.view]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  view: { touchAction: 'none', userSelect: 'none' },
});
