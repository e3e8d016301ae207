import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { openInsights } from '../../../test/flows/openInsights';
import { openNewEntry } from '../../../test/flows/openLog';
import { pressButton, pressRadio } from '../../../test/support/userActions';

/** Fires `layout` on the nearest measured ancestor of `text`. */
function setAncestorLayout(text, layout) {
  let element = screen.getByText(text);
  while (element.props.onLayout === undefined) {
    element = element.parent;
  }
  return fireEvent(element, 'layout', { nativeEvent: { layout } });
}

/** Opens a blank form with two required fields, at y = 100 and y = 400. */
async function openPlanEditor() {
  await openInsights();
  await pressButton(/^Make an if-then plan/);
  await setAncestorLayout('If this comes up,', { y: 100 });
  await setAncestorLayout('then I will…', { y: 400 });
}

test('scrolls to the first of two invalid fields', async () => {
  await openPlanEditor();

  await pressButton('Save plan');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 100, animated: true });
});

test('scrolls past a valid field', async () => {
  await openPlanEditor();
  await pressRadio('Coffee');

  await pressButton('Save plan');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 400, animated: true });
});

test('adds the height of the hero to the offset', async () => {
  await openNewEntry('craving');
  await setAncestorLayout('How strong is it?', { height: 170 });
  await setAncestorLayout('Intensity', { y: 10 });

  await pressButton('Save craving');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 180, animated: true });
});
