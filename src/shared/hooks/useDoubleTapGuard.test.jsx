import { createFakeClock } from '../../../test/fakes/createFakeClock';
import { openNewEntry } from '../../../test/flows/openLog';
import { queryHeading } from '../../../test/support/queries';
import { doubleTapButtons, pressRadio } from '../../../test/support/userActions';
import { createPressFilter } from './useDoubleTapGuard';

test('ignores the second tap of a double tap after the page has changed', async () => {
  await openNewEntry('craving');
  await pressRadio('Intensity: 5');

  await doubleTapButtons('Save craving', 'SOS');

  expect(queryHeading('Log')).toBeOnTheScreen();
});

test.each([
  { controlId: 'other', delayMs: 349, pageX: 23, expected: false },
  { controlId: 'other', delayMs: 350, pageX: 0, expected: true },
  { controlId: 'other', delayMs: 0, pageX: 24, expected: true },
  { controlId: 'same', delayMs: 0, pageX: 0, expected: true },
])(
  'acceptPress is $expected for the $controlId control after $delayMs ms and $pageX points',
  ({ controlId, delayMs, pageX, expected }) => {
    const acceptPress = createPressFilter(createFakeClock(0));
    acceptPress('same', { pageX: 0, pageY: 0 });

    jest.advanceTimersByTime(delayMs);

    expect(acceptPress(controlId, { pageX, pageY: 0 })).toBe(expected);
  },
);
