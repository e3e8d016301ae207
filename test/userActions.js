import { fireEvent, screen } from '@testing-library/react-native';

// Each action finds its control as a screen reader would. `name` is a string or a RegExp.

function pressByRole(role, name) {
  return fireEvent.press(screen.getByRole(role, { name }));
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

export function setSwitch(name, value) {
  return fireEvent(screen.getByRole('switch', { name }), 'valueChange', value);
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
}
