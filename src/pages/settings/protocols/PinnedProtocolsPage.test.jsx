import { buildProfile } from '../../../../test/factories/profiles';
import { openSettingsRow } from '../../../../test/flows/openSettings';
import { pressButton } from '../../../../test/support/userActions';

test.each([
  ['Pin On the road', ['morning', 'weekend', 'buy-urge', 'driving']],
  ['Unpin Weekend mode', ['morning', 'buy-urge']],
  ['Move Weekend mode up', ['weekend', 'morning', 'buy-urge']],
  ['Move Buy-urge up', ['morning', 'buy-urge', 'weekend']],
])('"%s" stores the order %j', async (buttonName, expectedIds) => {
  const profile = buildProfile({ pinnedProtocolIds: ['morning', 'weekend', 'buy-urge'] });
  const app = await openSettingsRow('Pinned protocols', { records: { profile } });

  await pressButton(buttonName);

  expect((await app.readRecords()).profile.pinnedProtocolIds).toEqual(expectedIds);
});
