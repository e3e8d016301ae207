import { createBeaconFailure } from '../../src/services/beacon/createBeaconFailure';
import { buildSignal } from '../factories/signals';

const PAGE_SIZE = 3;
const FLAG_THRESHOLD = 3;

/**
 * An in-memory Beacon client with pages of three signals. It records each call in `calls`. A call
 * takes effect at once, and its result arrives after the delay set by `setLatency`.
 */
export function createFakeBeaconClient(clock) {
  const calls = [];
  const blocks = [];
  const registeredIds = new Set();
  let rows = [];
  let injectedFailure = null;
  let latencyMs = 0;

  function createRow({ authorId = crypto.randomUUID(), ...signal }) {
    return { signal, authorId, supporterIds: new Set(), flaggerIds: new Set() };
  }

  const isHidden = row => row.flaggerIds.size >= FLAG_THRESHOLD;

  function isVisibleTo(row, anonId) {
    const isBlocked = blocks.some(
      block => block.anonId === anonId && block.authorId === row.authorId,
    );
    return !isHidden(row) && !isBlocked;
  }

  function toSignal({ signal, authorId, supporterIds }, anonId) {
    return {
      ...signal,
      supportCount: signal.supportCount + supporterIds.size,
      isAuthor: authorId === anonId,
      hasViewerSupported: supporterIds.has(anonId),
    };
  }

  function registerDevice(anonId) {
    registeredIds.add(anonId);
    return { ok: true };
  }

  function deleteDevice(anonId) {
    registeredIds.delete(anonId);
    rows = rows.filter(row => row.authorId !== anonId);
    return { ok: true };
  }

  function listSignals(anonId, cursor) {
    const visibleRows = rows.filter(row => isVisibleTo(row, anonId));
    const endIndex = Number(cursor) + PAGE_SIZE;
    const signals = visibleRows.slice(Number(cursor), endIndex).map(row => toSignal(row, anonId));
    const nextCursor = endIndex < visibleRows.length ? String(endIndex) : null;
    return { ok: true, data: { signals, nextCursor } };
  }

  function postSignal(anonId, { day, nicotineType, text }) {
    if (!registeredIds.has(anonId)) {
      return createBeaconFailure('notRegistered');
    }
    const createdAt = clock.getTimestamp();
    rows.unshift(createRow(buildSignal({ authorId: anonId, day, nicotineType, text, createdAt })));
    return { ok: true, data: toSignal(rows[0], anonId) };
  }

  function createSignalWrite(applyWrite) {
    return (anonId, signalId) => {
      if (!registeredIds.has(anonId)) {
        return createBeaconFailure('notRegistered');
      }
      const row = rows.find(({ signal }) => signal.id === signalId);
      if (row === undefined || isHidden(row)) {
        return createBeaconFailure('notFound');
      }
      applyWrite(row, anonId);
      return { ok: true };
    };
  }

  const handlers = {
    registerDevice,
    deleteDevice,
    listSignals,
    postSignal,
    supportSignal: createSignalWrite((row, anonId) => row.supporterIds.add(anonId)),
    flagSignal: createSignalWrite((row, anonId) => row.flaggerIds.add(anonId)),
    blockAuthor: createSignalWrite(({ authorId }, anonId) => blocks.push({ anonId, authorId })),
    deleteSignal: createSignalWrite(row => rows.splice(rows.indexOf(row), 1)),
  };

  function createMethod(methodName) {
    return async (anonId, argument) => {
      calls.push({ methodName, anonId, argument });
      const result = injectedFailure ?? handlers[methodName](anonId, argument);
      if (latencyMs > 0) {
        await new Promise(resolve => setTimeout(resolve, latencyMs));
      }
      return result;
    };
  }

  return {
    ...Object.fromEntries(Object.keys(handlers).map(name => [name, createMethod(name)])),
    isConfigured: true,

    calls,
    listCalls: methodName => calls.filter(call => call.methodName === methodName),
    /** Adds `signals`, newest first, to the top of the feed. Each may have an `authorId`. */
    addSignals(signals) {
      rows.unshift(...signals.map(createRow));
    },
    /** Takes the parameters of createBeaconFailure. */
    setFailure(reason, details) {
      injectedFailure = createBeaconFailure(reason, details);
    },
    clearFailures() {
      injectedFailure = null;
    },
    setLatency(durationMs) {
      latencyMs = durationMs;
    },
  };
}
