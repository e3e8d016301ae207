import { createCollectionType } from './createCollectionType';
import * as fields from './fieldSchemas';

/** A counted run: the first one completed on its local `date`. Practice runs are not stored. */
function isDiagnosticRun({ id, completedAt, date, meanReactionMs, accuracy }) {
  return (
    fields.isId(id) &&
    fields.isTimestamp(completedAt) &&
    fields.isDate(date) &&
    fields.isPositiveNumber(meanReactionMs) &&
    typeof accuracy === 'number' &&
    accuracy >= 0 &&
    accuracy <= 1
  );
}

export const DIAGNOSTIC_RECORD_TYPES = {
  diagnosticRuns: createCollectionType({
    isValidItem: isDiagnosticRun,
    fieldNames: ['id', 'completedAt', 'date', 'meanReactionMs', 'accuracy'],
    partitionField: 'completedAt',
  }),
};
