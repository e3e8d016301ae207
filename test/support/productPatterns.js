/** Matches the vocabulary that is specific to each nicotine type. */
export const PRODUCT_PATTERNS = {
  cigarette:
    /cigar|smok(?!eless)|\b(lighters?|ash|ashtrays?|tar|carbon monoxide|lungs?(?! Bay))\b/i,
  vape: /vap(e|ing)|\bvapor|puff|disposable/i,
  snus: /snus|portion/i,
  pouch: /pouch/i,
};
