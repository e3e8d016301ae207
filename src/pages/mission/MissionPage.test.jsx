import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildMissionCompletion, buildMissionReflection } from '../../../test/factories/missions';
import { buildProfile } from '../../../test/factories/profiles';
import { buildQuitAttempt } from '../../../test/factories/quitAttempts';
import { getTimestampDaysAgo, NOW } from '../../../test/factories/time';
import { queryButton } from '../../../test/support/queries';
import { renderAppOnDay, SMALL_WINDOW } from '../../../test/support/renderApp';
import { enterText, pressButton, pressLink } from '../../../test/support/userActions';
import { listAllMissions } from '../../shared/content/missions';
import { getMission } from '../../shared/domain/missions/missions';
import { FEATURE_LINKS } from './missionFeatures';

const FIELD_LABEL = 'Your reflection (optional)';
const MISSIONS = listAllMissions('cigarette');
const COMPLETED_RECORDS = {
  missionCompletions: [buildMissionCompletion({ day: 0 })],
  missionReflections: [buildMissionReflection({ day: 0, text: 'Ready.' })],
};

async function openMission({ day = 0, window, ...records } = {}) {
  const app = await renderAppOnDay(day, { records, window });
  await pressButton(/^(Today’s mission|Mission complete)/);
  return app;
}

function openMissionWithFeature(feature) {
  return openMission({ day: MISSIONS.find(mission => mission.feature === feature).day });
}

function sortByDisplayOrder(texts) {
  const displayedTexts = screen.getAllByText(/./).map(element => element.props.children);
  return displayedTexts.filter(text => texts.includes(text));
}

test('offers a preparation mission five days before the quit date', async () => {
  await openMission({ day: -5 });

  expect(screen.getByText(/^Day −5 · /)).toBeOnTheScreen();
});

test('shows the title of chapter 1 above the mission of Day 0', async () => {
  await openMission({ day: 0 });

  expect(screen.getByRole('heading', { name: /^Prologue.*Landfall$/ })).toBeOnTheScreen();
});

test('shows the story apart from the advice', async () => {
  const { story, body } = getMission(15, 'cigarette');

  await openMission({ day: 15 });

  expect(screen.getByLabelText(`Story: ${story}`)).toBeOnTheScreen();
  expect(screen.getByText(body)).toBeOnTheScreen();
});

test('puts the action between the story and the advice', async () => {
  const { action, body, story } = getMission(15, 'cigarette');

  await openMission({ day: 15 });

  expect(sortByDisplayOrder([story, body, action])).toEqual([story, action, body]);
});

test('puts the action before the advice and the story in a short window', async () => {
  const { action, body, story } = getMission(15, 'cigarette');

  await openMission({ day: 15, window: SMALL_WINDOW });

  expect(sortByDisplayOrder([story, body, action])).toEqual([action, body, story]);
});

test('opens the source of a health claim', async () => {
  const app = await openMission({ day: 3 });

  await pressLink('Source: Nicotine withdrawal review, PubMed');

  expect(app.services.linking.openedUrls).toEqual(['https://pubmed.ncbi.nlm.nih.gov/25638335/']);
});

test('shows no source for a mission without a health claim', async () => {
  await openMission({ day: 0 });

  expect(screen.queryByRole('link', { name: /^Source/ })).not.toBeOnTheScreen();
});

test('stores a completion with its trimmed reflection', async () => {
  const app = await openMission();

  await enterText(FIELD_LABEL, ' Nervous, but ready.\n');
  await pressButton('Complete mission');

  expect(await app.readRecords()).toMatchObject({
    missionCompletions: [{ day: 0, attemptIndex: 0 }],
    missionReflections: [{ day: 0, text: 'Nervous, but ready.' }],
  });
});

test('shows on the home page when the next mission opens after a completion', async () => {
  await openMission({ day: 3.25 });

  await pressButton('Complete mission');
  await pressButton('Done');

  expect(screen.getByText('Next one in 18 h')).toBeOnTheScreen();
});

test('keeps the reflection when a completion is undone', async () => {
  const app = await openMission(COMPLETED_RECORDS);

  await pressButton('Undo completion');

  expect(await app.readRecords()).toMatchObject({
    missionCompletions: [],
    missionReflections: [{ text: 'Ready.' }],
  });
});

test('edits the reflection of a completed mission', async () => {
  const app = await openMission(COMPLETED_RECORDS);

  await enterText(FIELD_LABEL, 'More than ready.');
  await pressButton('Save reflection');

  expect((await app.readRecords()).missionReflections).toMatchObject([
    { text: 'More than ready.' },
  ]);
});

test('does not announce the completion again when a reflection is saved after it', async () => {
  await openMission();
  await pressButton('Complete mission');

  await enterText(FIELD_LABEL, 'Ready.');
  await pressButton('Save reflection');

  const { calls } = AccessibilityInfo.announceForAccessibilityWithOptions.mock;
  expect(calls.filter(([message]) => message === 'Mission complete')).toHaveLength(1);
});

test('saves a reflection without completing the mission', async () => {
  const app = await openMission();

  await enterText(FIELD_LABEL, 'So far');
  await pressButton('Save and finish later');

  expect(await app.readRecords()).toMatchObject({
    missionCompletions: [],
    missionReflections: [{ text: 'So far' }],
  });
});

test('rejects a reflection over the length limit at the field', async () => {
  await openMission();

  await enterText(FIELD_LABEL, 'a'.repeat(1001));
  await pressButton('Complete mission');

  expect(screen.getByText('Keep it to 1000 characters. This is 1 over.')).toBeOnTheScreen();
});

test('asks before discarding a reflection that failed to save', async () => {
  const app = await openMission();
  app.services.storage.failCalls(['setMany']);
  await enterText(FIELD_LABEL, 'Ready.');
  await pressButton('Complete mission');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
});

test('restarts completions in a new attempt', async () => {
  await openMission({ ...COMPLETED_RECORDS, quitAttempts: [buildQuitAttempt()] });

  expect(screen.getByRole('button', { name: 'Complete mission' })).toBeOnTheScreen();
});

test('keeps showing the reflection of an earlier attempt after a new completion', async () => {
  await openMission({ ...COMPLETED_RECORDS, quitAttempts: [buildQuitAttempt()] });

  await pressButton('Complete mission');

  expect(screen.getByText('Ready.')).toBeOnTheScreen();
});

test('shows a saved reflection on a mission without a prompt', async () => {
  const { day } = MISSIONS.find(mission => mission.reflectionPrompt === undefined);

  await openMission({ day, missionReflections: [buildMissionReflection({ day, text: 'Kept.' })] });

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Kept.');
});

test('opens a feature that is a page', async () => {
  await openMissionWithFeature('savingsGoal');

  await pressButton('Open savings goal');

  expect(screen.getByRole('heading', { name: 'Savings goal' })).toBeOnTheScreen();
});

test('opens a feature that is a section of a tab', async () => {
  await openMissionWithFeature('milestones');

  await pressButton('See your milestones');

  expect(screen.getByRole('radio', { name: 'Milestones' })).toBeChecked();
});

test('names the opening date instead of linking to a locked Beacon', async () => {
  const profile = buildProfile({ quitAt: getTimestampDaysAgo(200), createdAt: NOW });

  await openMission({ profile });

  expect(screen.getByText(/^Beacon opens Jan 10\./)).toBeOnTheScreen();
  expect(queryButton('Open Beacon')).not.toBeOnTheScreen();
});

test('links to an unlocked Beacon', async () => {
  const createdAt = getTimestampDaysAgo(2);

  await openMission({ profile: buildProfile({ quitAt: getTimestampDaysAgo(200), createdAt }) });

  expect(queryButton('Open Beacon')).toBeOnTheScreen();
});

test('has a link for exactly the features that missions name', () => {
  const features = MISSIONS.flatMap(mission => mission.feature ?? []);

  expect(new Set(features)).toEqual(new Set(Object.keys(FEATURE_LINKS)));
});
