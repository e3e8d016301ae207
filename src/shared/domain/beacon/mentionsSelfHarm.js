const SELF_HARM_PATTERNS = [
  /\b(suicid|self.?harm)/i,
  /\b(kill|hurt|harm|unalive)(ing)? myself\b/i,
  /\b(end(ing)? (it all|my life)|tak(e|ing) my own life)\b/i,
  /\b(want to|wanna) (die|kms)\b/i,
  /\bdon['’]?t (want to|wanna) (be alive|(be here|live) anymore)\b/i,
  /\bbetter off (dead|without me)\b/i,
];

/** True if `text` has a common English phrase for suicide or self-harm. */
export function mentionsSelfHarm(text) {
  return SELF_HARM_PATTERNS.some(pattern => pattern.test(text));
}
