import { renderHook } from '@testing-library/react-native';

import { useScrollToRow } from './useScrollToRow';

/** Measures a viewport of 500 points. `layOutRow(y)` measures a row of 100 points. */
async function renderMeasuredList() {
  const scrollTo = jest.fn();
  const { result } = await renderHook(() => useScrollToRow({ current: { scrollTo } }));
  const { scrollProps, onRowLayout } = result.current;
  scrollProps.onLayout({ nativeEvent: { layout: { height: 500 } } });
  scrollProps.onContentSizeChange(390, 3000);
  return { scrollTo, layOutRow: y => onRowLayout({ nativeEvent: { layout: { y, height: 100 } } }) };
}

test('scrolls to a row below the viewport', async () => {
  const { scrollTo, layOutRow } = await renderMeasuredList();

  layOutRow(1000);

  expect(scrollTo).toHaveBeenCalledWith({ y: 820, animated: false });
});

test('does not scroll to a visible row', async () => {
  const { scrollTo, layOutRow } = await renderMeasuredList();

  layOutRow(400);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('does not scroll again when the layout changes', async () => {
  const { scrollTo, layOutRow } = await renderMeasuredList();
  layOutRow(1000);

  layOutRow(1020);

  expect(scrollTo).toHaveBeenCalledTimes(1);
});
