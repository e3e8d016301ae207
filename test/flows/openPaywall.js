import { addBadgeUnlocks } from '../factories/badges';
import { buildProfile } from '../factories/profiles';
import { openSettingsRow } from './openSettings';

/** Opens the paywall from Settings. Takes the options of renderApp. */
export function openPaywall({ records, ...options } = {}) {
  return openSettingsRow('Premium', {
    records: addBadgeUnlocks({ profile: buildProfile(), ...records }),
    ...options,
  });
}
