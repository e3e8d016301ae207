import { FALLBACK_HELPLINE_COUNTRY, HELPLINE_COUNTRIES } from '../content/helplines';
import { SAFETY_NOTES } from '../content/safetyNotes';

export function getHelplineCountry(countryCode) {
  return HELPLINE_COUNTRIES.find(({ code }) => code === countryCode) ?? FALLBACK_HELPLINE_COUNTRY;
}

/** Returns every note when `nicotineType` is null. */
export function listSafetyNotes(nicotineType) {
  return SAFETY_NOTES.filter(
    note => nicotineType === null || note.nicotineTypes.includes(nicotineType),
  );
}
