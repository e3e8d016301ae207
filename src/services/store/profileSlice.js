export const selectProfile = state => state.records.profile;

/** Returns null before onboarding. */
export const selectNicotineType = state => state.records.profile?.nicotineType ?? null;

export function createProfileSlice({ services, updateRecords }) {
  function updateProfile(getChanges) {
    return updateRecords(({ profile }) => ({ profile: { ...profile, ...getChanges(profile) } }));
  }

  function listOtherPinnedIds(profile, protocolId) {
    return profile.pinnedProtocolIds.filter(id => id !== protocolId);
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

    /** Puts `protocolId` first among the pinned protocols. */
    pinProtocol: protocolId =>
      updateProfile(profile => ({
        pinnedProtocolIds: [protocolId, ...listOtherPinnedIds(profile, protocolId)],
      })),

    unpinProtocol: protocolId =>
      updateProfile(profile => ({ pinnedProtocolIds: listOtherPinnedIds(profile, protocolId) })),
  };
}
