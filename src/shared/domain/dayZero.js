/** Stores a prompt for a future `quitAt`, so that the Day 0 page opens when it arrives. */
export function reconcileDayZeroPrompt(records, now) {
  const { quitAt } = records.profile;
  if (now >= quitAt || records.dayZeroPrompt?.quitAt === quitAt) {
    return records;
  }
  return { ...records, dayZeroPrompt: { quitAt, isDismissed: false } };
}

/** True from an awaited `quitAt` until the user leaves the Day 0 page. */
export function isDayZeroPromptDue({ profile, dayZeroPrompt }, now) {
  return (
    dayZeroPrompt?.quitAt === profile.quitAt && !dayZeroPrompt.isDismissed && now >= profile.quitAt
  );
}
