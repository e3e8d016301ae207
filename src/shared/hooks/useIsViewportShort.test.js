import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsViewportShort } from './useIsViewportShort';

test.each([
  { height: 844, fontScale: 1, expected: false },
  { height: 568, fontScale: 1, expected: true },
  { height: 844, fontScale: 1.4, expected: true },
])(
  'returns $expected at height $height and fontScale $fontScale',
  async ({ expected, ...size }) => {
    Dimensions.set({ window: { width: 390, scale: 3, ...size } });

    const { result } = await renderHook(useIsViewportShort);

    expect(result.current).toBe(expected);
  },
);
