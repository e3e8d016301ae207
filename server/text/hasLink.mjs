// People omit the space after a period ("love this app.app says 9 days"), so a top-level domain
// that is also a word counts only with a second sign of a link.
const WORD_DOMAINS = 'app|club|coach|info|link|net|online|shop|site|store|vip|au|ca|co|de|io|se|uk';

/** Top-level domains that are also a whole sentence, as in "beat a craving.gg". */
const SENTENCE_DOMAINS = 'gg|ly|me|tv';

const DOT = '(\\.|[ ([]+dot[ )\\]]+)';

const LINK_PATTERNS = [
  /[a-z]:\/\/\w|\bwww\.\w/i,
  /[a-z]\d*\.(com|org|biz|gov|edu|xyz|cc|co\.uk|eu|ru|cn|dk|fi|nz)\b(?![-'])/i,
  /[a-z]\d*[ ([]+(dot|\.)[ )\]]*(com|org)\b/i, // example[.]com
  new RegExp(`[a-z]\\d*${DOT}(${WORD_DOMAINS})$`, 'i'),
  new RegExp(`[a-z]\\d*\\.(${WORD_DOMAINS}|${SENTENCE_DOMAINS}|be|ee|gl)/\\w`, 'i'),
];

const AMBIGUOUS_LINK_PATTERN = new RegExp(
  `[a-z]\\d*${DOT}(${WORD_DOMAINS}|${SENTENCE_DOMAINS})\\b(?![-'])`,
);

const PROMOTION_PATTERN =
  /\b(order (at|from)|cheap|discount|promo|my code)\b|\b(visit|check out) \w+\.\w|% off/i;

export function hasLink(text) {
  return (
    LINK_PATTERNS.some(pattern => pattern.test(text)) ||
    (AMBIGUOUS_LINK_PATTERN.test(text) && PROMOTION_PATTERN.test(text))
  );
}
