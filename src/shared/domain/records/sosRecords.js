import { createCollectionType } from './createCollectionType';
import * as fields from './fieldSchemas';

function isSosSession(session) {
  const { endedAt, outcome, source } = session;
  return (
    fields.isId(session.id) &&
    fields.isId(session.protocolId) &&
    fields.isTimestamp(session.startedAt) &&
    (endedAt === null || fields.isTimestamp(endedAt)) &&
    fields.isUtcOffset(session.utcOffsetMinutes) &&
    fields.isIntensityOrNull(session.before) &&
    fields.isIntensityOrNull(session.after) &&
    fields.isIdList(session.triggerIds) &&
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
