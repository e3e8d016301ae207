// People omit the space after a period ("day 100.So happy"), so a top-level domain that is also a
// word does not count when capitalized, and a very common word counts only before a path.
const LINK_PATTERNS = [
  /[a-z]:\/\/|\bwww\.\w/i,
  /\w\.(com|org|biz|gov|edu|xyz|io|gg|ly|cc|co\.uk|eu|ru|cn|se|dk|fi|ca|au|nz)\b(?![-'])/i,
  /[A-Z]\.(NET|INFO)\b/,
  /[a-zA-Z]\d*\.(app|shop|store|online|site|link|club|co|net|info|vip|tv|uk|de)\b(?![-'])/,
  /[a-z]\.(me|to|be|us|it|in|is|at|so|no|ee|gl|ai)\/\w/i,
  /\w[ ([]+(dot|\.)[ )\]]+(com|org)\b/i,
];

export function hasLink(text) {
  return LINK_PATTERNS.some(pattern => pattern.test(text));
}
