import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  pattern,
  RegExpMatcher,
} from 'obscenity';

/**
 * Words in obscenity's list that people use about cravings, cigarettes or themselves. "Slut" is
 * Swedish and Danish for "finished", and the stem of "to quit".
 */
const ALLOWED_WORD =
  /^(anal|arse|ass|bastard|bitch|bollocks|boob|cum|dick|fag|fuck|piss|prick|sex|shit|slut|tit|turd)$/;

/** Harmless phrases that contain a refused word. */
const ALLOWED_PHRASES = [
  'chink in',
  'chink of',
  'cock up',
  'cock-up',
  'cockpit',
  'pussyfoot',
  'rapeseed',
  'retardant',
  'was raped',
];

const INTENSIFIERS = '((all|just|such|so|a|an|total|little|fucking|stupid|pathetic) )*';
const INSULT =
  '(a(ss|rse)hole|bastard|bitch|dick(head)?|fag|idiot|loser|moron|piece of shit|prick|slut)';
const BRAND = '(camel|elf ?bar|juul|marlboro|newport|philip morris|velo|vuse|zyn)';
const PRODUCT = `(nicotine|cig|fags|smok|vap|snus|pouch|craving|addiction|(big )?tobacco|${BRAND})`;

const NOT_BEFORE_PRODUCT = `(?!,? ${PRODUCT})`;
const NOT_AFTER_PRODUCT = `(?<!\\b(dear|not today),? ${PRODUCT}\\w*,? )`;
const NOT_NEGATED_OR_QUOTED = "(?<!(n'?t (mean|think)|(brain|head|voice) (says|tells me)) )";
const NOT_A_WARNING = "(?<!(n'?t|not|(pay|paying|slow way) to|slowly) )";
const NOT_BEFORE_ADVICE = '(?!,? please (call|ring|text|talk|reach out)\\b)';

/** Insults and threats addressed to the reader, whose words are acceptable on their own. */
const HARASSMENT_PATTERNS = [
  `${NOT_NEGATED_OR_QUOTED}\\b(you'?re|you are|your an?|u r|ur) ${INTENSIFIERS}(${INSULT}(e?s)?|failure|pathetic|worthless)\\b`,
  `${NOT_AFTER_PRODUCT}\\b(you|u) ((fucking|stupid|little) )*(${INSULT}|idiots|losers|morons)\\b`,
  `${NOT_AFTER_PRODUCT}\\b(f[u*][c*]k|screw) (you|u|yourself)\\b${NOT_BEFORE_PRODUCT}`,
  `\\b(fuck off|piss off|shut up)${NOT_BEFORE_PRODUCT},? ${INSULT}(e?s)?\\b`,
  `${NOT_A_WARNING}\\b(kill|hang|neck) (your|ur) ?sel(f|ves)\\b${NOT_BEFORE_ADVICE}`,
  "\\bi('ll| will|'m gonna|'m going to) (kill|hurt) (you|u)\\b",
  `(?<!${PRODUCT}\\w* can )\\bgo die\\b`,
  '^just die\\b',
  '\\b(k ?y ?s|(hope you( all)?|you should) (die|get cancer)|you deserve (cancer|to die))\\b',
  '\\b(nobody|no one) (would|will) miss (you|u)\\b',
  '\\b(suck my dick|send (me )?nudes)\\b',
].map(source => new RegExp(source, 'i'));

const { blacklistedTerms, whitelistedTerms } = new DataSet()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => ALLOWED_WORD.test(metadata.originalWord))
  .addPhrase(phrase => phrase.addPattern(pattern`|fag[g]ot`))
  .build();

const wordMatcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...ALLOWED_PHRASES],
});

export function hasAbuse(text) {
  return wordMatcher.hasMatch(text) || HARASSMENT_PATTERNS.some(regExp => regExp.test(text));
}
