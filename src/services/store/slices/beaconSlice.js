import { addViewerSupport, mergeSignals } from '../../../shared/domain/beacon/beacon';
import { removeById } from '../../../shared/utils/arrays';
import { createBeaconSession } from '../../beacon/createBeaconSession';
import { createSignalFeed, INITIAL_FEED, selectSignals } from '../../beacon/createSignalFeed';

export const selectFeedStatus = state => state.beaconFeed.status;

/** True if the first page failed to load, or a later one failed before any signal was shown. */
export function selectIsFeedUnreachable(state) {
  const status = selectFeedStatus(state);
  return (
    status === 'refreshFailed' ||
    (status === 'loadOlderFailed' && selectSignals(state).length === 0)
  );
}

export const selectBeaconActivity = state => state.records.beaconActivity;

export const selectIsUnregistrationPending = state => state.records.anonIdsToUnregister.length > 0;

/** An action that writes to the server resolves to the Beacon client's result. */
export function createBeaconSlice(sliceContext) {
  const { services, updateRecords } = sliceContext;
  const { beaconClient } = services;
  const session = createBeaconSession(sliceContext);
  const feed = createSignalFeed(sliceContext, session);
  // A post that timed out may have reached the server, so its retry repeats the key.
  let unconfirmedPost = null;

  function incrementActivity(countName) {
    return session.saveResponse(({ beaconActivity }) => ({
      beaconActivity: { ...beaconActivity, [countName]: beaconActivity[countName] + 1 },
    }));
  }

  function removeSignal(signalId) {
    return feed.updateSignals(signals => removeById(signals, signalId));
  }

  /** Calls `clientMethod(anonId, signalId)`, then `onSuccess(signalId)`. */
  async function sendSignalWrite(clientMethod, signalId, onSuccess) {
    const result = await session.sendWrite(anonId => clientMethod(anonId, signalId));
    if (result.ok) {
      await onSuccess(signalId);
    } else if (result.reason === 'notFound') {
      await removeSignal(signalId);
    }
    return result;
  }

  async function recordSupport(signalId) {
    await feed.updateSignals(signals =>
      signals.map(signal => (signal.id === signalId ? addViewerSupport(signal) : signal)),
    );
    await incrementActivity('supportCount');
  }

  async function recordFlag(signalId) {
    await session.saveResponse(({ flaggedSignalIds }) => ({
      flaggedSignalIds: [...flaggedSignalIds, signalId],
    }));
    await removeSignal(signalId);
  }

  async function removeAuthorSignals(signalId) {
    await removeSignal(signalId);
    // Only the server knows which other signals have the same author.
    await feed.loadFirstPage();
  }

  return {
    beaconFeed: INITIAL_FEED,

    acceptBeaconRules: () => updateRecords(() => ({ hasAcceptedBeaconRules: true })),

    async refreshSignals() {
      await Promise.all([session.ensureRegistration(), feed.loadFirstPage()]);
    },

    loadOlderSignals: feed.loadOlderSignals,
    resetBeaconFeed: feed.resetFeed,
    unregisterDeletedDevices: session.unregisterDeletedDevices,

    /** Discards what Beacon holds in memory, outside the records. */
    resetBeaconState() {
      unconfirmedPost = null;
      feed.resetFeed();
    },

    async postSignal({ day, nicotineType, text }) {
      if (unconfirmedPost?.text !== text) {
        unconfirmedPost = { text, idempotencyKey: services.generateId() };
      }
      const post = { day, nicotineType, ...unconfirmedPost };
      const result = await session.sendWrite(anonId => beaconClient.postSignal(anonId, post));
      if (result.ok) {
        unconfirmedPost = null;
        await feed.updateSignals(signals => mergeSignals([result.data], signals));
        await incrementActivity('postCount');
      }
      return result;
    },

    supportSignal: signalId => sendSignalWrite(beaconClient.supportSignal, signalId, recordSupport),
    flagSignal: signalId => sendSignalWrite(beaconClient.flagSignal, signalId, recordFlag),
    deleteSignal: signalId => sendSignalWrite(beaconClient.deleteSignal, signalId, removeSignal),
    blockAuthor: signalId =>
      sendSignalWrite(beaconClient.blockAuthor, signalId, removeAuthorSignals),
  };
}
