import { useRef } from 'react';

// A row that is out of view is scrolled to this fraction of the viewport's free height.
const VIEW_POSITION = 0.45;

/**
 * Scrolls the ScrollView in `scrollRef` to one row, once, when the viewport, the content and the
 * row have all been measured. Spread `scrollProps` on the ScrollView, and pass `onRowLayout` as
 * `onLayout` of the row, which must be its direct child.
 */
export function useScrollToRow(scrollRef) {
  const measurements = useRef({});
  const hasScrolled = useRef(false);

  function addMeasurement(measurement) {
    measurements.current = { ...measurements.current, ...measurement };
    const { viewport, contentHeight, row } = measurements.current;
    if (hasScrolled.current || !viewport || !contentHeight || !row) {
      return;
    }
    hasScrolled.current = true;
    const freeHeight = Math.max(0, viewport.height - row.height);
    if (row.y > freeHeight) {
      scrollRef.current.scrollTo({ y: row.y - freeHeight * VIEW_POSITION, animated: false });
    }
  }

  return {
    onRowLayout: event => addMeasurement({ row: event.nativeEvent.layout }),
    scrollProps: {
      onLayout: event => addMeasurement({ viewport: event.nativeEvent.layout }),
      onContentSizeChange: (contentWidth, contentHeight) => addMeasurement({ contentHeight }),
    },
  };
}
