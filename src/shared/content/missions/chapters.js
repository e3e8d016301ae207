export const CHAPTERS = [
  {
    id: 'preparation',
    title: 'Approach',
    story:
      'You have lived aboard the carrier for a long time, on its schedule and at its prices. Below you is a planet near the end of its night, and an empty outpost that could be made to work. You start packing the lander.',
    firstDay: -20,
    lastDay: 0,
  },
  {
    id: 'chapter-1',
    title: 'Landfall',
    story:
      'The sunrise here takes a year, and the carrier calls you back every time it passes overhead. Somebody kept this outpost before you, and left things in the drawers and under the tarps. Those can wait. First you need heat.',
    firstDay: 1,
    lastDay: 30,
  },
  {
    id: 'chapter-2',
    title: 'Repairs',
    story:
      'The emergency is over and everything rattles. With Spare squeaking along behind you and the last keeper’s logbook for a guide, you go room by room, turning a shelter into somewhere to live.',
    firstDay: 31,
    lastDay: 60,
  },
  {
    id: 'chapter-3',
    title: 'Golden Hour',
    story:
      'With the rattles fixed, it’s quiet enough to hear yourself think. You take to sitting in the radio room, learning the recall signal’s habits. Outside, too slowly to watch, the sky is turning from pink to gold.',
    firstDay: 61,
    lastDay: 90,
  },
  {
    id: 'chapter-4',
    title: 'The Valley',
    story:
      'The fog has lifted, and there is a lot more country than you thought. The keeper started a map, and you mean to finish it. Everything you learned indoors now has to work a long way from the airlock.',
    firstDay: 91,
    lastDay: 120,
  },
  {
    id: 'chapter-5',
    title: 'The River',
    story:
      'Sun and wind barely keep the batteries charged. The river you found could power the base for good, if someone dug out the old turbine. It will be a month of ordinary work and careful accounts.',
    firstDay: 121,
    lastDay: 150,
  },
  {
    id: 'chapter-6',
    title: 'The Greenhouse',
    story:
      'For the first time you have more power than you need. The greenhouse has only ever grown rations, so you run a cable to its cold back benches and get out the keeper’s seeds. Some of what comes up will be food, and some will only smell good.',
    firstDay: 151,
    lastDay: 180,
  },
  {
    id: 'chapter-7',
    title: 'Storm Season',
    story:
      'The climbing sun has stirred up the air, and squalls come over the ridge out of a clear blue sky. Some things are going to break. You bolt the shutters and decide what has to stay lit.',
    firstDay: 181,
    lastDay: 210,
  },
  {
    id: 'chapter-8',
    title: 'The Long Calm',
    story:
      'Every gauge reads normal, week after week. You begin skipping your rounds, and the carrier starts to look almost pretty up there. Only Spare keeps checking the seals.',
    firstDay: 211,
    lastDay: 240,
  },
  {
    id: 'chapter-9',
    title: 'Other Ships',
    story:
      'You are about to have neighbors. Landers come down one after another, full of tired people with their own ways of doing things. One of them seems to know where everything is.',
    firstDay: 241,
    lastDay: 270,
  },
  {
    id: 'chapter-10',
    title: 'The Settlement',
    story:
      'Paths have worn themselves between the landers, there are curtains in the old towers and people are asking what this place is called. Staying alive takes very little of the day now. You get to decide what the rest is for.',
    firstDay: 271,
    lastDay: 300,
  },
  {
    id: 'chapter-11',
    title: 'The High Pass',
    story:
      'The thaw has reached the mountains at last. Two of you set out to put a radio relay on the pass, with Spare hauling cable. Nobody knows what’s on the other side.',
    firstDay: 301,
    lastDay: 330,
  },
  {
    id: 'chapter-12',
    title: 'Morning',
    story:
      'The valley is green from end to end, and the last stars are going out one by one. The logbook still has all those blank pages, and it’s your turn with the pencil. You write down what you know.',
    firstDay: 331,
    lastDay: 365,
  },
  {
    id: 'maintenance',
    title: 'Daylight',
    story:
      'The sunrise is over and your first seedling is in the ground. Once a week you walk the rounds with Spare, tighten whatever has worked loose and get on with living here.',
    firstDay: 366,
    lastDay: 723,
  },
];
