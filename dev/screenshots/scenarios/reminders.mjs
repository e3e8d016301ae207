async function openReminders(app, permissionStatus) {
  await app.pressButton('Settings');
  await app.pressButton(/^Reminders/);
  await app.setNotificationPermission(permissionStatus);
}

function failGatewayMethod(app, methodName) {
  return app.page.evaluate(
    name => window.previewControls.services.pushGateway.failCalls([name]),
    methodName,
  );
}

async function addSuggestedTime(app) {
  await app.pressButton('Add a time');
  await app.pressButton('Set time');
}

export const SCENARIOS = [
  { name: 'reminders-granted', run: app => openReminders(app, 'granted') },
  { name: 'reminders-taper', fixture: 'taper-halfway', run: app => openReminders(app, 'granted') },
  { name: 'reminders-undetermined', run: app => openReminders(app, 'undetermined') },
  { name: 'reminders-denied', run: app => openReminders(app, 'denied') },
  { name: 'reminders-banner', run: app => app.setNotificationPermission('denied') },
  {
    name: 'reminders-maximum',
    async run(app) {
      await openReminders(app, 'granted');
      await addSuggestedTime(app);
      await addSuggestedTime(app);
      await addSuggestedTime(app);
    },
  },
  {
    name: 'reminders-empty',
    async run(app) {
      await openReminders(app, 'granted');
      await app.pressElement(app.getByRole('switch', 'Milestones'));
      await app.pressButton(/^Delete /);
    },
  },
  {
    name: 'reminders-request-failed',
    async run(app) {
      await failGatewayMethod(app, 'requestPermission');
      await openReminders(app, 'undetermined');
      await app.pressButton('Turn on notifications');
    },
  },
  {
    name: 'reminders-scheduling-failed',
    async run(app) {
      await failGatewayMethod(app, 'schedule');
      await openReminders(app, 'granted');
      await app.waitForText('Couldn’t schedule notifications');
    },
  },
].map(scenario => ({ fixture: 'vape-day-12', ...scenario }));
