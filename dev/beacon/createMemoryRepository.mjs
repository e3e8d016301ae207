function formatSignal(signal, viewerHash) {
  const { id, day, nicotineType, text, createdAt, authorHash, supporterHashes } = signal;
  return {
    id,
    day,
    nicotineType,
    text,
    supportCount: supporterHashes.size,
    createdAt,
    isAuthor: authorHash === viewerHash,
    hasViewerSupported: supporterHashes.has(viewerHash),
  };
}

/** Stands in for the PostgreSQL repository. Transactions run one at a time and do not roll back. */
export function createMemoryRepository() {
  const devicesByHash = new Map();
  const signalsById = new Map();
  let rateEvents = [];
  let lastSignalId = 0;
  let lastTransaction = Promise.resolve();

  const repository = {
    async checkConnection() {},

    runTransaction(operation) {
      const result = lastTransaction.then(() => operation(repository));
      lastTransaction = Promise.allSettled([result]);
      return result;
    },

    async upsertDevice({ deviceHash }) {
      if (!devicesByHash.has(deviceHash)) {
        devicesByHash.set(deviceHash, { blockedHashes: new Set() });
      }
    },
    lockDevice: async deviceHash => devicesByHash.has(deviceHash),
    async deleteDevice(deviceHash) {
      devicesByHash.delete(deviceHash);
      for (const signal of signalsById.values()) {
        signal.supporterHashes.delete(deviceHash);
        if (signal.authorHash === deviceHash) {
          signalsById.delete(signal.id);
        }
      }
    },
    // Only the operator command creates bans, and it needs PostgreSQL.
    hasBan: async () => false,
    async insertBlock({ deviceHash, authorHash }) {
      devicesByHash.get(deviceHash).blockedHashes.add(authorHash);
    },

    async listRateEvents({ deviceHash, action, after }) {
      return rateEvents
        .filter(event => event.deviceHash === deviceHash && event.action === action)
        .map(event => event.createdAt)
        .filter(createdAt => createdAt > after);
    },
    async insertRateEvent(event) {
      rateEvents.push(event);
    },
    async deleteRateEvents({ before }) {
      rateEvents = rateEvents.filter(event => event.createdAt >= before);
    },

    async listVisibleSignals({ viewerHash, beforeId, limit }) {
      const blockedHashes = devicesByHash.get(viewerHash)?.blockedHashes ?? new Set();
      return [...signalsById.values()]
        .filter(signal => signal.status === 'visible' && !blockedHashes.has(signal.authorHash))
        .filter(signal => beforeId === null || Number(signal.id) < Number(beforeId))
        .reverse()
        .slice(0, limit)
        .map(signal => formatSignal(signal, viewerHash));
    },
    async findSignalByKey({ authorHash, idempotencyKey }) {
      const match = [...signalsById.values()].find(
        signal => signal.authorHash === authorHash && signal.idempotencyKey === idempotencyKey,
      );
      return match && formatSignal(match, authorHash);
    },
    async insertSignal(fields) {
      lastSignalId += 1;
      const signal = {
        ...fields,
        id: String(lastSignalId),
        status: 'visible',
        flagCount: 0,
        flagHashes: new Set(),
        supporterHashes: new Set(),
      };
      signalsById.set(signal.id, signal);
      return formatSignal(signal, signal.authorHash);
    },
    lockSignal: async signalId => signalsById.get(signalId),
    async deleteSignal(signalId) {
      signalsById.delete(signalId);
    },
    async insertSupport({ deviceHash, signalId }) {
      signalsById.get(signalId).supporterHashes.add(deviceHash);
    },
    hasFlag: async ({ signalId, flagHash }) => signalsById.get(signalId).flagHashes.has(flagHash),
    async insertFlag({ signalId, flagHash }) {
      signalsById.get(signalId).flagHashes.add(flagHash);
    },
    async updateModeration({ signalId, flagCount, status }) {
      Object.assign(signalsById.get(signalId), { flagCount, status });
    },
  };
  return repository;
}
