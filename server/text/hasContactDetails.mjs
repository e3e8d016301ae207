const MESSENGER = '(whatsapp|telegram|snapchat|kik)';
const NETWORK = `(${MESSENGER}|snap|instagram|insta|ig|discord|tiktok|facebook)`;
const MAIL_PROVIDER = '(gmail|hotmail|outlook|yahoo|icloud|protonmail)';
const CONTACT_VERB = '(add|message|msg|follow|find|contact)';

const DAY_COUNT = '(day|week|month)\\d+';
/** A word with a digit or an underscore. */
const USERNAME = `(?!${DAY_COUNT})[a-z]{2,}[\\d_]`;
/** Excludes the words before which "@" means "at", as in "@work". */
const NOT_BEFORE_COMMON_WORD = `(?!(the|work|home|school|gym|airport|m[ou]m'?s|night|lunch|dinner|bedtime|everyone|myself|${DAY_COUNT})\\b)`;

const ADDRESS_PATTERNS = [
  `\\w@${NOT_BEFORE_COMMON_WORD}[a-z][\\w-]*\\.[a-z]{2}`, // pilot@example.com
  `(@|(?<!(work|ing) )\\bat )${MAIL_PROVIDER}\\b`, // pilot at gmail
  `(?<!\\w)@${NOT_BEFORE_COMMON_WORD}[a-z_]\\w{2}`, // @pilot
  `\\b${NETWORK}(:| is| me) ${USERNAME}`, // my insta is pilot_42
  `\\b${MESSENGER} ?: ?\\w+$`, // Telegram: pilot
  `(?<!(the|\\d) ?)\\b(dm|pm|inbox|${MESSENGER}) me\\b`, // DM me, but not "at 5 pm me and the dog"
  '(?<!(the|a|i) )\\bdm for\\b|\\bdms (are )?open\\b',
  `\\b((${CONTACT_VERB} me|hmu) on|(add|follow) my) ${NETWORK}\\b`, // add me on snap
].map(source => new RegExp(source, 'i'));

/** The app's helplines that are long enough to match PHONE_NUMBER_PATTERNS. */
const HELPLINE_PATTERNS = [
  '800 784 8669',
  '800 222 1222',
  '866 366 3667',
  '0300 123 1044',
  '0800 778 778',
  '0800 111 0 111',
  '1800 201 203',
  '020 84 00 00',
].map(number => new RegExp(`\\b${number.replaceAll(' ', '[ .-]?')}\\b`, 'g'));

/** Numbers that can have as many digits as a phone number. */
const OTHER_NUMBER_PATTERNS = [
  /\b(19|20)\d\d([-./])\d\d?\2\d\d?\b/g, // 2027-01-08
  /(?<!\d[-./])\b\d\d?([-./])\d\d?\1(19|20)?\d\d\b(?!\1\d)/g, // 08.01.2027
  /\b[0-2]\d\.?[0-5]\d ?- ?[0-2]\d\.?[0-5]\d\b/g, // 07.30-09.15
  /\p{Currency_Symbol} ?[\d.,]+/gu, // $4,562.50
  /\b[1-9]\d*( ?000)+\b/g, // 120000000 rupiah
  /\b[1-9]\d*0([ -][1-9]\d*0)+\b/g, // 500-1250 puffs
];

const PHONE_NUMBER_PATTERNS = [
  /\d{9}/, // 5555550142, but not the date 08012027
  /\+\d([ ().-]{0,2}\d){7}/, // +44 7700 900123
  /(?<![\d.,:])0[1-9]([ ().-]{0,2}\d){7,9}\b/, // 07700 900123, but not the times 0700 0930 1200
  /\b\d{3}[ ).-]{1,2}\d{3}[ .-]?\d{4}\b/, // (555) 555-0142
  /\b\d{3}-\d{4}\b/, // 555-0142
  /\b\d([ .-])(\d\1){8}\d\b/, // 5 5 5 5 5 5 0 1 4 2
  /\b((zero|one|two|three|four|five|six|seven|eight|nine)\b\W*){10}/i,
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
