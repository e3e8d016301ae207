export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { sm: 12, md: 16, card: 20, sheet: 28, pill: 999 };

export const sizes = {
  screenMargin: spacing.xl,
  touchTarget: 44,
  button: 56,
  smallIconTile: 36,
  icon: 22,
  mediumIcon: 18,
  smallIcon: 16,
  scrollFade: spacing.xxl,
  tabBar: 52,
  sosButtonRaise: 20,
};
