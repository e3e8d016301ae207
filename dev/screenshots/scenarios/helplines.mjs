async function openHelplines(app) {
  await app.pressButton('SOS');
  await app.pressButton('Talk to a person');
}

async function openFromCrisisDraft(app) {
  await app.pressButton('Beacon');
  await app.pressButton('Send a signal');
  await app.pressButton('Agree and continue');
  await app.enterText('Your signal', 'Day 12 and I feel suicidal.');
  await app.pressButton('Talk to a person');
}

async function failCall(app) {
  await openHelplines(app);
  await app.page.evaluate(() => {
    window.previewControls.services.linking.openURL = () => Promise.reject(new Error('No dialer'));
  });
  await app.pressButton('Call 988');
}

function buildScenario(name, { locale = 'en-US', ...overrides } = {}) {
  return {
    name,
    fixture: 'vape-day-12',
    run: openHelplines,
    contextOptions: { locale },
    ...overrides,
  };
}

export const SCENARIOS = [
  buildScenario('helplines-us'),
  buildScenario('helplines-norway', { fixture: 'snus-day-400', locale: 'nb-NO' }),
  buildScenario('helplines-germany', { locale: 'de-DE', scrollToText: 'TelefonSeelsorge' }),
  buildScenario('helplines-denmark', { locale: 'da-DK', scrollToText: 'Livslinien' }),
  buildScenario('helplines-crisis-sweden', { locale: 'sv-SE', run: openFromCrisisDraft }),
  buildScenario('helplines-call-failed', { run: failCall }),
  buildScenario('helplines-fallback', { locale: 'pt-BR' }),
  buildScenario('helplines-notes', { scrollToText: 'Medication for quitting vaping' }),
  buildScenario('helplines-poisoning', { fixture: 'day-0', scrollToText: 'Call 1-800-222-1222' }),
];
