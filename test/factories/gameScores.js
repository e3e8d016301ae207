import { NOW } from './time';

export function buildGameScore(overrides) {
  return {
    id: crypto.randomUUID(),
    game: 'mindclear',
    level: 1,
    score: 3,
    starCount: 3,
    at: NOW,
    ...overrides,
  };
}
