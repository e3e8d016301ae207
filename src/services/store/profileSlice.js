import { getProfileEditChanges } from '../../shared/domain/profileEdits';
import { getTaperStartChanges } from '../../shared/domain/taperCompletion';

export const selectProfile = state => state.records.profile;

export const selectQuitAttempts = state => state.records.quitAttempts;

/** Returns null before onboarding. */
export const selectNicotineType = state => state.records.profile?.nicotineType ?? null;

export function createProfileSlice({ services, updateRecords }) {
  function updateProfile(getChanges) {
    return updateRecords(({ profile }) => ({ profile: { ...profile, ...getChanges(profile) } }));
  }

  return {
    /**
     * `price` is `{ packagePrice, packageSize }` and applies from the start. When `method` is
     * 'taper', `taper` is `{ endDate, stepDays }` and determines `quitAt`.
     */
    createProfile: ({ price, taper, ...fields }) =>
      updateRecords((records, now) => {
        const profile = {
          ...fields,
          id: services.generateId(),
          prices: [{ ...price, effectiveAt: 0 }],
          createdAt: now,
          maxCleanDays: 0,
          pinnedProtocolIds: [],
          reasons: [],
        };
        if (profile.method === 'cold') {
          return { profile };
        }
        return getTaperStartChanges(
          { ...records, profile },
          { id: services.generateId(), ...taper },
          now,
        );
      }),

    /** Takes the `edit` of `getProfileEditChanges`. */
    editProfile: edit =>
      updateRecords((records, now) =>
        getProfileEditChanges(records, edit, { now, generateId: services.generateId }),
      ),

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
