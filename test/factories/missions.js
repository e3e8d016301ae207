import { NOW } from './time';

function buildMissionRecord({ attemptIndex = 0, day, ...fields }) {
  return { id: `${attemptIndex}:${day}`, attemptIndex, day, ...fields };
}

export function buildMissionCompletion(overrides) {
  return buildMissionRecord({ completedAt: NOW, ...overrides });
}

export function buildMissionReflection(overrides) {
  return buildMissionRecord({ text: 'The walk helped.', createdAt: NOW, ...overrides });
}
