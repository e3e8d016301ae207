import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../../test/factories/profiles';
import { buildQuitAttempt } from '../../../../test/factories/quitAttempts';
import { getTimestampDaysAgo } from '../../../../test/factories/time';
import { openSettingsRow } from '../../../../test/flows/openSettings';
import { pickDate, pressRadio } from '../../../../test/support/userActions';

describe('after picking a quit date before the end of the last attempt', () => {
  beforeEach(async () => {
    const records = {
      profile: buildProfile({ quitAt: Date.parse('2027-01-15T05:00:00Z') }),
      quitAttempts: [buildQuitAttempt({ endedAt: getTimestampDaysAgo(3) })],
    };
    await openSettingsRow('Quit date', { records });
    await pressRadio('Already quit');
    await pickDate('Quit date', '2027-01-01');
  });

  test('shows no preview', () => {
    expect(screen.queryByText('That makes today')).not.toBeOnTheScreen();
  });

  test('shows the preview again for a valid timing', async () => {
    await pressRadio('Right now');

    expect(screen.getByText('That makes today')).toBeOnTheScreen();
  });
});
