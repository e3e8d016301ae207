import * as v from 'valibot';

import { MAX_PLAN_ACTION_LENGTH } from '../../shared/domain/records/insightRecords';
import { createTextInputSchema } from '../../shared/format/inputSchemas';

const REPEATED_PREFIX = /^\s*(?:then,?\s+)?I(?:\s+will|['’]ll)\b[\s.,:…]*(.?)/i;

/** An action is displayed after "then I will…", so "I will order a soda" becomes "Order a soda". */
function removeRepeatedPrefix(action) {
  return action.replace(REPEATED_PREFIX, (match, firstLetter) => firstLetter.toUpperCase());
}

export const PlanFormSchema = v.object({
  triggerId: v.string('Choose the trigger this plan is for.'),
  action: v.pipe(
    v.string(),
    v.transform(removeRepeatedPrefix),
    createTextInputSchema({
      maxLength: MAX_PLAN_ACTION_LENGTH,
      emptyMessage: 'Choose what you’ll do, or write your own.',
    }),
  ),
});
