export function createReasonSlice({ updateRecords }) {
  /** Removes duplicates, because the text of a reason is its identity. */
  function updateReasons(getReasons) {
    return updateRecords(({ profile }) => ({
      profile: { ...profile, reasons: [...new Set(getReasons(profile.reasons))] },
    }));
  }

  return {
    /** Inserts `reason` at `index`, by default at the end. */
    addReason: (reason, index = Infinity) =>
      updateReasons(reasons => [...reasons.slice(0, index), reason, ...reasons.slice(index)]),

    replaceReason: (oldReason, newReason) =>
      updateReasons(reasons => reasons.map(reason => (reason === oldReason ? newReason : reason))),

    deleteReason: reason => updateReasons(reasons => reasons.filter(other => other !== reason)),
  };
}
