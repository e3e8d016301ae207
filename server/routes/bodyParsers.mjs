import { ApiError } from '../ApiError.mjs';

function rejectBody(request, body, done) {
  done(new ApiError('unsupported_media_type'));
}

/** HTTP clients send various content types with an empty body, which Fastify rejects. */
function allowEmptyBody(parseBody) {
  return (request, body, done) => (body.length === 0 ? done(null) : parseBody(request, body, done));
}

export function addBodyParsers(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, allowEmptyBody(parseJson));
  app.addContentTypeParser('*', { parseAs: 'buffer' }, allowEmptyBody(rejectBody));
}
