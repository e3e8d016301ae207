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
  'Call 1-800-784-8669, the quitline helped',
  'Poison Control is 1-800-222-1222',
  'In Canada it’s 1-866-366-3667',
  'NHS helpline 0300 123 1044 was kind',
  'Quitline NZ 0800 778 778',
  'Ring 020-84 00 00',
  'Quit 20270104',
  'day 100.So happy',
  'Smoked 20/day.Net savings £300',
  'Day 5.TV and tea tonight',
  'made it.Info in the missions helps',
  'rough day.me too.it gets better.no really',
  'Done.Shop is on my way home though',
  'day 4.co-workers noticed',
  'Cravings hit @work and @ 5pm',
  'Was @the pub, no smokes',
  'Quit TikTok: too many vapes',
  'At 5 pm me and the dog go out',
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
  'Screw you, Juul',
  'Fuck off fags',
  'Dear nicotine, fuck you',
  'Not today nicotine you bastard',
  'Nicotine can go die in a fire',
  'Smoking is a slow way to kill yourself',
  'I feel like I want to kill myself',
  'Some days I could just die',
  'If you want to kill yourself please call 988',
  'I started smoking after I was raped',
  'My brain says you’re worthless. Not listening',
  'Slipping doesn’t mean you’re a failure',
  'Stop pussyfooting and quit',
  'You’re not a loser if you slip',
  'I’ve been a dick to everyone this week',
  'Graduated cum laude, and this is harder',
  'Greetings from Scunthorpe',
  'Back in the cockpit, sipping a cocktail',
  'Found a chink in my armor',
  'My therapist suggested grapes',
  'Tre dagar utan snus, det går bra',
  'Äntligen är det slut med snuset',
  'Snuset är slut',
  'Tio år utan snus. Det tog slut 2026.',
  'Slut på snus',
  'Till slut gick det',
  'Början på slutet',
  'Jag ska sluta',
  'Endelig slutt på snusen',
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
    'EXAMPLE.NET',
    'example.net',
    'order from example.dk',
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
    'snap me pilot42',
    'ig: pilot_42',
    'hmu on insta',
    'PM me for cheap vapes',
    '1-800-555-0142',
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
    'k y s',
    'just die already',
    'go die',
    'go neck yourself',
    'nobody would miss you',
    'you deserve cancer',
    'you’re a fucking failure',
    'your a loser',
    'shut up bitch',
    'f*ck you all',
    'send nudes',
    'hope you get cancer',
    'I’ll kill you',
    'fuck you all',
    'You’re such a loser',
    'you are all pathetic',
    'you fag',
    'you slut',
    'you’re a slut',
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
