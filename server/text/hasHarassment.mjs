const YOU = '(you|u)';
const YOU_ARE = "(you'?re|(you( people| guys| lot)?|y'?all) are|your an?|u r|ur|everyone here is)";
const ADJECTIVE = '(dumb|fat|fucking|little|pathetic|stupid|ugly|weak|whiny)';
const ADJECTIVES = `(${ADJECTIVE} )*`;
const INTENSIFIERS = `((all|just|such|so|a|an|total|${ADJECTIVE}) )*`;
const CURSE_WORD = '(a(ss|rse)hole|bastard|bitch|cunt|dick(head)?|piece of shit|prick|twat|wanker)';
const SHAMING_WORD = '(fag|idiots?|losers?|morons?|sluts?)';

function combinePatterns(sources) {
  return new RegExp(sources.map(source => `\\b(?:${source})\\b`).join('|'), 'i');
}

/** Acceptable when reported or aimed at the addiction, as in "fuck you, nicotine". */
const CURSE_PATTERN = combinePatterns([
  `(f[u*][c*]k|screw) (${YOU}|y'?all|all of you|yoursel(f|ves))`,
  `${YOU_ARE} ${INTENSIFIERS}${CURSE_WORD}(e?s)?`,
  `(?<!love )${YOU} ${ADJECTIVES}${CURSE_WORD}(e?s)?`,
  `(fuck off|piss off|shut up|stfu),? ${CURSE_WORD}(e?s)?`,
  `i('ll| will|'m gonna|'m going to) (find ${YOU} and )?(kill|hurt) ${YOU}`,
  "(?<!(gonna|to|i'll) )go die|^just die",
  `(nobody|no one) (would|will) miss ${YOU}`,
]);

const ADDICTION_PATTERN = combinePatterns([
  'nic(otine|odemon)?|(big )?tobacco|cig(arette|gie)?s?|fags|smok(es|ing)|vap(es?|ing)|snus|pouch(es)?',
  'camel|elf ?bars?|geek ?bars?|juul|lost mary|marlboro|newport|philip morris|velo|vuse|zyns?',
  'addiction|cravings?|urges?|withdrawals?|brain',
]);

// Most signals mention the addiction, so it is the target only if it is next to the curse.
const CURSE_AT_ADDICTION_PATTERN = combinePatterns([
  `(?<!(no|off|quit|without) )(${ADDICTION_PATTERN.source})[,:]? (can )?(${CURSE_PATTERN.source})`,
  `(${CURSE_PATTERN.source})( already| in a \\w+)?,? (${ADDICTION_PATTERN.source}|day \\d+)`,
  `(${CURSE_PATTERN.source})[^.!?]* (beat|own|control|kill) me`,
]);

/** Acceptable when reported, as in "my brain says you're worthless". */
const SHAMING_PATTERN = combinePatterns([
  `${YOU_ARE} ${INTENSIFIERS}(${SHAMING_WORD}|failures?|pathetic|worthless)`,
  `(?<!love )${YOU} ${ADJECTIVES}${SHAMING_WORD}`,
  `(fuck off|piss off|shut up|stfu),? ${SHAMING_WORD}`,
  "you('ll| will) all fail|everyone here (is weak|will fail)",
]);

const REPORTED_SPEECH_PATTERN = combinePatterns([
  '(?<!\\bi )(say(s|ing)?|said|tell(s|ing)?|told|think(s|ing)?|means?|feel(s|ing)?)',
  'voice',
]);

const NOT_A_WARNING = "(?<!(n'?t|not|never|slowly|(no need|slow way|pay[^.!?]*) to) )";
const NOT_BEFORE_ADVICE = '(?!,? please (call|ring|text|talk|reach out)\\b)';

/** Refused whatever else the text says. */
const HARM_PATTERN = combinePatterns([
  `${NOT_A_WARNING}(kill|hang|neck) (your|ur) ?sel(f|ves)${NOT_BEFORE_ADVICE}`,
  'k ?y ?s',
  `(hope ${YOU}( all)?|you should) (\\w+ and )?(die|get cancer)`,
  'you deserve (cancer|to die)|enjoy your cancer',
  'suck my dick|send (me )?nudes|wanna sext',
]);

/** True if `pattern` matches `text` and no earlier verb in that sentence makes it reported speech. */
function hasDirectMatch(text, pattern) {
  const index = text.search(pattern);
  const sentencePrefix = text.slice(0, index).replace(/.*[.!?]/, '');
  return index !== -1 && !REPORTED_SPEECH_PATTERN.test(sentencePrefix);
}

/** Detects insults and threats aimed at the reader, whose words are acceptable on their own. */
export function hasHarassment(text) {
  return (
    HARM_PATTERN.test(text) ||
    hasDirectMatch(text, SHAMING_PATTERN) ||
    (hasDirectMatch(text, CURSE_PATTERN) && !CURSE_AT_ADDICTION_PATTERN.test(text))
  );
}
