import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../../test/factories/profiles';
import { NOW } from '../../../../test/factories/time';
import { openNewEntry } from '../../../../test/flows/openLog';
import { renderApp } from '../../../../test/support/renderApp';
import {
  enterText,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressTab,
} from '../../../../test/support/userActions';

const NOTE_LABEL = 'Note (optional)';

describe('craving', () => {
  test('is saved in 4 taps from another tab', async () => {
    const app = await renderApp({ records: { profile: buildProfile() } });

    await pressTab('Log');
    await pressButton('Log a craving');
    await pressRadio('Intensity: 7');
    await pressButton('Save craving');

    const { logEntries } = await app.readRecords();
    expect(logEntries).toMatchObject([
      { kind: 'craving', at: NOW, intensity: 7, amount: null, unit: null },
    ]);
  });

  test('stores its triggers and trimmed note', async () => {
    const app = await openNewEntry('craving');

    await pressRadio('Intensity: 0');
    await pressCheckbox('Coffee');
    await enterText(NOTE_LABEL, ' In the car\n');
    await pressButton('Save craving');

    expect(await app.readLogEntries()).toMatchObject([
      { triggerIds: ['coffee'], note: 'In the car' },
    ]);
  });

  test('requires an intensity', async () => {
    await openNewEntry('craving');

    await pressButton('Save craving');

    expect(screen.getByRole('alert')).toHaveTextContent('Pick a number from 0 to 10.');
  });

  test('reports an over-long note', async () => {
    await openNewEntry('craving');
    await pressRadio('Intensity: 7');

    await enterText(NOTE_LABEL, 'a'.repeat(503));
    await pressButton('Save craving');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Keep it to 500 characters. This is 3 over.',
    );
  });

  test('does not truncate an over-long note', async () => {
    await openNewEntry('craving');
    await pressRadio('Intensity: 7');

    await enterText(NOTE_LABEL, 'a'.repeat(503));
    await pressButton('Save craving');

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('a'.repeat(503));
  });
});

describe('win', () => {
  test('requires text', async () => {
    await openNewEntry('win');

    await enterText('Your win', '  ');
    await pressButton('Save win');

    expect(screen.getByRole('alert')).toHaveTextContent('Write a few words, or tap a suggestion.');
  });

  test('stores a suggestion for the nicotine type', async () => {
    const app = await openNewEntry('win', {
      records: { profile: buildProfile({ nicotineType: 'pouch' }) },
    });

    await pressCheckbox('Skipped a pouch');
    await pressButton('Save win');

    expect(await app.readLogEntries()).toMatchObject([{ kind: 'win', note: 'Skipped a pouch' }]);
  });

  test('appends a suggestion to typed text', async () => {
    const app = await openNewEntry('win');
    await enterText('Your win', 'Ran 5 km');

    await pressCheckbox('Slept well');
    await pressButton('Save win');

    expect(await app.readLogEntries()).toMatchObject([{ note: 'Ran 5 km\nSlept well' }]);
  });

  test('removes only the suggestion when it is deselected', async () => {
    await openNewEntry('win');
    await enterText('Your win', 'Slept well\nRan 5 km');

    await pressCheckbox('Slept well');

    expect(screen.getByLabelText('Your win')).toHaveDisplayValue('Ran 5 km');
  });
});

describe('slip', () => {
  test.each([
    {
      nicotineType: 'cigarette',
      label: 'cigarettes',
      text: ' 0,5 ',
      amount: 0.5,
      unit: 'cigarette',
    },
    { nicotineType: 'vape', label: 'puffs', text: '12', amount: 12, unit: 'puff' },
    { nicotineType: 'snus', label: 'portions', text: '2', amount: 2, unit: 'portion' },
  ])(
    'is stored in $label for $nicotineType',
    async ({ nicotineType, label, text, amount, unit }) => {
      const app = await openNewEntry('slip', {
        records: { profile: buildProfile({ nicotineType }) },
      });

      await enterText(`Number of ${label}`, text);
      await pressButton('Save slip');

      expect(await app.readLogEntries()).toMatchObject([{ kind: 'slip', amount, unit }]);
    },
  );

  test.each([
    { text: '', expectedMessage: 'Enter an amount. A rough guess is fine.' },
    { text: '0', expectedMessage: 'Enter at least 1.' },
    { text: '-2', expectedMessage: 'This can’t be negative.' },
    { text: '2.5', expectedMessage: 'Enter a whole number.' },
    { text: '99999', expectedMessage: 'That looks too high. Enter 5000 or less.' },
    { text: '1,250', expectedMessage: /Leave out the separator/ },
  ])('rejects "$text" puffs at the field', async ({ text, expectedMessage }) => {
    await openNewEntry('slip', { records: { profile: buildProfile({ nicotineType: 'vape' }) } });

    await enterText('Number of puffs', text);
    await pressButton('Save slip');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('stores the puffs of a whole device from its preset', async () => {
    const app = await openNewEntry('slip', {
      records: { profile: buildProfile({ nicotineType: 'vape' }) },
    });

    await pressRadio('A whole device');
    await pressButton('Save slip');

    expect(await app.readLogEntries()).toMatchObject([{ amount: 600, unit: 'puff' }]);
  });

  test.each([
    { button: 'Increase amount', text: '4', expectedText: '5' },
    { button: 'Increase amount', text: '', expectedText: '1' },
    { button: 'Decrease amount', text: '4', expectedText: '3' },
    { button: 'Decrease amount', text: '900', expectedText: '200' },
  ])('"$button" changes "$text" to $expectedText', async ({ button, text, expectedText }) => {
    await openNewEntry('slip');
    await enterText('Number of cigarettes', text);

    await pressButton(button);

    expect(screen.getByLabelText('Number of cigarettes')).toHaveDisplayValue(expectedText);
  });

  test('says that nicotine replacement and medication are not slips', async () => {
    await openNewEntry('slip');

    expect(
      screen.getByText(/^Nicotine replacement.*prescribed medication aren’t slips/),
    ).toBeOnTheScreen();
  });

  test('opens Slip Review after saving', async () => {
    await openNewEntry('slip');

    await pressCheckbox('Alcohol');
    await pressButton('Save slip');

    expect(screen.getByRole('heading', { name: 'Course correction' })).toBeOnTheScreen();
  });

  test('returns from Slip Review to the list, not to the form', async () => {
    await openNewEntry('slip');
    await pressButton('Save slip');

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Today: 1 slip' })).toBeOnTheScreen();
  });
});
