import { readdirSync } from 'node:fs';
import path from 'node:path';

import { readValues } from '../../../test/native/readValues';
import { listSourceGroups } from './sourceGroups';

// A helpline's `website` is not a citation.
const SOURCE_URL_PATTERN = /(?<!website: \{[^}]*)url: '(.+?)'/;

test('lists each source URL in the content files', () => {
  const citedUrls = readdirSync(__dirname, { recursive: true })
    .filter(fileName => fileName.endsWith('.js') && !fileName.endsWith('.test.js'))
    .flatMap(fileName => readValues(path.join(__dirname, fileName), SOURCE_URL_PATTERN));

  const listedUrls = listSourceGroups().flatMap(group => group.sources.map(source => source.url));

  expect(new Set(listedUrls)).toEqual(new Set(citedUrls));
});
