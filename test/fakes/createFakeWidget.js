/** Records each written snapshot in `snapshots`, or rejects after `failWrites()`. */
export function createFakeWidget() {
  const snapshots = [];
  let isFailing = false;

  return {
    async setSnapshot(snapshot) {
      if (isFailing) {
        throw new Error('Injected failure in widget.setSnapshot');
      }
      snapshots.push(snapshot);
    },

    snapshots,
    failWrites() {
      isFailing = true;
    },
    clearFailures() {
      isFailing = false;
    },
  };
}
