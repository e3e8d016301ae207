import { MS_PER_SECOND } from '../timeUnits.mjs';

/** The duration of the longest protocol. */
const MAX_MISSION_SECONDS = 300;

export async function startMission(app, title, elapsedSeconds) {
  await app.pressButton('SOS');
  await app.pressButton(new RegExp(`^${title}, `));
  await app.advanceClock(elapsedSeconds * MS_PER_SECOND);
}

export function completeSteps(app, title) {
  return startMission(app, title, MAX_MISSION_SECONDS);
}
