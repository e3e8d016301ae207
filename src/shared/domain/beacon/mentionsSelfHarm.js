const SELF_HARM_PATTERN =
  /\b(suicid\w*|self.?harm\w*|(kill|hurt|harm)(ing)? myself|end(ing)? (it all|my life)|(want to|wanna) die)\b/i;

/** True if `text` has a common English phrase for suicide or self-harm. */
export function mentionsSelfHarm(text) {
  return SELF_HARM_PATTERN.test(text);
}
