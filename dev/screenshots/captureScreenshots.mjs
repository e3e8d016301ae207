// Usage: [SCREENSHOT_SCALE=2] npm run screenshots -- [NAME_PREFIX...]
//
// Each module in scenarios/ exports SCENARIOS, a list of
// `{ name, fixture, run?(app), scrollToText?, focusedField?, contextOptions? }`, where `focusedField`
// is the label of a text field to capture with the keyboard open. A scenario is written to
// build/screenshots/<size>/<name>.png for each size, and side by side to build/screenshots/<name>.png.

import { readdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';

import { launchPreview } from '../browser/launchPreview.mjs';
import { captureScenario } from './captureScenario.mjs';

const SCENARIO_DIRECTORY = new URL('scenarios/', import.meta.url);

async function loadScenarios(prefixes) {
  const fileNames = await readdir(SCENARIO_DIRECTORY);
  const modules = await Promise.all(
    fileNames.map(name => import(new URL(name, SCENARIO_DIRECTORY))),
  );
  return modules
    .flatMap(({ SCENARIOS }) => SCENARIOS)
    .filter(
      ({ name }) => prefixes.length === 0 || prefixes.some(prefix => name.startsWith(prefix)),
    );
}

const namePrefixes = process.argv.slice(2);
const scenarios = await loadScenarios(namePrefixes);
if (scenarios.length === 0) {
  throw new Error(`No scenario name starts with any of: ${namePrefixes.join(', ')}`);
}

const preview = await launchPreview();

async function captureRemainingScenarios() {
  while (scenarios.length > 0) {
    const scenario = scenarios.shift();
    try {
      console.log(await captureScenario(preview, scenario));
    } catch (error) {
      console.error(`Scenario "${scenario.name}" failed: ${error.message}`);
      process.exitCode = 1;
    }
  }
}

await Promise.all(Array.from({ length: availableParallelism() }, captureRemainingScenarios));
await preview.close();
