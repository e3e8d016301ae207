/** Makes every page that formats a number or date throw on its next render. */
function removeLocaleService(app) {
  return app.page.evaluate(() => delete window.previewControls.services.locale);
}

export const SCENARIOS = [
  {
    name: 'error-in-tab',
    fixture: 'vape-day-12',
    async run(app) {
      await removeLocaleService(app);
      await app.pressTab('Log');
    },
  },
  {
    name: 'error-in-stack',
    fixture: 'day-0',
    async run(app) {
      await app.pressTab('Log');
      await removeLocaleService(app);
      await app.pressButton('Log a craving');
    },
  },
  {
    name: 'error-in-sos',
    fixture: 'vape-day-12',
    async run(app) {
      await app.pressButton('SOS');
      await app.page.evaluate(() => delete window.previewControls.services.keepAwake);
      await app.pressButton(/^Not sure/);
    },
  },
];
