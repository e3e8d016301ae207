/** Returns the entry of `snapshot` that a native widget renders at `now`. */
export function findCurrentEntry(snapshot, now) {
  return snapshot.entries.findLast(entry => entry.startsAt <= now);
}
