const NETWORK = '(whatsapp|telegram|snapchat|instagram|insta|discord|tiktok|facebook|kik)';
const NETWORK_OR_NICKNAME = `(${NETWORK}|snap|ig)`;

/** Excludes the words before which "@" means "at", as in "@work". */
const NOT_BEFORE_PLACE_OR_TIME = '(?!(work|home|night|school|lunch|dinner|bedtime|the)\\b)';

const ADDRESS_PATTERNS = [
  /\w@[a-z][\w-]*\.[a-z]{2}/i,
  /(@|\bat )(gmail|hotmail|yahoo|icloud|protonmail)\b/i,
  new RegExp(`(?<!\\w)@${NOT_BEFORE_PLACE_OR_TIME}[a-z_]\\w{2}`, 'i'),
  new RegExp(`\\b(dm|${NETWORK}) me\\b`, 'i'),
  new RegExp(`\\b((add|message|follow|find|contact) me|hmu) on ${NETWORK_OR_NICKNAME}\\b`, 'i'),
  new RegExp(`(?<!(quit|deleted) )\\b${NETWORK} ?:`, 'i'),
  new RegExp(`\\b${NETWORK_OR_NICKNAME}(:| is| me) [a-z]+[\\d_]`, 'i'),
  /(?<!\d ?)\bpm me\b/i,
];

/** The app's helplines that are long enough to match PHONE_NUMBER_PATTERNS. */
const HELPLINE_PATTERNS = [
  '800 784 8669',
  '800 222 1222',
  '866 366 3667',
  '0300 123 1044',
  '0800 778 778',
  '1800 201 203',
  '020 84 00 00',
].map(number => new RegExp(`\\b${number.replaceAll(' ', '[ .-]?')}\\b`, 'g'));

/** Dates, time ranges and prices, which can have as many digits as a phone number. */
const OTHER_NUMBER_PATTERNS = [
  /\b20[0-3]\d(0[1-9]|1[0-2])[0-3]\d\b/g,
  /\b(19|20)\d\d([-./])\d\d?\2\d\d?\b/g,
  /(?<!\d[-./])\b\d\d?([-./])\d\d?\1(19|20)?\d\d\b(?!\1\d)/g,
  /\b[0-2]\d\.?[0-5]\d ?- ?[0-2]\d\.?[0-5]\d\b/g,
  /\p{Currency_Symbol} ?[\d.,]+/gu,
];

const PHONE_NUMBER_PATTERNS = [
  /\d{8}/, // 5555550142
  /\+\d([ ().-]{0,2}\d){7}/, // +44 7700 900123
  /(?<![\d.,:])0[1-9]([ ().-]{0,2}\d){7}/, // 07700 900123
  /\b\d{3}[ ).-]{1,2}\d{3}[ .-]?\d{4}\b/, // (555) 555-0142
  /\b\d{3}-\d{4}(?<!00)\b/, // 555-0142, but not the range 600-1000
  /\b(\d[ .-]){9}\d\b/, // 5 5 5 5 5 5 0 1 4 2
  /\b(call|text|ring)( me)?( at| on)? \d([ .-]?\d){6}/i, // call me on 55 55 01 42
];

function hasPhoneNumber(text) {
  const remainder = [...HELPLINE_PATTERNS, ...OTHER_NUMBER_PATTERNS].reduce(
    (result, pattern) => result.replace(pattern, '#'),
    text,
  );
  return PHONE_NUMBER_PATTERNS.some(pattern => pattern.test(remainder));
}

export function hasContactDetails(text) {
  return ADDRESS_PATTERNS.some(pattern => pattern.test(text)) || hasPhoneNumber(text);
}
