import { calculateFieldOffset } from './calculateFieldOffset';

const FIELD = { top: 500, height: 100, hasError: false };
const TALL_FIELD = { ...FIELD, height: 600 };

function buildViewport(offset, topInset = 0) {
  return { height: 300, offset, topInset };
}

test('keeps the offset of a visible field', () => {
  expect(calculateFieldOffset(FIELD, buildViewport(400))).toBe(400);
});

test('puts a field that is below the viewport 24 points above its bottom', () => {
  expect(calculateFieldOffset(FIELD, buildViewport(0))).toBe(324);
});

test('puts a field that is above the viewport 8 points below its top', () => {
  expect(calculateFieldOffset(FIELD, buildViewport(900))).toBe(492);
});

test('puts a field below a header that covers the viewport', () => {
  expect(calculateFieldOffset(FIELD, buildViewport(480, 80))).toBe(412);
});

test('starts a field that is taller than the viewport at its label', () => {
  expect(calculateFieldOffset(TALL_FIELD, buildViewport(0))).toBe(492);
});

test('keeps an offset within a field that is taller than the viewport', () => {
  expect(calculateFieldOffset(TALL_FIELD, buildViewport(700))).toBe(700);
});

test('returns to the error of a field that is taller than the viewport', () => {
  expect(calculateFieldOffset({ ...TALL_FIELD, hasError: true }, buildViewport(700))).toBe(492);
});
