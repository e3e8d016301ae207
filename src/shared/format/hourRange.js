// The word joiner prevents a line break after the dash.
const NO_BREAK_DASH = '–\u2060';

/** "3–5 pm", "11 am–1 pm" or "15:00–17:00". The second parameter is the result of useFormatters. */
export function formatHourRange({ startHour, endHour }, { formatHour }) {
  const startText = formatHour(startHour);
  const endText = formatHour(endHour);
  const [startNumber, startSuffix] = startText.split(/\s/);
  const [, endSuffix] = endText.split(/\s/);
  return `${startSuffix === endSuffix ? startNumber : startText}${NO_BREAK_DASH}${endText}`;
}
