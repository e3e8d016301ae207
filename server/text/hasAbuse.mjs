import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  pattern,
  RegExpMatcher,
} from 'obscenity';

/** Words in obscenity's list that people use about cravings, cigarettes or themselves. */
const ALLOWED_WORD =
  /^(anal|arse|ass|bastard|bitch|bollocks|boob|cum|dick|fag|fuck|piss|prick|sex|shit|tit|turd)$/;

/** Harmless phrases that contain a refused word. The last three are Scandinavian for "quit". */
const ALLOWED_PHRASES = [
  'chink in',
  'chink of',
  'cock up',
  'cock-up',
  'cockpit',
  'rapeseed',
  'retardant',
  'slut med',
  'sluta',
  'slutte',
];

const INTENSIFIERS = '((all|just|such|so|a|an|total|little|fucking|stupid|pathetic) )*';
const INSULT =
  '(a(ss|rse)hole|bastard|bitch|dick(head)?|fag|idiot|loser|moron|piece of shit|prick)';
const PRODUCT = '(nicotine|cig|fags|smok|vap|snus|pouch|zyn|craving|addiction|(big )?tobacco)';
const NOT_ADDRESSED_TO_PRODUCT = `(?!,? ${PRODUCT})`;

/** Insults and threats addressed to the reader, whose words are acceptable on their own. */
const HARASSMENT_PATTERNS = [
  `\\b(you'?re|you are|u r|ur) ${INTENSIFIERS}(${INSULT}(e?s)?|pathetic|worthless)\\b`,
  `\\b(you|u) ((fucking|stupid|little) )*(${INSULT}|idiots|losers|morons)\\b`,
  `\\b(fuck|screw) (you|u|yourself)\\b${NOT_ADDRESSED_TO_PRODUCT}`,
  "(?<!(n'?t|not|(pay|paying) to|slowly) )\\b(kill|hang) (your|ur) ?sel(f|ves)\\b",
  "\\bi('ll| will|'m gonna|'m going to) (kill|hurt) (you|u)\\b",
  '\\b(kys|go die|(hope you( all)?|you should) (die|get cancer))\\b',
  '\\bsuck my dick\\b',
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
