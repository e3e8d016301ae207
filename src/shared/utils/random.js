const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;
const WARM_UP_COUNT = 3;

/**
 * Returns a deterministic generator of numbers between 0 and 1 (Park-Miller) for a non-negative
 * integer `seed`. It is not cryptographically secure.
 */
export function createSeededRandom(seed) {
  let state = (seed % (MODULUS - 1)) + 1;

  function getRandomNumber() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  // The first outputs for a small seed are all close to 0.
  for (let index = 0; index < WARM_UP_COUNT; index += 1) {
    getRandomNumber();
  }
  return getRandomNumber;
}
