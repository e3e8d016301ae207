function isPromptPending({ profile, dayZeroPrompt }) {
  return dayZeroPrompt?.quitAt === profile.quitAt && !dayZeroPrompt.isDismissed;
}

/** Keeps a prompt pending while `quitAt` is ahead, so that the Day 0 page opens when it arrives. */
export function reconcileDayZeroPrompt(records, now) {
  const { quitAt } = records.profile;
  if (now >= quitAt || isPromptPending(records)) {
    return records;
  }
  return { ...records, dayZeroPrompt: { quitAt, isDismissed: false } };
}

/** True from an awaited `quitAt` until the user leaves the Day 0 page. */
export function isDayZeroPromptDue(records, now) {
  return now >= records.profile.quitAt && isPromptPending(records);
}
