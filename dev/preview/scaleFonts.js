import { getMaxFontScale } from '../../src/shared/theme';

// react-native-web sets dir="auto" on each outermost Text and on each TextInput.
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] *';

/** Enlarges the text now on the page as the system font scale would; browsers have no such setting. */
export function scaleFonts(fontScale) {
  const measurements = Array.from(document.querySelectorAll(TEXT_SELECTOR), element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });

  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getMaxFontScale(fontSize));
    element.style.fontSize = `${fontSize * scale}px`;
    element.style.lineHeight = `${lineHeight * scale}px`;
  }
}
