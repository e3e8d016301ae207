// People omit the space after a period ("day 100.So happy"), so a top-level domain that is also a
// word counts only in lowercase, and one that is a very common word only before a path.
const LINK_PATTERNS = [
  /[a-z]:\/\/|\bwww\.\w/i,
  /\w\.(com|net|org|info|biz|gov|edu|xyz|io|gg|ly|tv|cc|uk|eu|ru|cn|de|se|ca|au)\b(?![-'])/i,
  /[a-zA-Z]\d*\.(app|shop|store|online|site|link|club|co)\b(?![-'])/,
  /[a-z]\.(me|to|be|us|it|in|is|at|so|no|ee|gl|ai)\/\w/i,
  /\w[ ([]+(dot|\.)[ )\]]+(com|org)\b/i,
];

export function hasLink(text) {
  return LINK_PATTERNS.some(pattern => pattern.test(text));
}
