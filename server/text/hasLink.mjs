// People omit the space after a period ("day 100.Net savings"), so the more common a top-level
// domain is as a word, the more context it needs to count as a link.
const DOMAINS = 'com|org|biz|gov|edu|xyz|cc|co\\.uk|eu|ru|cn|dk|fi|nz';
const WORD_DOMAINS = 'app|club|co|coach|info|io|link|net|online|shop|site|store|uk|vip';
const FOREIGN_WORD_DOMAINS = 'au|ca|de|se';
const COMMON_WORD_DOMAINS = 'be|ee|gg|gl|ly|me|tv';

const NAME_END = '[a-zA-Z]\\d*';

const LINK_PATTERNS = [
  /[a-z]:\/\/\w|\bwww\.\w/i,
  new RegExp(`${NAME_END}[ ([]+(dot|\\.)[ )\\]]*(com|org|net)\\b`, 'i'), // example[.]com
  new RegExp(`${NAME_END}\\.(${DOMAINS})\\b(?![-'])`, 'i'),
  new RegExp(`${NAME_END}\\.(${WORD_DOMAINS})\\b(?![-'])`), // in lowercase
  new RegExp(`${NAME_END}\\.(${WORD_DOMAINS}|${FOREIGN_WORD_DOMAINS})($|/\\w)`, 'i'), // last, or with a path
  new RegExp(`${NAME_END}\\.(${COMMON_WORD_DOMAINS})/\\w`, 'i'), // with a path
  new RegExp(`\\b(visit|check out) \\w+\\.(${COMMON_WORD_DOMAINS})\\b`, 'i'),
];

export function hasLink(text) {
  return LINK_PATTERNS.some(pattern => pattern.test(text));
}
