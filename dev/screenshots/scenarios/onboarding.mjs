import { MS_PER_DAY } from '../../timeUnits.mjs';

const SMALL_VIEWPORT = { width: 320, height: 568 };

const PRODUCTS = {
  cigarette: {
    name: /^Cigarettes/,
    amount: ['Cigarettes a day', '15'],
    price: ['Price per pack', '11.50'],
  },
  vape: { name: /^Vapes/, amount: ['Devices a week', '2'], price: ['Price per device', '18'] },
  snus: { name: /^Snus/, amount: ['Portions a day', '12'] },
  pouch: { name: /^Nicotine pouches/, amount: ['Pouches a day', '15'] },
};

async function openTypeStep(app, product) {
  await app.pressButton('Get started');
  await app.pressRadio(product.name);
}

async function openAmountStep(app, product) {
  await openTypeStep(app, product);
  await app.pressButton('Continue');
  await app.enterText(...product.amount);
}

async function openVapeUnit(app, unitName, preset) {
  await openAmountStep(app, PRODUCTS.vape);
  await app.pressRadio(unitName);
  await app.pressRadio(preset);
}

async function openPriceStep(app, product) {
  await openAmountStep(app, product);
  await app.pressButton('Continue');
  await app.enterText(...product.price);
}

async function openMethodStep(app, product) {
  await openPriceStep(app, product);
  await app.pressButton('Continue');
}

async function openQuitDateStep(app) {
  await openMethodStep(app, PRODUCTS.cigarette);
  await app.pressButton('Continue');
}

const ACTIONS_BY_NAME = {
  welcome: app => app.waitForText('Landfall'),
  '1-type': app => openTypeStep(app, PRODUCTS.vape),
  async '1-type-missing'(app) {
    await app.pressButton('Get started');
    await app.pressButton('Continue');
  },
  '2-amount-empty': app =>
    openAmountStep(app, { ...PRODUCTS.cigarette, amount: ['Cigarettes a day', ''] }),
  '2-amount-vape': app => openAmountStep(app, PRODUCTS.vape),
  '2-amount-liquid': app => openVapeUnit(app, 'Liquid', '20'),
  '2-amount-puffs': app => openVapeUnit(app, 'Puffs', '200'),
  '2-amount-snus': app => openAmountStep(app, PRODUCTS.snus),
  '2-amount-pouch': app => openAmountStep(app, PRODUCTS.pouch),
  '3-price': app => openPriceStep(app, PRODUCTS.cigarette),
  async '3-price-vape-pack'(app) {
    await openPriceStep(app, PRODUCTS.vape);
    await app.pressRadio('Per pack');
  },
  async '3-price-vape-bottle'(app) {
    await openVapeUnit(app, 'Liquid', '20');
    await app.pressButton('Continue');
    await app.enterText('Price per bottle', '7.50');
  },
  async '3-price-rupiah'(app) {
    await openPriceStep(app, { ...PRODUCTS.cigarette, price: ['Price per pack', '42000'] });
    await app.pickOption('Currency', /IDR/);
    await app.getByText('What does it cost?').scrollIntoViewIfNeeded();
  },
  async '3-price-size-missing'(app) {
    await app.page.setViewportSize(SMALL_VIEWPORT);
    await openPriceStep(app, PRODUCTS.cigarette);
    await app.enterText('Cigarettes per pack', '');
    await app.pressButton('Continue');
  },
  async '3-price-ambiguous'(app) {
    await app.page.setViewportSize(SMALL_VIEWPORT);
    await openPriceStep(app, { ...PRODUCTS.cigarette, price: ['Price per pack', '1,250'] });
    await app.pressButton('Continue');
  },
  '4-method-cigarette': app => openMethodStep(app, PRODUCTS.cigarette),
  '4-method-vape': app => openMethodStep(app, PRODUCTS.vape),
  '5-date-now': openQuitDateStep,
  async '5-date-past'(app) {
    await openQuitDateStep(app);
    await app.pressRadio('Already quit');
    await app.pickDate('Quit date', '2026-11-28');
  },
  async '5-date-distant'(app) {
    await openQuitDateStep(app);
    await app.pressRadio('Already quit');
    await app.pickDate('Quit date', '2025-11-28');
    await app.pressButton('Finish setup');
  },
  async '5-date-future'(app) {
    await openQuitDateStep(app);
    await app.pressRadio('Pick a day');
    await app.pickDate('Quit date', '2027-01-13');
  },
  async '5-date-error'(app) {
    await openQuitDateStep(app);
    await app.pressRadio('Pick a day');
    await app.advanceClock(MS_PER_DAY);
    await app.pressButton('Finish setup');
  },
  async '5-time-error'(app) {
    await openQuitDateStep(app);
    await app.pressRadio('Already quit');
    await app.pickDate('Quit date', '2027-01-08');
    await app.pressButton(/^Time, /);
    await app.enterText('HH:mm', '21:30');
    await app.pressButton('Set time');
  },
  async '5-taper'(app) {
    await openMethodStep(app, PRODUCTS.vape);
    await app.pressRadio(/^Taper/);
    await app.pressButton('Continue');
  },
};

export const SCENARIOS = Object.entries(ACTIONS_BY_NAME).map(([name, run]) => ({
  name: `onboarding-${name}`,
  fixture: 'new-install',
  run,
}));
