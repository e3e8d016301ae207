import { findRunByDate } from '../../../shared/domain/diagnostics/diagnostics';
import { upsertSorted } from '../../../shared/utils/arrays';

/** Returns the counted runs, oldest first. */
export const selectDiagnosticRuns = state => state.records.diagnosticRuns;

export function createDiagnosticSlice({ updateRecords }) {
  return {
    /** Stores `run` unless its date already has a counted run. */
    saveDiagnosticRun: run =>
      updateRecords(({ diagnosticRuns }) =>
        findRunByDate(diagnosticRuns, run.date)
          ? null
          : { diagnosticRuns: upsertSorted(diagnosticRuns, run, 'completedAt') },
      ),
  };
}
