import { createSelector } from 'reselect';

import { listProtocols } from '../../../shared/content/protocols';
import { findLogEntry } from '../../../shared/domain/log/logEntries';
import { createProtocolCatalog } from '../../../shared/domain/sos/protocolSelection';
import { attachStatistics } from '../../../shared/domain/sos/protocolStatistics';
import { getSessionEndChanges, upsertSosSession } from '../../../shared/domain/sos/sosSessions';
import { selectLogEntries } from './logSlice';
import { selectNicotineType, selectProfile } from './profileSlice';

/** Returns all SOS sessions, oldest first. */
export const selectSosSessions = state => state.records.sosSessions;

/** Returns the protocols of the user's nicotine type with their statistics, and the pinned ones. */
export const selectProtocolCatalog = createSelector(
  [selectNicotineType, selectSosSessions, state => selectProfile(state)?.pinnedProtocolIds],
  (nicotineType, sosSessions, pinnedProtocolIds = []) =>
    createProtocolCatalog(
      attachStatistics(listProtocols(nicotineType), sosSessions),
      pinnedProtocolIds,
    ),
);

export function createSosSlice({ getState, updateRecords }) {
  return {
    startSosSession: session =>
      updateRecords(({ sosSessions }) => ({ sosSessions: upsertSosSession(sosSessions, session) })),

    /**
     * Saves the whole `session`, so it succeeds even if `startSosSession` failed. The result carries
     * the `slipEntryId` of the session's slip entry, or null if it has none.
     */
    async endSosSession(session) {
      const result = await updateRecords((records, now) =>
        getSessionEndChanges(records, session, now),
      );
      const hasSlipEntry =
        session.outcome === 'slipped' &&
        findLogEntry(selectLogEntries(getState()), session.id) !== undefined;
      return { ...result, slipEntryId: hasSlipEntry ? session.id : null };
    },
  };
}
