import { act, renderHook } from '@testing-library/react-native';

import { buildCraving } from '../../../../test/factories/logEntries';
import { getTimestampDaysAgo } from '../../../../test/factories/time';
import { createTestStore } from '../../../../test/support/createTestStore';
import { StoreContext } from '../../../services/store/hooks/useAppStore';
import { createRange } from '../../../shared/utils/arrays';
import { useLogSections } from './useLogSections';

/** Renders the hook on a log with one craving on each of 25 days. */
async function renderLogSections() {
  const logEntries = createRange(25).map(index =>
    buildCraving({ at: getTimestampDaysAgo(24 - index) }),
  );
  const { store } = await createTestStore({ records: { logEntries } });
  const { result } = await renderHook(useLogSections, {
    wrapper: ({ children }) => <StoreContext value={store}>{children}</StoreContext>,
  });
  return result;
}

test('starts with the newest 10 days', async () => {
  const result = await renderLogSections();

  expect(result.current.sections).toHaveLength(10);
});

test('loadOlderDays adds the next 10 days', async () => {
  const result = await renderLogSections();

  await act(async () => result.current.loadOlderDays());

  expect(result.current.sections).toHaveLength(20);
});

test('selectKind returns to the first page', async () => {
  const result = await renderLogSections();
  await act(async () => result.current.loadOlderDays());

  await act(async () => result.current.selectKind('craving'));

  expect(result.current.sections).toHaveLength(10);
});
