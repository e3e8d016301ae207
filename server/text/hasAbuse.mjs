import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  pattern,
  RegExpMatcher,
} from 'obscenity';

import { hasHarassment } from './hasHarassment.mjs';

/**
 * Words in obscenity's list that people use about cravings, cigarettes or themselves. "Slut" is
 * Swedish and Danish for "finished", and the stem of "to quit".
 */
const ALLOWED_WORD =
  /^(anal|arse|ass|bastard|bitch|bollocks|boob|cum|cunt|dick|fag|fuck|piss|prick|sex|shit|slut|tit|turd|twat)$/;

/** Words and phrases that obscenity matches as a refused word. */
const ALLOWED_PHRASES = [
  'a cock of',
  'being a pussy',
  'café negro',
  'chink in',
  'chink of',
  'cock up',
  'cock-up',
  'cockpit',
  'orgasmic',
  'prn',
  'pussy cat',
  'pussycat',
  'pussyfoot',
  'quit porn',
  'quitting porn',
  'rapeseed',
  'retardant',
  'wanker',
  'was raped',
];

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
  return wordMatcher.hasMatch(text) || hasHarassment(text);
}
