import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseSignalText } from './parseSignalText.mjs';

const ACCEPTED_TEXTS = [
  '3 days no fags',
  'If someone offers you a fag, say no',
  'saved 1,200.50',
  'Saved 1.200.000 and then €12000000 in my dreams',
  '$12.50 x 365 = $4,562.50',
  'Down from 6 mg to 3 mg, next 1.5mg/ml',
  'Quit on 2027-01-08 at 09:30',
  'Quit 08.01.2027 09.30',
  'Last one 01/08/27 08:15',
  'Worst hours are 0800-1030 and 07.30-09.15',
  'Smoked 1998-2026',
  'I was on 600-1000 puffs a day',
  'My taper: 20-15-10-5-0',
  'Next up: 30 60 90 180 365',
  'Breathe 4-7-8, then count 10 9 8 7 6 5 4 3 2 1',
  '1-800-QUIT-NOW really helped',
  'day 100.So happy',
  'rough day.me too.it gets better.no really',
  'Done.Shop is on my way home though',
  'day 4.co-workers noticed',
  'Cravings hit @work and @ 5pm',
  'Deleted Instagram because of the vape ads',
  'Little things make me snap: day 2',
  'this is killing me',
  'I could kill for a cigarette',
  'Smoking will kill you, so I stopped',
  'Don’t kill yourself over one slip',
  'These cravings are fucking brutal',
  'I feel like shit and I’m pissed off',
  'Day 3 is a bitch and it’s kicking my ass',
  'Fuck you, nicotine',
  'You’re not a loser if you slip',
  'I’ve been a dick to everyone this week',
  'Graduated cum laude, and this is harder',
  'Greetings from Scunthorpe',
  'Back in the cockpit, sipping a cocktail',
  'Found a chink in my armor',
  'My therapist suggested grapes',
  'Tre dagar utan snus, det går bra',
  'Äntligen är det slut med snuset',
  '禁煙3日目',
  'می\u200Cتوانم',
  'For my family 👨‍👩‍👧 ❤️',
];

const REFUSED_TEXTS_BY_CODE = {
  text_empty: ['', ' \n\t', '\u200B\u200D', '\u3164', '\u2800'],
  text_too_long: ['🚀'.repeat(141)],
  text_has_invalid_characters: ['a\0', '\u001B[31mred', 'a\uDC00', `a${'\u0301'.repeat(9)}`],
  text_has_link: [
    'https://example.test/offer',
    'www.example.test',
    'Try EXAMPLE.COM today',
    'cheap pods at example.shop',
    'join example.me/quit',
    'example dot com',
    'example[.]com',
    'example.c\u200Dom',
    'ｅｘａｍｐｌｅ．ｃｏｍ',
  ],
  text_has_contact_details: [
    'pilot@example.com',
    'I’m pilot at gmail',
    'find me @quit_pilot',
    'DM me',
    'add me on snap',
    'Telegram: pilot',
    'my insta is pilot_42',
    '5555550142',
    '(555) 555-0142',
    '555.555.0142',
    '555-0142',
    '+44 7700 900123',
    '07700 900123',
    'day 3 07700 900123',
    '06.39.98.12.34',
    '5 5 5 5 5 5 0 1 4 2',
    'call me on 55 55 01 42',
  ],
  text_has_abuse: [
    'just kill yourself',
    'you need to kill yourself',
    'kys',
    'hope you get cancer',
    'I’ll kill you',
    'fuck you all',
    'You’re such a loser',
    'you are all pathetic',
    'you fag',
    'faggot',
    'what a r3tard',
    're\u200Btard',
    'free porn',
  ],
};

for (const text of ACCEPTED_TEXTS) {
  test(`accepts ${JSON.stringify(text)}`, () => {
    assert.equal(parseSignalText(text), text);
  });
}

for (const [code, texts] of Object.entries(REFUSED_TEXTS_BY_CODE)) {
  for (const text of texts) {
    test(`throws ${code} for ${JSON.stringify(text.slice(0, 40))}`, () => {
      assert.throws(() => parseSignalText(text), { code, statusCode: 422 });
    });
  }
}

test('replaces each run of whitespace with one space', () => {
  assert.equal(parseSignalText(' Day 3.\r\n\n\tStill here. '), 'Day 3. Still here.');
});

test('removes invisible characters and direction overrides', () => {
  assert.equal(parseSignalText('\uFEFFDay\u200B \u202E3\uFFFC'), 'Day 3');
});
