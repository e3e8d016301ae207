export const selectProfile = state => state.records.profile;

/** Returns null before onboarding. */
export const selectNicotineType = state => state.records.profile?.nicotineType ?? null;

export function createProfileSlice({ services, updateRecords }) {
  function updateProfile(getChanges) {
    return updateRecords(({ profile }) => ({ profile: { ...profile, ...getChanges(profile) } }));
  }

  return {
    /** `price` is `{ packagePrice, packageSize }` and applies from the start. */
    createProfile: ({ price, ...fields }) =>
      updateRecords((records, now) => ({
        profile: {
          ...fields,
          id: services.generateId(),
          prices: [{ ...price, effectiveAt: 0 }],
          createdAt: now,
          maxCleanDays: 0,
          pinnedProtocolIds: [],
          reasons: [],
        },
      })),

    setReasons: reasons => updateProfile(() => ({ reasons })),

    /** Pins `protocolIds`, in order, ahead of the other pinned protocols. */
    pinProtocols: protocolIds =>
      updateProfile(({ pinnedProtocolIds }) => ({
        pinnedProtocolIds: [...new Set([...protocolIds, ...pinnedProtocolIds])],
      })),

    unpinProtocol: protocolId =>
      updateProfile(({ pinnedProtocolIds }) => ({
        pinnedProtocolIds: pinnedProtocolIds.filter(id => id !== protocolId),
      })),
  };
}
