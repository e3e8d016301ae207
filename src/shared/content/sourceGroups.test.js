import { readdirSync } from 'node:fs';
import path from 'node:path';

import { readValues } from '../../../test/native/readValues';
import { listSourceGroups } from './sourceGroups';

// A helpline's `website` is not a citation.
const SOURCE_URL_PATTERN = /(?<!website: \{[^}]*)url: '(.+?)'/;

function listSourceUrls() {
  return listSourceGroups().flatMap(group => group.sources.map(source => source.url));
}

test('lists each source URL in the content files', () => {
  const citedUrls = readdirSync(__dirname, { recursive: true })
    .filter(fileName => fileName.endsWith('.js') && !fileName.endsWith('.test.js'))
    .flatMap(fileName => readValues(path.join(__dirname, fileName), SOURCE_URL_PATTERN));

  const listedUrls = listSourceUrls();

  expect(new Set(listedUrls)).toEqual(new Set(citedUrls));
});

test('lists no source URL twice', () => {
  const listedUrls = listSourceUrls();

  expect(listedUrls).toEqual([...new Set(listedUrls)]);
});

test('gives each source a topic', () => {
  const sources = listSourceGroups().flatMap(group => group.sources);

  expect(sources.filter(source => source.topic === undefined)).toEqual([]);
});
