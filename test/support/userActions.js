import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { DOUBLE_TAP_RADIUS } from '../../src/shared/theme/doubleTap.mjs';

// Each action finds its control as a screen reader would. `name` is a string or a RegExp.

let lastPageX = 0;

/** Returns a press event far enough from the previous one not to form a double tap with it. */
function createPressEvent() {
  lastPageX += DOUBLE_TAP_RADIUS;
  return { nativeEvent: { pageX: lastPageX, pageY: 0 } };
}

export function pressElement(element, event = createPressEvent()) {
  return fireEvent.press(element, event);
}

function pressByRole(role, name, event) {
  return pressElement(screen.getByRole(role, { name }), event);
}

/** Taps one position twice: the button `firstName`, then the button `secondName` that replaced it. */
export async function doubleTapButtons(firstName, secondName) {
  const event = createPressEvent();
  await pressByRole('button', firstName, event);
  await pressByRole('button', secondName, event);
}

/** Unlike pressButton, resolves while the promise of the button's handler is still pending. */
export function pressButtonWithoutWaiting(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

export const pressButton = name => pressByRole('button', name);
export const pressCheckbox = name => pressByRole('checkbox', name);
export const pressLink = name => pressByRole('link', name);
export const pressRadio = name => pressByRole('radio', name);
// Jest renders for iOS, where a tab has the button role.
export const pressTab = name => pressByRole('button', name);

export function enterText(label, text) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Throws if the switch already has `value`. */
export function setSwitch(name, value) {
  return pressElement(screen.getByRole('switch', { name, checked: !value }));
}

function openPicker(label) {
  return pressButton(new RegExp(`^${label}, `));
}

export async function pickDate(label, date) {
  await openPicker(label);
  await enterText('YYYY-MM-DD', date);
  await pressButton('Set date');
}

export async function pickTime(label, time) {
  await openPicker(label);
  await enterText('HH:mm', time);
  await pressButton('Set time');
}

export async function pickOption(label, optionName) {
  await openPicker(label);
  await pressRadio(optionName);
  await pressButton('Done');
}
