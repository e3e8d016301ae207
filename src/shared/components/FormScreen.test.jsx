import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { openInsights } from '../../../test/flows/openInsights';
import { pressButton, pressRadio } from '../../../test/support/userActions';

function setSectionOffset(title, y) {
  const formSection = screen.getByText(title).parent.parent;
  return fireEvent(formSection, 'layout', { nativeEvent: { layout: { y } } });
}

/** Opens a blank form with two required fields, at y = 100 and y = 400. */
async function openPlanEditor() {
  await openInsights();
  await pressButton(/^Make an if-then plan/);
  await setSectionOffset('The trigger', 100);
  await setSectionOffset('What you’ll do', 400);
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
