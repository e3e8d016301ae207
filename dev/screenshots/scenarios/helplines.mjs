async function openHelplines(app) {
  await app.pressButton('SOS');
  await app.pressButton('Talk to a person');
}

function buildScenario(name, { fixture = 'vape-day-12', locale = 'en-US', scrollToText } = {}) {
  return { name, fixture, run: openHelplines, contextOptions: { locale }, scrollToText };
}

export const SCENARIOS = [
  buildScenario('helplines-us'),
  buildScenario('helplines-norway', { fixture: 'snus-day-400', locale: 'nb-NO' }),
  buildScenario('helplines-germany', { locale: 'de-DE', scrollToText: 'TelefonSeelsorge' }),
  buildScenario('helplines-fallback', { locale: 'pt-BR' }),
  buildScenario('helplines-notes', { scrollToText: 'Medication for quitting vaping' }),
  buildScenario('helplines-poisoning', { fixture: 'day-0', scrollToText: 'Call 1-800-222-1222' }),
];
