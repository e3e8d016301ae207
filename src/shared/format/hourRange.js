const NO_BREAK_SPACE = '\u00A0';

/** "3–5 pm", "11 am–1 pm" or "15:00–17:00". The second parameter is the result of useFormatters. */
export function formatHourRange({ startHour, endHour }, { formatHour }) {
  const startText = formatHour(startHour);
  const endText = formatHour(endHour);
  const [startNumber, startSuffix] = startText.split(' ');
  const [, endSuffix] = endText.split(' ');
  const rangeText = `${startSuffix === endSuffix ? startNumber : startText}–${endText}`;
  return rangeText.replaceAll(' ', NO_BREAK_SPACE);
}
