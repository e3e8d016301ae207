/** Matches text that needs a source. */
export const HEALTH_CLAIM_PATTERN =
  /blood|heart|pulse|circulation|lung|airway|breath|cough|brain|\brisk|withdrawal|stud(y|ies)|sleep|mood|anxiety|taste|smell|heal/i;

/** Matches claims whose evidence covers only smoking. */
export const SMOKING_ONLY_CLAIM_PATTERN =
  /carbon monoxide|\btar\b|lung|airway|breathing|cough|circulation|blood pressure|\bgums?\b|taste|cancer|stroke|heart attack/i;
