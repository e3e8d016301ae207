import { MS_PER_DAY, MS_PER_HOUR } from '../../timeUnits.mjs';

const SIGNALS_URL = '**/beacon/signals';
const DRAFT = 'Walked past the shop twice today and kept walking.';
const END_OF_FEED_TEXT = 'That’s every signal for now.';

const openBeacon = app => app.pressButton('Beacon');

const pressFirstButton = (app, name) =>
  app.pressElement(app.page.getByRole('button', { name }).first());

async function openFeed(app) {
  await openBeacon(app);
  await app.waitForText('Everyone is anonymous');
}

async function openOptions(app) {
  await openFeed(app);
  await pressFirstButton(app, 'Signal options');
}

async function openRules(app) {
  await openFeed(app);
  await app.pressButton('Send a signal');
}

async function openComposer(app) {
  await openRules(app);
  await app.pressButton('Agree and continue');
}

async function writeDraft(app, text) {
  await openComposer(app);
  await app.enterText('Your signal', text);
}

// All scenarios share one server, so `response` replaces it for the post.
async function sendSignal(app, response) {
  await writeDraft(app, DRAFT);
  await app.page.route(SIGNALS_URL, route => route.fulfill(response));
  await app.pressButton('Send signal');
}

function buildSignal(overrides) {
  return {
    id: 'own-signal',
    day: 12,
    nicotineType: 'vape',
    text: DRAFT,
    supportCount: 0,
    createdAt: Date.now(),
    isAuthor: false,
    hasViewerSupported: false,
    ...overrides,
  };
}

async function sendAcceptedSignal(app) {
  await sendSignal(app, { status: 201, json: buildSignal({ isAuthor: true }) });
  await app.waitForText('Signal sent.');
}

async function openOwnOptions(app) {
  await sendAcceptedSignal(app);
  await pressFirstButton(app, 'Signal options');
}

const buildErrorResponse = (status, code) => ({ status, json: { code, message: code } });

/** The first page has the longest and the shortest signal, and the second page fails. */
async function openFeedWithExtremes(app) {
  const signals = [
    buildSignal({ id: '2', day: 3652, text: 'W'.repeat(140), supportCount: 12_345 }),
    buildSignal({ id: '1', day: -180, text: 'Hi', createdAt: Date.now() - 41 * MS_PER_DAY }),
  ];
  await app.page.route(SIGNALS_URL, route => route.fulfill({ json: { signals, nextCursor: '1' } }));
  await app.page.route(/cursor=1$/, route => route.fulfill({ status: 503 }));
  await openFeed(app);
}

const UNLOCKED_SCENARIOS = [
  { name: 'beacon-feed', run: openFeed },
  { name: 'beacon-options', run: openOptions },
  { name: 'beacon-rules', run: openRules },
  { name: 'beacon-composer', run: openComposer },
  { name: 'beacon-composer-crisis', run: app => writeDraft(app, 'Day 12 and I feel suicidal.') },
  { name: 'beacon-composer-too-long', run: app => writeDraft(app, `${DRAFT} `.repeat(3)) },
  { name: 'beacon-feed-extremes', run: openFeedWithExtremes },
  {
    name: 'beacon-older-failed',
    scrollToText: 'Load older signals',
    run: openFeedWithExtremes,
  },
  {
    name: 'beacon-last-page',
    scrollToText: END_OF_FEED_TEXT,
    async run(app) {
      await openFeed(app);
      await app.page.getByRole('listitem').first().hover();
      while (!(await app.getByText(END_OF_FEED_TEXT).isVisible())) {
        await app.page.mouse.wheel(0, 600);
      }
    },
  },
  {
    name: 'beacon-flag',
    async run(app) {
      await openOptions(app);
      await app.pressButton(/^Flag signal/);
    },
  },
  {
    name: 'beacon-block',
    async run(app) {
      await openOptions(app);
      await app.pressButton(/^Block author/);
    },
  },
  {
    name: 'beacon-rules-info',
    async run(app) {
      await openFeed(app);
      await app.pressButton('Community rules');
    },
  },
  {
    name: 'beacon-loading',
    async run(app) {
      await app.page.route(SIGNALS_URL, () => {});
      await openBeacon(app);
    },
  },
  {
    name: 'beacon-empty',
    async run(app) {
      const json = { signals: [], nextCursor: null };
      await app.page.route(SIGNALS_URL, route => route.fulfill({ json }));
      await openBeacon(app);
    },
  },
  {
    name: 'beacon-unreachable',
    async run(app) {
      await app.setOnline(false);
      await openBeacon(app);
    },
  },
  {
    name: 'beacon-offline',
    async run(app) {
      await openFeed(app);
      await app.pressButton('Back');
      await app.setOnline(false);
      await openBeacon(app);
    },
  },
  {
    name: 'beacon-sent',
    async run(app) {
      await sendAcceptedSignal(app);
      await pressFirstButton(app, /^Send support/);
    },
  },
  { name: 'beacon-options-own', run: openOwnOptions },
  {
    name: 'beacon-delete',
    async run(app) {
      await openOwnOptions(app);
      await app.pressButton(/^Delete signal/);
    },
  },
  {
    name: 'beacon-signal-not-found',
    async run(app) {
      const response = buildErrorResponse(404, 'signal_not_found');
      await app.page.route('**/support', route => route.fulfill(response));
      await openFeed(app);
      await pressFirstButton(app, /^Send support/);
    },
  },
  {
    name: 'beacon-send-offline',
    async run(app) {
      await writeDraft(app, DRAFT);
      await app.setOnline(false);
      await app.pressButton('Send signal');
    },
  },
  { name: 'beacon-banned', run: app => sendSignal(app, buildErrorResponse(403, 'device_banned')) },
  {
    name: 'beacon-refused',
    async run(app) {
      await writeDraft(app, 'This helped me: example.com');
      await app.pressButton('Send signal');
      await app.waitForText(/^Remove the link/);
    },
  },
  {
    name: 'beacon-rate-limited',
    run: app => sendSignal(app, { status: 429, headers: { 'Retry-After': '1500' } }),
  },
];

export const SCENARIOS = [
  { name: 'beacon-button-locked', fixture: 'day-0' },
  {
    name: 'beacon-locked',
    fixture: 'day-0',
    async run(app) {
      await app.advanceClock(29 * MS_PER_HOUR);
      await app.pressButton('Beacon, locked');
    },
  },
  ...UNLOCKED_SCENARIOS.map(scenario => ({ fixture: 'vape-day-12', ...scenario })),
];
