import { MS_PER_MINUTE } from '../timeUnits.mjs';

/** `[ageMinutes, day, nicotineType, supportCount, text]`, newest first. All are fictional. */
const SAMPLE_SIGNALS = [
  [2, 3, 'vape', 4, 'Day 3 is loud. Drinking ice water and waiting it out, one craving at a time.'],
  [9, 30, 'cigarette', 27, 'One month. Ran for the bus today and could still talk when I got on.'],
  [16, 7, 'pouch', 12, 'A whole week. I still pat my pocket for the tin, then remember.'],
  [28, -2, 'cigarette', 9, 'Quit day is in two days. Nervous, but the ashtrays are already gone.'],
  [
    41,
    112,
    'snus',
    34,
    'To anyone in week one: I went all of yesterday without thinking about it.',
  ],
  [55, 12, 'vape', 19, 'Slipped at a party. Wrote down why, threw it out, and I’m still here.'],
  [73, 1, 'pouch', 15, 'First 24 hours done. Sunflower seeds are doing a lot of the work.'],
  [96, 21, 'cigarette', 11, 'Coffee tastes different now. Turns out I like it on its own.'],
  [124, 5, 'snus', 8, 'Long drive, no tin. Sang badly for two hours instead.'],
  [150, 365, 'cigarette', 86, 'One year. It took me six tries, and every one taught me something.'],
  [185, 0, 'vape', 22, 'Dropped my vape in the battery bin this morning. Here we go.'],
  [220, 45, 'pouch', 14, 'Bought hiking boots with the money I didn’t spend.'],
  [
    260,
    3,
    'cigarette',
    17,
    '3 days no fags. Grumpy as anything, but the dog loves the extra walks.',
  ],
  [305, 9, 'vape', 6, 'Slept through the night for the first time since I stopped.'],
  [350, 60, 'snus', 21, 'Two months. My dentist noticed before I said a word.'],
  [410, 2, 'cigarette', 13, 'After dinner is the hard one. Did the dishes twice.'],
  [470, 14, 'pouch', 10, 'Got through a deadline without one. Slower, but it got done.'],
  [540, 90, 'vape', 41, '90 days. I don’t check for a charger before leaving the house anymore.'],
  [610, -6, 'pouch', 7, 'Down from 15 a day to 4. Nearly there.'],
  [690, 18, 'cigarette', 25, 'My daughter said my coat smells like laundry. Keeping that one.'],
  [770, 4, 'vape', 9, 'Foggy all day. Put my keys in the fridge. Still didn’t vape.'],
  [860, 27, 'snus', 5, 'Mint tea after lunch has quietly become the new habit.'],
  [950, 200, 'cigarette', 38, 'Had a craving out of nowhere today. It was gone in two minutes.'],
  [1050, 6, 'pouch', 11, 'Paid at the pump so I didn’t have to stand at the counter.'],
  [1160, 33, 'vape', 16, 'A friend offered and “no thanks” came out before I thought about it.'],
  [1280, 10, 'cigarette', 20, 'Double digits. Never made it past a week before.'],
  [1400, 1, 'snus', 12, 'Twenty years of snus, one day without. It counts.'],
  [1550, 50, 'vape', 18, 'Took the stairs to the fifth floor just to see. No stopping.'],
  [1700, 8, 'cigarette', 7, 'I still take the work break. I just walk around the block now.'],
  [1870, 75, 'pouch', 13, 'Watched a whole game and only noticed afterward.'],
  [2050, 2, 'vape', 23, 'Cried at a soup commercial. Assuming that’s withdrawal.'],
  [2240, 16, 'snus', 6, 'Told my brother I quit. Saying it out loud helped.'],
  [2440, 140, 'cigarette', 29, 'Hard news this week. Called a friend instead of buying a pack.'],
  [2650, -1, 'vape', 10, 'Tomorrow is the day. Gum bought, drawers cleared.'],
  [2900, 24, 'pouch', 8, 'Mornings were the worst part. Now they’re just mornings.'],
  [3150, 5, 'cigarette', 14, 'Patch on, toothpick in, head down.'],
  [3420, 40, 'vape', 9, 'Sat through a three-hour movie without planning my exit.'],
  [3700, 13, 'snus', 4, 'Timed a craving: four minutes. I can do four minutes.'],
  [4000, 100, 'pouch', 47, 'Day 100. I read this feed on day 2 and didn’t believe any of you.'],
  [
    4350,
    19,
    'cigarette',
    15,
    'First night out. Stayed inside when the others went. Danced instead.',
  ],
  [4700, 7, 'vape', 11, 'My hands needed a job, so I’m knitting a very ugly scarf.'],
  [5100, 180, 'snus', 31, 'Half a year. The empty tin holds fishing hooks now.'],
  [5550, 11, 'pouch', 5, 'Bad day, no pouch. Both things are true.'],
  [6050, 66, 'cigarette', 22, 'Smelled rain on the pavement this morning. I’d forgotten.'],
  [6600, 28, 'vape', 17, 'Four weeks. If today is rough, go to bed early. It still counts.'],
];

export async function insertSampleSignals(repository, now) {
  for (const [ageMinutes, day, nicotineType, supportCount, text] of SAMPLE_SIGNALS.toReversed()) {
    const signal = await repository.insertSignal({
      authorHash: `sample-author-${ageMinutes}`,
      day,
      nicotineType,
      text,
      createdAt: now - ageMinutes * MS_PER_MINUTE,
    });
    for (let index = 0; index < supportCount; index += 1) {
      await repository.insertSupport({ deviceHash: `supporter-${index}`, signalId: signal.id });
    }
  }
}
