const ANDROID_OPTIONS = { fixture: 'vape-day-12', contextOptions: { userAgent: 'Android' } };

async function openWidgets(app) {
  await app.pressButton('Settings');
  await app.pressButton('Widgets');
}

async function openSosLink(app) {
  await app.page.evaluate(() =>
    window.previewControls.services.linking.receiveUrl('landfall://sos?source=widget'),
  );
  await app.waitForText('Pick another');
}

async function openInstructions(app) {
  await openWidgets(app);
  await app.pressButton('How to add a widget');
}

export const SCENARIOS = [
  { name: 'widgets-day-12', fixture: 'vape-day-12', run: openWidgets },
  { name: 'widgets-taper', fixture: 'taper-halfway', run: openWidgets },
  { name: 'widgets-quit-time-today', fixture: 'quit-time-today', run: openWidgets },
  { name: 'widgets-all-milestones', fixture: 'eleven-years', run: openWidgets },
  { name: 'widgets-instructions', fixture: 'vape-day-12', run: openInstructions },
  { name: 'widgets-android', ...ANDROID_OPTIONS, run: openWidgets },
  { name: 'widgets-android-instructions', ...ANDROID_OPTIONS, run: openInstructions },
  {
    name: 'widgets-sos-link-over-sheet',
    fixture: 'vape-day-12',
    async run(app) {
      await openInstructions(app);
      await openSosLink(app);
    },
  },
];
