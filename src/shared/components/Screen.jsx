import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../hooks/useBottomInset';
import { useIsInTabs } from '../hooks/useIsInTabs';
import { useIsScrolled } from '../hooks/useIsScrolled';
import { colors, sizes, spacing } from '../theme';
import { FormScrollView } from './FormScrollView';
import { HeroScrollView } from './HeroScrollView';
import { ScreenFooter } from './ScreenFooter';
import { ScreenGlow } from './ScreenGlow';
import { ScrollDivider, ScrollFade } from './ScrollEdges';
import { Stack } from './Stack';

// Lets the last item scroll clear of the raised SOS button.
const TAB_CONTENT_BOTTOM_PADDING = 40;

/**
 * The frame of a page: background, safe areas, keyboard avoidance, a fixed `header` and `footer`,
 * and scrolling `children` between them. For a virtualized list, pass
 * `renderList={listProps => <FlatList {...listProps} />}` instead of `children`. A `hero` scrolls
 * with `children` and starts under the status bar and `header`, for which it leaves room itself.
 * With both `hero` and `renderList`, the list renders the hero and the header.
 */
export function Screen({
  glow,
  header,
  hero,
  footer,
  renderList,
  isScrollEnabled = true,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isInTabs = useIsInTabs();
  const bottomInset = useBottomInset();
  const [isScrolled, handleScroll] = useIsScrolled();
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  const Scroller = hero ? HeroScrollView : FormScrollView;
  const heroProps = hero && { hero, header };
  const edgePadding = isInTabs ? TAB_CONTENT_BOTTOM_PADDING : bottomInset + spacing.md;
  const listProps = {
    ref: scrollRef,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'interactive',
    onScroll: handleScroll,
    contentContainerStyle: [
      styles.content,
      { paddingBottom: footer ? sizes.scrollFade : edgePadding },
    ],
  };

  return (
    <View style={[styles.screen, !hero && { paddingTop: insets.top }]}>
      {glow && <ScreenGlow color={glow} />}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footer ? spacing.md - bottomInset : 0}
        style={styles.body}
      >
        {!hero && header}
        <View style={styles.body}>
          {renderList ? (
            renderList(listProps)
          ) : (
            <Scroller scrollEnabled={isScrollEnabled} {...heroProps} {...listProps}>
              <Stack style={styles.children}>{children}</Stack>
            </Scroller>
          )}
          {!hero && isScrolled && <ScrollDivider />}
          {footer && <ScrollFade color="background" />}
        </View>
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: sizes.screenMargin, paddingTop: spacing.sm },
  children: { flexGrow: 1 },
});
