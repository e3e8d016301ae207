import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/shared/theme/doubleTap.mjs';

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

    advanceClock: durationMs =>
      page.evaluate(duration => window.previewControls.advanceClock(duration), durationMs),
    async restartApp() {
      await page.reload();
      await waitForLaunch();
    },
    close: () => page.context().close(),
  };
}
