import { removeById } from '../../utils/arrays';
import { upsertSosSession } from '../sos/sosSessions';
import { findLogEntry, upsertLogEntry } from './logEntries';

/**
 * Returns the `entry` and the SOS `session` with `id`; either may be undefined. A slipped session
 * and its slip entry share an ID, so they are deleted and restored together.
 */
export function findItemRecords({ logEntries, sosSessions }, id) {
  return {
    entry: findLogEntry(logEntries, id),
    session: sosSessions.findLast(session => session.id === id),
  };
}

/** Returns the record changes that delete a result of `findItemRecords`. */
export function getItemDeletionChanges({ logEntries, sosSessions }, { entry, session }) {
  return {
    ...(entry && { logEntries: removeById(logEntries, entry.id) }),
    ...(session && { sosSessions: removeById(sosSessions, session.id) }),
  };
}

/** Returns the record changes that undo `getItemDeletionChanges`. */
export function getItemRestorationChanges({ logEntries, sosSessions }, { entry, session }) {
  return {
    ...(entry && { logEntries: upsertLogEntry(logEntries, entry) }),
    ...(session && { sosSessions: upsertSosSession(sosSessions, session) }),
  };
}
