import { SIGNAL_NICOTINE_TYPES } from '../../src/shared/domain/beacon/signalRules.mjs';

/** Any 18 digits fit in a PostgreSQL bigint. */
export const SIGNAL_ID_PATTERN = /^[1-9]\d{0,17}$/;

const MAX_DAY_MAGNITUDE = 100 * 366;

function defineObject(requiredProperties) {
  return {
    type: 'object',
    properties: requiredProperties,
    required: Object.keys(requiredProperties),
  };
}

function defineAsciiString(maxLength) {
  return { type: 'string', pattern: '^[ -~]+$', maxLength };
}

function defineResponses(statusCode, schema) {
  const error = defineObject({ code: { type: 'string' }, message: { type: 'string' } });
  return { [statusCode]: schema, '4xx': error, '5xx': error };
}

const NO_CONTENT_RESPONSES = defineResponses(204, { type: 'null' });
const SIGNAL_ID = { type: 'string', pattern: SIGNAL_ID_PATTERN.source };

const DRAFT_PROPERTIES = {
  day: { type: 'integer', minimum: -MAX_DAY_MAGNITUDE, maximum: MAX_DAY_MAGNITUDE },
  nicotineType: { type: 'string', enum: SIGNAL_NICOTINE_TYPES },
  text: { type: 'string' },
};

const SIGNAL = defineObject({
  id: SIGNAL_ID,
  ...DRAFT_PROPERTIES,
  supportCount: { type: 'integer' },
  createdAt: { type: 'integer' },
  isAuthor: { type: 'boolean' },
  hasViewerSupported: { type: 'boolean' },
});

export const GET_FEED_SCHEMA = {
  querystring: { type: 'object', properties: { cursor: { anyOf: [SIGNAL_ID, { const: '' }] } } },
  response: defineResponses(
    200,
    defineObject({
      signals: { type: 'array', items: SIGNAL },
      nextCursor: { ...SIGNAL_ID, nullable: true },
    }),
  ),
};

export const POST_SIGNAL_SCHEMA = {
  headers: { type: 'object', properties: { 'idempotency-key': defineAsciiString(128) } },
  body: defineObject(DRAFT_PROPERTIES),
  response: defineResponses(201, SIGNAL),
};

export const SIGNAL_ACTION_SCHEMA = {
  params: defineObject({ id: SIGNAL_ID }),
  response: NO_CONTENT_RESPONSES,
};

export const REGISTER_DEVICE_SCHEMA = {
  body: {
    type: 'object',
    nullable: true,
    properties: {
      anonId: { type: 'string' },
      pushToken: { ...defineAsciiString(1024), nullable: true },
      reminderTimes: { type: 'array', items: defineAsciiString(32), maxItems: 64 },
    },
  },
  response: NO_CONTENT_RESPONSES,
};

export const DELETE_DEVICE_SCHEMA = {
  params: defineObject({ anonId: { type: 'string' } }),
  response: NO_CONTENT_RESPONSES,
};

export const GET_HEALTH_SCHEMA = {
  response: defineResponses(200, defineObject({ status: { type: 'string' } })),
};
