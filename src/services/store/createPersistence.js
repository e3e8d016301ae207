import { reconcileState } from '../../shared/domain/reconcileState';
import { createRecordRepository } from '../storage/createRecordRepository';
import { StoredValueError } from '../storage/storedValue';

/**
 * Connects the store's `records` to storage. Operations run one at a time, and memory changes only
 * after the write succeeds. A write resolves to `{ ok: true }` or `{ ok: false, error }`; a failure
 * also sets `saveError`, which the app displays.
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
        return { ok: false, error };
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

  /** Resolves to `{ ok }`. After a failure, `loadStatus` holds its cause. */
  async function loadRecords() {
    await enqueueOperation(async () => {
      try {
        setState({ records: await repository.loadRecords(), loadStatus: 'loaded' });
      } catch (error) {
        setState({ loadStatus: error instanceof StoredValueError ? error.reason : 'readFailed' });
      }
    });
    await reconcileRecords();
    setState({ isHydrated: true });
    return { ok: isLoaded() };
  }

  return { loadRecords, reconcileRecords, updateRecords, replaceRecords };
}
