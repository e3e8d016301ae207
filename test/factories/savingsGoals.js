import { NOW } from './time';

export function buildSavingsGoal(overrides) {
  return {
    id: crypto.randomUUID(),
    name: 'A new bike',
    price: 200,
    currency: 'USD',
    createdAt: NOW,
    completedAt: null,
    ...overrides,
  };
}
