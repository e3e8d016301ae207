import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { useIsInTabs } from '../hooks/useIsInTabs';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { sizes, spacing } from '../theme';
import { useOverlayLayout } from './OverlayLayout';
import { Stack } from './Stack';

/** A page's fixed actions, if it has any. Reports the height that a toast must clear. */
export function ScreenFooter({ children }) {
  const bottomInset = useBottomInset();
  const isInTabs = useIsInTabs();
  const { setFooterHeight } = useOverlayLayout();
  const [size, handleLayout] = useLayoutSize({ height: 0 });
  const tabBarHeight = isInTabs ? sizes.tabBar + bottomInset : 0;
  const paddingBottom = isInTabs ? sizes.sosButtonRaise + spacing.sm : bottomInset;
  const footerHeight = tabBarHeight + (children ? size.height : paddingBottom);

  useFocusEffect(useCallback(() => setFooterHeight(footerHeight), [footerHeight, setFooterHeight]));

  if (!children) {
    return null;
  }
  return (
    <Stack gap="xs" onLayout={handleLayout} style={[styles.footer, { paddingBottom }]}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: sizes.screenMargin, paddingTop: spacing.xs },
});
