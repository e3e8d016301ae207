import { reconcileState } from '../../shared/domain/reconcileState';
import { DEFAULT_RECORDS } from '../../shared/domain/records/recordTypes';
import { MS_PER_DAY } from '../../shared/utils/calendar';
import { createRecordRepository } from '../storage/createRecordRepository';
import { StoredValueError } from '../storage/storedValue';

// Covers the longest window of cravings that the first page reads: the forecast's 28 local days.
const PARTIAL_LOG_DURATION_MS = 35 * MS_PER_DAY;

/**
 * Connects the store's `records` to storage. Operations run one at a time, and memory changes only
 * after the write succeeds. A write resolves to `{ ok }`; a failure also sets `saveError`, which the
 * app displays.
 */
export function createPersistence({ getState, setState, services }) {
  const repository = createRecordRepository(services.storage);
  let queueTail = Promise.resolve();

  function isLoaded() {
    return getState().loadStatus === 'loaded';
  }

  function enqueueOperation(operation) {
    queueTail = queueTail.then(operation);
    return queueTail;
  }

  function enqueueWrite(writeRecords) {
    return enqueueOperation(async () => {
      try {
        const records = await writeRecords(getState().records, services.clock.getTimestamp());
        if (records !== getState().records) {
          setState({ records });
        }
        return { ok: true };
      } catch (error) {
        setState({ saveError: error });
        return { ok: false };
      }
    });
  }

  /**
   * Merges the record values returned by `getChanges(records, now)`; null means no change.
   * Reconciling before the change preserves what was earned up to `now`, whatever the change is.
   */
  function updateRecords(getChanges) {
    return enqueueWrite(async (storedRecords, now) => {
      const currentRecords = reconcileState(storedRecords, now);
      const changes = getChanges(currentRecords, now);
      const nextRecords =
        changes === null ? currentRecords : reconcileState({ ...currentRecords, ...changes }, now);
      // After a failed load, SOS runs in memory and the stored values stay untouched.
      if (isLoaded()) {
        await repository.saveChanges(storedRecords, nextRecords);
      }
      return nextRecords;
    });
  }

  /** Replaces all of storage with the complete record set from `getRecords(records, now)`. */
  function replaceRecords(getRecords) {
    return enqueueWrite(async (storedRecords, now) => {
      // After a failed load, memory lacks the stored values that `getRecords` may keep.
      const currentRecords = isLoaded() ? storedRecords : await repository.loadReadableRecords();
      const records = reconcileState(getRecords(currentRecords, now), now);
      await repository.replaceRecords(records);
      setState({ records, loadStatus: 'loaded' });
      return records;
    });
  }

  function reconcileRecords() {
    return updateRecords(() => null);
  }

  /** Resolves to the reconciled records, or to `storedRecords` if those cannot be saved. */
  async function saveReconciledRecords(storedRecords) {
    try {
      const records = reconcileState(storedRecords, services.clock.getTimestamp());
      await repository.saveChanges(storedRecords, records);
      return records;
    } catch (error) {
      setState({ saveError: error });
      return storedRecords;
    }
  }

  /** Resolves to `{ ok }`. After a failure, `loadStatus` holds its cause. */
  function loadRecords() {
    return enqueueOperation(async () => {
      try {
        const records = await saveReconciledRecords(await repository.loadRecords());
        setState({ records, loadStatus: 'loaded' });
      } catch (error) {
        const loadStatus = error instanceof StoredValueError ? error.reason : 'readFailed';
        setState({ records: DEFAULT_RECORDS, loadStatus });
      }
      return { ok: isLoaded() };
    });
  }

  async function loadPartialRecords() {
    const now = services.clock.getTimestamp();
    const records = await repository.loadPartialRecords(now - PARTIAL_LOG_DURATION_MS);
    setState({ records: reconcileState(records, now), loadStatus: 'partial' });
  }

  /**
   * Lets the first page render without old cravings and wins, then loads everything. Both loads are
   * enqueued at once, so no write runs on the partial records.
   */
  function hydrateStore() {
    // The complete load reports any failure.
    enqueueOperation(() => loadPartialRecords().catch(() => {}));
    return loadRecords();
  }

  /** Waits for pending operations, then resolves to whether memory holds every stored record. */
  function waitForRecords() {
    return enqueueOperation(isLoaded);
  }

  return {
    hydrateStore,
    loadRecords,
    waitForRecords,
    reconcileRecords,
    updateRecords,
    replaceRecords,
  };
}
