import {
  getProfileCreationChanges,
  getProfileEditChanges,
} from '../../../shared/domain/profile/profileEdits';

export const selectProfile = state => state.records.profile;

export const selectQuitAttempts = state => state.records.quitAttempts;

export const selectDayZeroPrompt = state => state.records.dayZeroPrompt;

/** Returns null before onboarding. */
export const selectNicotineType = state => state.records.profile?.nicotineType ?? null;

export function createProfileSlice({ services, updateRecords }) {
  function updateProfile(getChanges) {
    return updateRecords(({ profile }) => ({ profile: { ...profile, ...getChanges(profile) } }));
  }

  return {
    /** Takes the `fields` of `getProfileCreationChanges`. */
    createProfile: fields =>
      updateRecords((records, now) =>
        getProfileCreationChanges(records, fields, { now, generateId: services.generateId }),
      ),

    /** Takes the `edit` of `getProfileEditChanges`. */
    editProfile: edit =>
      updateRecords((records, now) =>
        getProfileEditChanges(records, edit, { now, generateId: services.generateId }),
      ),

    /** Does nothing if a new plan or date has since moved Day 0 away from `quitAt`. */
    dismissDayZeroPrompt: quitAt =>
      updateRecords(({ dayZeroPrompt }) =>
        dayZeroPrompt?.quitAt === quitAt ? { dayZeroPrompt: { quitAt, isDismissed: true } } : null,
      ),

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
