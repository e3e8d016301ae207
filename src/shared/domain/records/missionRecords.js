import { createCollectionType } from './createCollectionType';
import * as fields from './fieldSchemas';

export const MAX_REFLECTION_LENGTH = 1000;

// `attemptIndex` is the length of `quitAttempts` when the record was written. Unlike `quitAt`, it
// does not change when the date of the same attempt moves.
function hasMissionKey({ id, attemptIndex, day }) {
  return fields.isId(id) && fields.isCount(attemptIndex) && Number.isSafeInteger(day);
}

function isMissionCompletion(completion) {
  return hasMissionKey(completion) && fields.isTimestamp(completion.completedAt);
}

/** Stored apart from the completion, so that undoing a completion keeps the text. */
function isMissionReflection(reflection) {
  const { text, createdAt } = reflection;
  return (
    hasMissionKey(reflection) &&
    text !== '' &&
    fields.isText(text, MAX_REFLECTION_LENGTH) &&
    fields.isTimestamp(createdAt)
  );
}

export const MISSION_RECORD_TYPES = {
  missionCompletions: createCollectionType({
    isValidItem: isMissionCompletion,
    fieldNames: ['id', 'attemptIndex', 'day', 'completedAt'],
    partitionField: 'completedAt',
  }),
  missionReflections: createCollectionType({
    isValidItem: isMissionReflection,
    fieldNames: ['id', 'attemptIndex', 'day', 'text', 'createdAt'],
    partitionField: 'createdAt',
  }),
};
