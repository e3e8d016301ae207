import { readdirSync } from 'node:fs';

import { createPushGateway } from '../../src/services/reminders/createPushGateway';
import { NOW } from '../factories/time';
import { createFakeNotificationModule } from '../fakes/createFakeNotificationModule';

test('the small icon of a scheduled notification is an Android drawable', async () => {
  const notificationModule = createFakeNotificationModule();

  await createPushGateway({ notificationModule }).schedule([{ id: 'reminder', at: NOW }]);

  const [{ notification }] = await notificationModule.getTriggerNotifications();
  const fileNames = readdirSync('android/app/src/main/res/drawable');
  expect(fileNames).toContain(`${notification.android.smallIcon}.xml`);
});
