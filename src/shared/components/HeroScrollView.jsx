import { Animated, StyleSheet, useAnimatedValue, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutSize } from '../hooks/useLayoutSize';
import { colors, spacing } from '../theme';
import { FormScrollView } from './FormScrollView';

/**
 * Scrolls a full-width `hero`, which starts under the status bar, and then `children`. A backdrop
 * fades in behind the status bar and the optional fixed `header` before any text reaches them.
 */
export function HeroScrollView({
  hero,
  header,
  contentContainerStyle,
  onScroll,
  children,
  ...scrollProps
}) {
  const insets = useSafeAreaInsets();
  const [topBarSize, handleTopBarLayout] = useLayoutSize({ height: 0 });
  const scrollY = useAnimatedValue(0);
  const handleScroll = Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
    useNativeDriver: true,
    listener: onScroll,
  });
  const opacity = scrollY.interpolate({
    inputRange: [0, spacing.xxl],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });

  return (
    <>
      <FormScrollView
        component={Animated.ScrollView}
        topInset={topBarSize.height}
        onScroll={handleScroll}
        {...scrollProps}
      >
        {hero}
        <View style={contentContainerStyle}>{children}</View>
      </FormScrollView>
      <View onLayout={handleTopBarLayout} style={[styles.topBar, { paddingTop: insets.top }]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, { opacity }]} />
        {header}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  topBar: { position: 'absolute', top: 0, left: 0, right: 0 },
  backdrop: {
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderBottomColor: colors.overlay,
  },
});
