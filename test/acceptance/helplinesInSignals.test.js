import { hasContactDetails } from '../../server/text/hasContactDetails.mjs';
import { HELPLINE_COUNTRIES } from '../../src/shared/content/helplines';

const PHONE_NUMBERS = HELPLINE_COUNTRIES.flatMap(Object.values).flatMap(
  helpline => helpline.phoneNumber ?? [],
);

test.each(PHONE_NUMBERS)('the server accepts the app’s helpline %s in a signal', phoneNumber => {
  expect(hasContactDetails(`Call ${phoneNumber}, it helped`)).toBe(false);
});
