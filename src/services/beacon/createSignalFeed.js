import { mergeSignals } from '../../shared/domain/beacon/beacon';

const MAX_CACHED_SIGNAL_COUNT = 50;

export const INITIAL_FEED = {
  /** Null until the cached signals are first replaced or changed. */
  signals: null,
  nextCursor: null,
  /** 'refreshing', 'refreshFailed', 'loadingOlder', 'loadOlderFailed' or 'loaded'. */
  status: 'refreshing',
};

export const selectSignals = state => state.beaconFeed.signals ?? state.records.cachedSignals;

/** Owns the store's `beaconFeed` and copies its newest signals to the `cachedSignals` record. */
export function createSignalFeed({ getState, setState, services }, session) {
  let latestRequestId = 0;

  function updateFeed(changes) {
    setState(({ beaconFeed }) => ({ beaconFeed: { ...beaconFeed, ...changes } }));
  }

  function updateSignals(getSignals) {
    const signals = getSignals(selectSignals(getState()));
    updateFeed({ signals });
    return session.saveResponse(() => ({
      cachedSignals: signals.slice(0, MAX_CACHED_SIGNAL_COUNT),
    }));
  }

  async function applyPage({ signals, nextCursor }, isFirstPage) {
    const flaggedIds = new Set(getState().records.flaggedSignalIds);
    const visibleSignals = signals.filter(signal => !flaggedIds.has(signal.id));
    updateFeed({ status: 'loaded', nextCursor });
    await updateSignals(loadedSignals =>
      mergeSignals(isFirstPage ? [] : loadedSignals, visibleSignals),
    );
    if (visibleSignals.length === 0) {
      await loadOlderSignals();
    }
  }

  async function loadPage(cursor) {
    const isFirstPage = cursor === null;
    const requestId = ++latestRequestId;
    const previousSignals = getState().beaconFeed.signals;
    updateFeed({ status: isFirstPage ? 'refreshing' : 'loadingOlder' });

    const result = await session.sendRequest(anonId =>
      services.beaconClient.listSignals(anonId, cursor),
    );

    if (requestId !== latestRequestId) {
      return;
    }
    if (!result.ok) {
      updateFeed({ status: isFirstPage ? 'refreshFailed' : 'loadOlderFailed' });
    } else if (getState().beaconFeed.signals !== previousSignals) {
      // The response may predate a write that finished during the request.
      await loadPage(cursor);
    } else {
      await applyPage(result.data, isFirstPage);
    }
  }

  async function loadOlderSignals() {
    const { status, nextCursor } = getState().beaconFeed;
    if (nextCursor !== null && ['loaded', 'loadOlderFailed'].includes(status)) {
      await loadPage(nextCursor);
    }
  }

  /** Discards the loaded pages and any pending response. The cached signals remain. */
  function resetFeed() {
    latestRequestId += 1;
    updateFeed(INITIAL_FEED);
  }

  return { loadFirstPage: () => loadPage(null), loadOlderSignals, resetFeed, updateSignals };
}
