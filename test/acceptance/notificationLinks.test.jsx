import { act, screen } from '@testing-library/react-native';

import { buildTaperRecords } from '../factories/taper';
import { createFakePushGateway } from '../fakes/createFakePushGateway';
import { openNewEntry, openWinWithText } from '../flows/openLog';
import { queryHeading } from '../support/queries';
import { renderApp, renderAppOnDay } from '../support/renderApp';
import { pressButton, pressTab } from '../support/userActions';

const tapNotification = (app, url) =>
  act(async () => app.services.pushGateway.tapNotification(url));

function renderAppFromNotification(url, records) {
  const pushGateway = createFakePushGateway();
  pushGateway.setInitialUrl(url);
  return renderAppOnDay(10, { pushGateway, records });
}

test('opens the milestones on a cold start', async () => {
  await renderAppFromNotification('landfall://milestones');

  expect(screen.getByRole('radio', { name: 'Milestones' })).toBeChecked();
});

test('opens the milestones again after the user has left them', async () => {
  const app = await renderAppFromNotification('landfall://milestones');
  await pressTab('Log');

  await tapNotification(app, 'landfall://milestones');

  expect(screen.getByRole('radio', { name: 'Milestones' })).toBeChecked();
});

test('opens the if-then plans', async () => {
  const app = await renderAppOnDay(10);

  await tapNotification(app, 'landfall://plans');

  expect(queryHeading('If-then plans')).toBeOnTheScreen();
});

test('returns to the Home page from a page above another tab', async () => {
  const app = await openNewEntry('win');

  await tapNotification(app, 'landfall://home');

  expect(screen.getByText('Days off nicotine')).toBeOnTheScreen();
});

test('asks before leaving a half-filled form', async () => {
  const app = await openWinWithText();

  await tapNotification(app, 'landfall://home');

  expect(queryHeading('Leave without saving?')).toBeOnTheScreen();
});

test('does not dismiss the Day 0 page', async () => {
  await renderAppFromNotification('landfall://home', buildTaperRecords({ elapsedDays: 20 }));

  expect(screen.getByRole('button', { name: 'I need more time' })).toBeOnTheScreen();
});

test('does not dismiss the Day 0 page beneath another page', async () => {
  const app = await renderApp({ records: buildTaperRecords({ elapsedDays: 20 }) });
  await pressButton('I need more time');

  await tapNotification(app, 'landfall://home');

  expect((await app.readRecords()).dayZeroPrompt.isDismissed).toBe(false);
});

test('stays on the welcome page before onboarding', async () => {
  const app = await renderApp();

  await tapNotification(app, 'landfall://plans');

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});
