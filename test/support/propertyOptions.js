/** Options for `fc.assert`. The fixed seed makes every run check the same cases. */
export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 100 };
