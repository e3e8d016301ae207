import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/shared/theme/doubleTap.mjs';
import { MS_PER_MINUTE } from '../timeUnits.mjs';

// `pauseAt` rejects a time that has passed by the time the command arrives.
const PAUSE_OFFSET_MS = MS_PER_MINUTE;

/** Wraps a Playwright `page` in the actions of test/support/userActions.js. `name` is a string or RegExp. */
export function createAppDriver(page) {
  const pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error.stack));

  const getByRole = (role, name) => page.getByRole(role, { name, exact: true }).last();
  const getByText = text => page.getByText(text, { exact: true }).filter({ visible: true }).last();
  const pressByRole = (role, name) => pressElement(getByRole(role, name));
  const pressButton = name => pressByRole('button', name);
  const pressRadio = name => pressByRole('radio', name);
  const enterText = (label, text) => getByRole('textbox', label).fill(text);
  const openPicker = label => pressButton(new RegExp(`^${label}, `));
  const waitForLaunch = () => page.getByRole('button').first().waitFor();

  /** Resolves once the next press can no longer form a double tap with this one. */
  async function pressElement(locator) {
    await locator.click();
    await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
  }

  function callControl(controlName, argument) {
    return page.evaluate(
      ([name, value]) => window.previewControls[name](value),
      [controlName, argument],
    );
  }

  return {
    page,
    /** The stack of each uncaught exception. */
    pageErrors,
    getByRole,
    getByText,
    pressButton,
    pressElement,
    pressRadio,
    enterText,
    waitForLaunch,
    pressCheckbox: name => pressByRole('checkbox', name),
    pressTab: name => pressByRole('tab', name),
    waitForText: text => getByText(text).waitFor(),

    async pickDate(label, date) {
      await openPicker(label);
      await enterText('YYYY-MM-DD', date);
      await pressButton('Set date');
    },
    async pickOption(label, optionName) {
      await openPicker(label);
      await pressRadio(optionName);
      await pressButton('Done');
    },

    advanceClock: durationMs => callControl('advanceClock', durationMs),
    failWrites: () => callControl('failWrites'),
    setOnline: isOnline => callControl('setOnline', isOnline),
    setNotificationPermission: status => callControl('setNotificationPermission', status),

    async pauseClock() {
      await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_OFFSET_MS);
    },
    async restartApp() {
      await page.reload();
      await waitForLaunch();
    },
    close: () => page.context().close(),
  };
}
