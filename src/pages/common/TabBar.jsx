import { Platform, StyleSheet, View } from 'react-native';

import { GradientFill } from '../../shared/components/GradientFill';
import { Text } from '../../shared/components/Text';
import { Touchable } from '../../shared/components/Touchable';
import { useBottomInset } from '../../shared/hooks/useBottomInset';
import { applyOpacity, colors, gradients, sizes, spacing } from '../../shared/theme';

const SOS_BUTTON_SIZE = 70;
const SOS_RING_WIDTH = 5;
const MAX_FONT_SCALE = 1.2;
// VoiceOver has no trait for the tab role.
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });

function TabButton({ options: { title, tabBarIcon: Icon }, isSelected, onPress }) {
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable role={TAB_ROLE} aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <Icon size={24} color={colors[color]} strokeWidth={isSelected ? 2.3 : 1.8} />
      <Text variant="tiny" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {title}
      </Text>
    </Touchable>
  );
}

function SosButton({ onPress }) {
  return (
    <View style={styles.sosRing}>
      <Touchable
        aria-label="SOS"
        accessibilityHint="Opens help for a craving"
        onPress={onPress}
        style={styles.sosButton}
      >
        <GradientFill colors={gradients.sos} />
        <Text variant="headline" color="textOnSos" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          SOS
        </Text>
      </Touchable>
    </View>
  );
}

/** The tabs of the navigator, with the raised SOS button in their middle. */
export function TabBar({ state, descriptors, navigation }) {
  const bottomInset = useBottomInset();

  function selectTab(route) {
    // A page listens for tabPress to scroll to its top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  const tabs = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      options={descriptors[route.key].options}
      isSelected={index === state.index}
      onPress={() => selectTab(route)}
    />
  ));
  const middleIndex = tabs.length / 2;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottomInset }]}>
      {tabs.slice(0, middleIndex)}
      <SosButton onPress={() => navigation.navigate('Sos')} />
      {tabs.slice(middleIndex)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.tabBar,
  },
  tab: { flex: 1, height: sizes.tabBar, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  sosRing: {
    marginTop: -sizes.sosButtonRaise,
    marginBottom: sizes.tabBar + sizes.sosButtonRaise - SOS_BUTTON_SIZE - 2 * SOS_RING_WIDTH,
    padding: SOS_RING_WIDTH,
    borderRadius: SOS_BUTTON_SIZE,
    backgroundColor: colors.background,
    boxShadow: `0 6px 22px ${applyOpacity(gradients.sos[1], 0.3)}`,
  },
  sosButton: {
    width: SOS_BUTTON_SIZE,
    height: SOS_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SOS_BUTTON_SIZE / 2,
    overflow: 'hidden',
  },
});
