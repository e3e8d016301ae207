import { MS_PER_MINUTE } from '../../src/shared/utils/calendar';
import { pressButton } from '../support/userActions';

const MAX_MISSION_DURATION_MS = 5 * MS_PER_MINUTE;

/** Presses the tile of the protocol named `title` on the SOS page. */
export function pressProtocolTile(title) {
  return pressButton(new RegExp(`^${title}, `));
}

/** Starts the protocol named `title` from a tab. */
export async function startSosMission(title) {
  await pressButton('SOS');
  await pressProtocolTile(title);
}

/** Advances the clock of `app`, the result of `renderApp`, past the last step. */
export function completeSosSteps(app) {
  return app.suspendApp(MAX_MISSION_DURATION_MS);
}
