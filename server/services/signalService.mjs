import { ApiError } from '../ApiError.mjs';
import { computeHash } from '../computeHash.mjs';
import { parseSignalText } from '../text/parseSignalText.mjs';
import { consumeRateLimit } from './rateLimits.mjs';

export const FEED_PAGE_SIZE = 20;

const FLAG_COUNT_TO_HIDE = 3;

async function assertNotBanned(transaction, deviceHash) {
  if (await transaction.hasBan(deviceHash)) {
    throw new ApiError('device_banned');
  }
}

function assertVisible(signal) {
  if (signal?.status !== 'visible') {
    throw new ApiError('signal_not_found');
  }
}

async function lockSignalOfOtherAuthor(transaction, { deviceHash, signalId }) {
  const signal = await transaction.lockSignal(signalId);
  assertVisible(signal);
  if (signal.authorHash === deviceHash) {
    throw new ApiError('own_signal');
  }
  return signal;
}

export function createSignalService({ repository, clock, limits }) {
  /** The lock makes the writes of one device sequential across all instances. */
  function runWithDeviceLock(deviceHash, operation) {
    return repository.runTransaction(async transaction => {
      if (!(await transaction.lockDevice(deviceHash))) {
        throw new ApiError('device_not_registered');
      }
      return operation(transaction);
    });
  }

  return {
    async getFeedPage({ viewerHash, cursor }) {
      // The extra row shows whether another page follows.
      const limit = FEED_PAGE_SIZE + 1;
      const rows = await repository.listVisibleSignals({ viewerHash, beforeId: cursor, limit });
      const signals = rows.slice(0, FEED_PAGE_SIZE);
      return { signals, nextCursor: rows.length === limit ? signals.at(-1).id : null };
    },

    postSignal({ deviceHash, idempotencyKey, draft }) {
      return runWithDeviceLock(deviceHash, async transaction => {
        await assertNotBanned(transaction, deviceHash);
        const postKey = { authorHash: deviceHash, idempotencyKey };
        const original = idempotencyKey && (await transaction.findSignalByKey(postKey));
        if (original) {
          return original;
        }

        const { day, nicotineType } = draft;
        const text = parseSignalText(draft.text);
        const now = clock.getTimestamp();
        const limit = limits.postsPerHour;
        await consumeRateLimit(transaction, { deviceHash, action: 'post', limit, now });
        return transaction.insertSignal({ ...postKey, day, nicotineType, text, createdAt: now });
      });
    },

    supportSignal({ deviceHash, signalId }) {
      return runWithDeviceLock(deviceHash, async transaction => {
        await assertNotBanned(transaction, deviceHash);
        await lockSignalOfOtherAuthor(transaction, { deviceHash, signalId });
        await transaction.insertSupport({ deviceHash, signalId });
      });
    },

    flagSignal({ deviceHash, signalId }) {
      return runWithDeviceLock(deviceHash, async transaction => {
        await assertNotBanned(transaction, deviceHash);
        const signal = await lockSignalOfOtherAuthor(transaction, { deviceHash, signalId });
        // A flag outlives its device, so its hash differs for each signal and links to nothing.
        const flag = { signalId, flagHash: computeHash(`${deviceHash}:${signalId}`) };
        if (await transaction.hasFlag(flag)) {
          return;
        }

        const now = clock.getTimestamp();
        const limit = limits.flagsPerHour;
        await consumeRateLimit(transaction, { deviceHash, action: 'flag', limit, now });
        await transaction.insertFlag(flag);
        const flagCount = signal.flagCount + 1;
        const status = flagCount >= FLAG_COUNT_TO_HIDE ? 'hidden' : 'visible';
        await transaction.updateModeration({ signalId, flagCount, status });
      });
    },

    blockAuthor({ deviceHash, signalId }) {
      return runWithDeviceLock(deviceHash, async transaction => {
        const { authorHash } = await lockSignalOfOtherAuthor(transaction, { deviceHash, signalId });
        await transaction.insertBlock({ deviceHash, authorHash });
      });
    },

    deleteSignal({ deviceHash, signalId }) {
      return runWithDeviceLock(deviceHash, async transaction => {
        // The author may also delete a hidden signal, which an operator could otherwise restore.
        const signal = await transaction.lockSignal(signalId);
        if (signal?.authorHash !== deviceHash) {
          assertVisible(signal);
          throw new ApiError('not_signal_author');
        }
        await transaction.deleteSignal(signalId);
      });
    },
  };
}
