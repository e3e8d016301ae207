import { MAX_SIGNAL_LENGTH } from '../src/shared/domain/beacon/signalRules.mjs';

/** The status code and message of each error code. The app shows the messages to its user. */
const RESPONSES_BY_CODE = {
  unauthorized: [401, 'The Authorization header must be “Bearer” followed by a UUID.'],
  device_not_registered: [401, 'This device isn’t registered. Open Beacon again, then retry.'],
  device_mismatch: [403, 'The anonId must equal the bearer token.'],
  device_banned: [403, 'This device can no longer post, support or flag. You can still read.'],
  own_signal: [403, 'You can’t support, flag or block your own signal.'],
  not_signal_author: [403, 'You can only delete your own signals.'],
  signal_not_found: [404, 'This signal is no longer available.'],
  route_not_found: [404, 'No route matches this method and path.'],
  unsupported_media_type: [415, 'The Content-Type of a request body must be application/json.'],
  text_empty: [422, 'Write a few words first.'],
  text_too_long: [422, `Shorten your signal to ${MAX_SIGNAL_LENGTH} characters.`],
  text_has_invalid_characters: [422, 'Some characters can’t be shown. Try retyping your signal.'],
  text_has_link: [422, 'Remove the link. If there isn’t one, add a space after each period.'],
  text_has_contact_details: [
    422,
    'Beacon is anonymous. Remove any phone number, email, username or request for contact.',
  ],
  text_has_abuse: [422, 'Reword your signal without insults, slurs, threats or sexual language.'],
  rate_limited: [429, 'You’ve reached the hourly limit. Please wait and try again.'],
  internal_error: [500, 'Something went wrong on our side. Please try again.'],
  service_unavailable: [503, 'Beacon is unavailable right now. Please try again in a moment.'],
};

export class ApiError extends Error {
  constructor(code, { cause, retryAfterSeconds } = {}) {
    const [statusCode, message] = RESPONSES_BY_CODE[code];
    super(message, { cause });
    this.code = code;
    this.statusCode = statusCode;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
