/** PostScript names, which are also the file names under assets/fonts. */
export const fonts = {
  display: 'SpaceGrotesk-Bold',
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
};

export const typography = {
  display: { fontFamily: fonts.display, fontSize: 64, lineHeight: 76, letterSpacing: -2 },
  largeTitle: { fontFamily: fonts.display, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: fonts.display, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  subtitle: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  headline: { fontFamily: fonts.display, fontSize: 18, lineHeight: 24 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 25 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 15 },
  label: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
};

/** Headings scale less than body text, as they do in the system's own type ramp. */
export function getMaxFontScale(fontSize) {
  if (fontSize >= typography.title.fontSize) {
    return 1.15;
  }
  return fontSize >= typography.headline.fontSize ? 1.4 : 2;
}
