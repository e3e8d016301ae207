const OUTPUT_DIRECTORY = 'build/screenshots';
const ACTION_TIMEOUT_MS = 30_000;
const LAYOUT_DELAY_MS = 150;

const SIZES = [
  { name: '320x568', viewport: { width: 320, height: 568 } },
  { name: '390x844', viewport: { width: 390, height: 844 } },
  { name: '430x932', viewport: { width: 430, height: 932 } },
  { name: '390x844-large-text', viewport: { width: 390, height: 844 }, fontScale: 1.4 },
];

async function setKeyboardVisible(page, isVisible) {
  await page.evaluate(value => window.previewControls.setKeyboardVisible(value), isVisible);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Focuses the field `label` and then shows the keyboard, in the order of a phone. */
async function openKeyboard({ page, getByRole }, label) {
  await setKeyboardVisible(page, false);
  await getByRole('textbox', label).click();
  await setKeyboardVisible(page, true);
}

async function captureSize(app, scenario, size) {
  const { page, getByText } = app;
  await page.setViewportSize(size.viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  if (size.fontScale) {
    await page.evaluate(scale => window.previewControls.scaleFonts(scale), size.fontScale);
  }
  if (scenario.focusedField) {
    await openKeyboard(app, scenario.focusedField);
  }
  if (scenario.scrollToText) {
    await getByText(scenario.scrollToText).evaluate(element =>
      element.scrollIntoView({ block: 'center' }),
    );
  }
  return page.screenshot({ path: `${OUTPUT_DIRECTORY}/${size.name}/${scenario.name}.png` });
}

async function writeContactSheet(browser, images, path) {
  const imageTags = images.map(
    (image, index) =>
      `<img width="${SIZES[index].viewport.width}" style="border-radius:28px" src="data:image/png;base64,${image.toString('base64')}">`,
  );
  const page = await browser.newPage({ viewport: { width: 1590, height: 956 } });
  await page.setContent(
    `<body style="display:flex;align-items:start;gap:12px;margin:12px;background:#2b2e4a">${imageTags.join('')}`,
  );
  await page.screenshot({ path });
  await page.close();
}

/** Captures `scenario` at every size and returns the path of its contact sheet. */
export async function captureScenario(preview, scenario) {
  const app = await preview.openApp({
    fixture: scenario.fixture,
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    ...scenario.contextOptions,
  });
  const images = [];
  try {
    app.page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    await scenario.run?.(app);
    for (const size of SIZES) {
      images.push(await captureSize(app, scenario, size));
    }
  } finally {
    await app.close();
  }
  if (app.pageErrors.length > 0) {
    throw new Error(app.pageErrors.join('\n'));
  }

  const contactSheetPath = `${OUTPUT_DIRECTORY}/${scenario.name}.png`;
  await writeContactSheet(preview.browser, images, contactSheetPath);
  return contactSheetPath;
}
