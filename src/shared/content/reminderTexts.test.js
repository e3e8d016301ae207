import { MILESTONES_BY_NICOTINE_TYPE } from './milestones';
import {
  CHECK_IN_TEXTS,
  FINAL_CHECK_IN_TEXT,
  FORECAST_WARNING_TEXTS,
  getMilestoneText,
  TAPER_END_TEXT,
  TAPER_STEP_TEXT,
} from './reminderTexts';

test('no text reveals what the app is for', () => {
  const texts = [
    ...CHECK_IN_TEXTS,
    FINAL_CHECK_IN_TEXT,
    ...FORECAST_WARNING_TEXTS,
    TAPER_STEP_TEXT,
    TAPER_END_TEXT,
    ...Object.values(MILESTONES_BY_NICOTINE_TYPE).flat().map(getMilestoneText),
  ];

  expect(JSON.stringify(texts)).not.toMatch(
    /nicotine|smok|cigarette|vap|snus|pouch|crav|quit|slip/i,
  );
});
