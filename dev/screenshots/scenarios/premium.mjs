import { openGame } from '../../browser/gameActions.mjs';
import { openPaywall } from '../../browser/premiumActions.mjs';
import { MS_PER_DAY } from '../../timeUnits.mjs';

const fixture = 'day-0';
const EXPIRED_CACHE_AGE_MS = 15 * MS_PER_DAY;

function callBillingControl({ page }, controlName, value) {
  return page.evaluate(
    ([name, argument]) => window.previewControls.services.billing[name](argument),
    [controlName, value],
  );
}

async function startPurchase(app, controlName, value) {
  await callBillingControl(app, controlName, value);
  await openPaywall(app);
  await app.pressButton(/^Subscribe/);
}

async function openLegalPage(app, name) {
  await openPaywall(app);
  await app.pressElement(app.getByRole('link', name));
}

export const SCENARIOS = [
  { name: 'premium-paywall', fixture, run: openPaywall },
  {
    name: 'premium-paywall-android',
    fixture,
    contextOptions: { userAgent: 'Android' },
    run: openPaywall,
  },
  {
    name: 'premium-loading',
    fixture,
    async run(app) {
      await app.page.evaluate(() => {
        window.previewControls.services.billing.getProducts = () => new Promise(() => {});
      });
      await openPaywall(app);
    },
  },
  {
    name: 'premium-unavailable',
    fixture,
    async run(app) {
      await app.setOnline(false);
      await openPaywall(app);
    },
  },
  {
    name: 'premium-pending',
    fixture,
    run: app => startPurchase(app, 'setPurchaseResult', 'pending'),
  },
  {
    name: 'premium-cancelled',
    fixture,
    run: app => startPurchase(app, 'setPurchaseResult', 'cancelled'),
  },
  { name: 'premium-failed', fixture, run: app => startPurchase(app, 'setPromptFailure', 'failed') },
  {
    name: 'premium-save-failed',
    fixture,
    async run(app) {
      await openPaywall(app);
      await app.failWrites();
      await app.pressButton(/^Subscribe/);
    },
  },
  {
    name: 'premium-restore-empty',
    fixture,
    async run(app) {
      await openPaywall(app);
      await app.pressButton('Restore purchases');
    },
  },
  {
    name: 'premium-restore-offline',
    fixture,
    async run(app) {
      await openPaywall(app);
      await app.setOnline(false);
      await app.pressButton('Restore purchases');
    },
  },
  {
    name: 'premium-cache-expired',
    fixture: 'premium-day-0',
    async run(app) {
      await openPaywall(app);
      await app.setOnline(false);
      await app.advanceClock(EXPIRED_CACHE_AGE_MS);
    },
  },
  { name: 'premium-owned', fixture: 'premium-day-0', run: openPaywall },
  {
    name: 'premium-owned-android',
    fixture: 'premium-day-0',
    contextOptions: { userAgent: 'Android' },
    run: openPaywall,
  },
  { name: 'premium-terms', fixture, run: app => openLegalPage(app, 'Terms of use') },
  { name: 'premium-privacy', fixture, run: app => openLegalPage(app, 'Privacy policy') },
  {
    name: 'premium-locked-levels',
    fixture: 'games-played',
    async run(app) {
      await openGame(app, 'Mind Clear');
      await app.pressRadio('16–30');
    },
  },
  {
    name: 'premium-locked-courses',
    fixture: 'games-played',
    run: app => openGame(app, 'Tracing'),
    scrollToText: 'Wormhole',
  },
  {
    name: 'premium-locked-insights',
    fixture: 'insights-forecast',
    async run(app) {
      await app.pressTab('Insights');
      await app.pressRadio('All time');
    },
  },
];
