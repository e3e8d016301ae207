import { createCollectionType } from './createCollectionType';
import { isId, isIdList, isIntensityOrNull, isTimestamp, isUtcOffset } from './fieldSchemas';

function isSosSession(session) {
  const { endedAt, outcome, source } = session;
  return (
    isId(session.id) &&
    isId(session.protocolId) &&
    isTimestamp(session.startedAt) &&
    (endedAt === null || isTimestamp(endedAt)) &&
    isUtcOffset(session.utcOffsetMinutes) &&
    isIntensityOrNull(session.before) &&
    isIntensityOrNull(session.after) &&
    isIdList(session.triggerIds) &&
    (outcome === 'passed' || outcome === 'slipped' || outcome === 'abandoned') &&
    (source === 'app' || source === 'widget')
  );
}

export const SOS_RECORD_TYPES = {
  sosSessions: createCollectionType({
    isValidItem: isSosSession,
    fieldNames: [
      'id',
      'protocolId',
      'startedAt',
      'endedAt',
      'utcOffsetMinutes',
      'before',
      'after',
      'triggerIds',
      'outcome',
      'source',
    ],
    partitionField: 'startedAt',
  }),
};
