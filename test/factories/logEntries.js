import { getUtcOffsetMinutes } from '../../src/shared/utils/calendar';
import { NOW } from './time';

function buildLogEntry({ at = NOW, ...overrides }) {
  return {
    id: crypto.randomUUID(),
    at,
    utcOffsetMinutes: getUtcOffsetMinutes(at),
    intensity: null,
    triggerIds: [],
    amount: null,
    unit: null,
    note: '',
    ...overrides,
  };
}

export function buildCraving(overrides) {
  return buildLogEntry({ kind: 'craving', intensity: 6, ...overrides });
}

export function buildWin(overrides) {
  return buildLogEntry({ kind: 'win', note: 'Got through the morning.', ...overrides });
}

export function buildSlip(overrides) {
  return buildLogEntry({ kind: 'slip', amount: 1, unit: 'cigarette', ...overrides });
}
