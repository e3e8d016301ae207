import { getSignalLength, MAX_SIGNAL_LENGTH } from '../../src/shared/domain/beacon/signalRules.mjs';
import { ApiError } from '../ApiError.mjs';
import { hasAbuse } from './hasAbuse.mjs';
import { hasContactDetails } from './hasContactDetails.mjs';
import { hasLink } from './hasLink.mjs';

/** Control characters, lone surrogates, and more stacked combining marks than any script uses. */
const INVALID_CHARACTERS = /[\p{Control}\p{Surrogate}]|\p{Mark}{6}/u;

/** Includes the blank Braille pattern and the placeholder that iOS dictation leaves. */
const INVISIBLE_CHARACTERS = /[\p{Default_Ignorable_Code_Point}\u2800\uFFFC]/gu;

/** The invisible characters that emoji sequences and scripts such as Persian need. */
const SHAPING_CHARACTER = /[\p{Join_Control}\p{Variation_Selector}\u{E0020}-\u{E007F}]/u;

function cleanText(text) {
  return text
    .replace(INVISIBLE_CHARACTERS, character =>
      SHAPING_CHARACTER.test(character) ? character : '',
    )
    .replace(/\s+/g, ' ')
    .trim();
}

function findErrorCode(text) {
  if (getSignalLength(text) > MAX_SIGNAL_LENGTH) {
    return 'text_too_long';
  }
  if (INVALID_CHARACTERS.test(text)) {
    return 'text_has_invalid_characters';
  }

  // NFKC maps full-width and styled letters to plain ones.
  const plainText = text.replace(INVISIBLE_CHARACTERS, '').normalize('NFKC').replaceAll('’', "'");
  if (getSignalLength(plainText) === 0) {
    return 'text_empty';
  }
  if (hasContactDetails(plainText)) {
    return 'text_has_contact_details';
  }
  if (hasLink(plainText)) {
    return 'text_has_link';
  }
  return hasAbuse(plainText) ? 'text_has_abuse' : null;
}

/** Returns `input` as the single line to store, or throws an ApiError with the reason. */
export function parseSignalText(input) {
  const text = cleanText(input);
  const errorCode = findErrorCode(text);
  if (errorCode) {
    throw new ApiError(errorCode);
  }
  return text;
}
