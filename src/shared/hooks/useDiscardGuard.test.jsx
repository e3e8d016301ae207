import { screen } from '@testing-library/react-native';

import { openNewEntry } from '../../../test/flows/openLog';
import { openTaperPage } from '../../../test/flows/openTaper';
import { queryButton } from '../../../test/support/queries';
import { advanceTimers } from '../../../test/support/timers';
import {
  pressButton,
  pressButtonWithoutWaiting,
  pressRadio,
} from '../../../test/support/userActions';

const WRITE_LATENCY_MS = 1000;

async function openSosDuringSave(app, saveLabel) {
  app.services.storage.setWriteLatency(WRITE_LATENCY_MS);
  await pressButtonWithoutWaiting(saveLabel);
  await app.openLink('landfall://sos');
  await advanceTimers(3 * WRITE_LATENCY_MS);
}

async function openCravingForm() {
  const app = await openNewEntry('craving');
  await pressRadio('Intensity: 5');
  return app;
}

async function openTaperForm() {
  const app = await openTaperPage();
  await pressButton('Edit plan');
  await pressRadio('Hold this step');
  return app;
}

describe.each([
  { saveLabel: 'Save craving', openForm: openCravingForm },
  { saveLabel: 'Save slip', openForm: () => openNewEntry('slip') },
  { saveLabel: 'Save plan', openForm: openTaperForm },
])('when SOS opens during the write of "$saveLabel"', ({ saveLabel, openForm }) => {
  test('the mission stays open', async () => {
    const app = await openForm();

    await openSosDuringSave(app, saveLabel);

    expect(queryButton('Skip this step')).toBeOnTheScreen();
  });

  test('the form beneath the mission closes', async () => {
    const app = await openForm();

    await openSosDuringSave(app, saveLabel);

    expect(screen.queryByText(saveLabel, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});
