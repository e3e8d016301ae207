import { SOURCES } from '../sources';

export const CHAPTER_1_WEEK_1_MISSIONS = [
  {
    day: 1,
    technique: 'routine',
    minutes: 5,
    variants: {
      cigarette: {
        title: 'Scramble the morning',
        body: 'You cross to the outpost by flashlight and find the main switch. Start with how your own day powers up. The first cigarette is wired into a sequence, and it loses some pull when the steps come in the wrong order.',
        action:
          'Set up your next morning differently: wash first, use another mug and sit somewhere you never smoked.',
      },
      vape: {
        title: 'What your hand finds first',
        body: 'Inside the dark outpost, you feel along the wall for a switch. Your hand does much the same on waking, patting the sheets for a vape before your eyes open. It’ll keep searching for a while, so leave it something to find.',
        action:
          'Put a bottle of water exactly where your vape spent the night, and take five slow sips now.',
      },
      oral: {
        title: 'A morning with an empty lip',
        body: 'The outpost door grinds open on a cold, bare room. Your mouth may feel about as vacant, especially in the first hour of the day. A strong, clean sensation gives it something else to report while you get moving.',
        action:
          'Brush your teeth, rinse with cold water and leave gum by the bed for when you next wake.',
      },
    },
  },
  {
    day: 2,
    technique: 'body',
    minutes: 3,
    variants: {
      cigarette: {
        title: 'Test your nose',
        body: 'Around two days after the last cigarette, taste and smell start to improve. It’s easy to miss when you feel this scratchy. Go looking for it, because an early piece of good news is useful right now.',
        action:
          'Smell three things in your kitchen with your eyes shut, and eat the best one if you can.',
        source: SOURCES.nhsTimeline,
      },
      vape: {
        title: 'Where did the flavor go?',
        body: 'You’ve had mango or mint on tap all day, and plain air is a letdown. Part of what feels like nicotine craving may be a bored mouth. That part, at least, can be fixed from the kitchen.',
        action:
          'Try something very cold, something sour and something minty. Keep the most satisfying one nearby.',
      },
      oral: {
        title: 'Your tongue keeps checking',
        body: 'It goes up to the usual spot, finds nothing and raises the alarm, perhaps forty times an hour. Each check can feel like a new craving, though many are only surprise. Give the area a different sensation to think about.',
        action: 'Hold a sip of cool water under your lip for ten seconds. Repeat five times.',
      },
    },
  },
  {
    day: 3,
    technique: 'acceptance',
    minutes: 5,
    source: SOURCES.withdrawalCourse,
    variants: {
      cigarette: {
        title: 'One cigarette’s worth of time',
        body: 'The carrier passes overhead and its recall signal fills the room. It’s automatic, and it stops whether or not you answer. Withdrawal is often loudest around today. Take each urge for only as long as a cigarette would have lasted.',
        action: 'Ride out your next urge with SOS, and drop one nonessential task from today.',
        feature: 'sos',
      },
      vape: {
        title: 'When it feels nonstop',
        body: 'The carrier’s recall signal blares from the radio, an automatic message that needs no reply. Withdrawal often peaks about now, and after all-day vaping it can seem like one unbroken craving. Watch closely and you’ll find it has dips.',
        action: 'Start SOS at the next surge and notice the first moment it eases, even slightly.',
        feature: 'sos',
      },
      oral: {
        title: 'The loudest pass',
        body: 'Every time the carrier crosses the sky, its recall signal rattles the radio. Nobody is sending it. You’re used to a slow, steady supply of nicotine, and the protest at losing it tends to peak near day three. Expect little else of yourself.',
        action:
          'Find where the urge sits, in your lip, jaw or chest, and keep track of it through one SOS session.',
        feature: 'sos',
      },
    },
  },
  {
    day: 4,
    technique: 'planning',
    minutes: 4,
    source: SOURCES.withdrawalSymptoms,
    variants: {
      cigarette: {
        title: 'Flying in fog',
        body: 'If you’ve read the same line four times, that’s a recognized part of withdrawal, and it passes. A cigarette will offer to clear your head. Let paper do your remembering for a few days and keep the jobs small.',
        action:
          'Write down the three things that must happen today, and do two minutes of the easiest.',
      },
      vape: {
        title: 'Thinking without a puff',
        body: 'You may have taken a hit between every two sentences, so concentrating now feels like typing with a key missing. Poor focus is common in withdrawal and fades over a few weeks. Short bursts suit it better than long sittings.',
        action:
          'Set a four-minute timer, work on one thing with a pen in your vape hand, then get up.',
      },
      oral: {
        title: 'Starting without loading up',
        body: 'Tucking one in may have been how you told your brain that work had begun. Without that signal, and with withdrawal fog on top, tasks can seem to have no handle. The fog is temporary. The signal can be replaced today.',
        action:
          'Pour a cold drink, write the first step of one task on a scrap of paper and do only that.',
      },
    },
  },
  {
    day: 5,
    technique: 'body',
    minutes: 5,
    variants: {
      cigarette: {
        title: 'Take the urge around the block',
        body: 'Moving is one of the best-tested ways to turn down a cigarette craving in the moment. Moderate effort does considerably more than a stroll. You’re after the pace where you could still talk but wouldn’t want to sing.',
        action:
          'Move briskly for five minutes in any way your body allows, away from your old smoking spot.',
        source: SOURCES.exercise,
      },
      vape: {
        title: 'Spend the restlessness',
        body: 'Jiggling knee, drumming fingers, a third lap of the kitchen: withdrawal often shows up as energy with no address. In studies of smokers, short bouts of exercise lowered cravings. It costs five minutes to see if yours respond too.',
        action:
          'Rate your urge out of ten, move briskly in any way that’s safe for you, then rate it again.',
        source: SOURCES.exercise,
      },
      oral: {
        title: 'A workout nobody can see',
        body: 'You could use in meetings and on buses, so cravings now arrive where you can’t go for a walk. Pushing muscles against something that won’t move has eased cravings in studies of smokers, and it’s every bit as discreet.',
        action:
          'Press your palms together for ten seconds, breathing normally. Rest, then repeat with other muscles that feel comfortable.',
        source: SOURCES.isometrics,
      },
    },
  },
  {
    day: 6,
    technique: 'body',
    minutes: 4,
    source: SOURCES.withdrawalSymptoms,
    variants: {
      cigarette: {
        title: 'If the night breaks up',
        body: 'Sleep often gets ragged after the last cigarette and can take two to four weeks to settle. The risky part is standing in the kitchen at two with nothing planned. Arrange somewhere to go that’s well away from the back door.',
        action: 'Leave a blanket and something mild to read by a chair, ready for a wakeful night.',
      },
      vape: {
        title: 'Take the cue out of bed',
        body: 'If you vaped while scrolling in bed, the phone is half of a pair and keeps asking for its partner. Sleep may be patchy for a few weeks anyway. Splitting them up removes one reason to lie there wanting.',
        action: 'Move your phone charger out of arm’s reach of the pillow.',
      },
      oral: {
        title: 'Unclench for the night',
        body: 'Broken sleep is common in the first weeks off nicotine. A day of hard chewing and gritted teeth doesn’t help, and your jaw may still be on duty when the light goes out. Practice letting it off.',
        action:
          'Rub the hinges of your jaw in slow circles for a minute, then rest with your teeth apart.',
      },
    },
  },
  {
    day: 7,
    technique: 'reward',
    minutes: 5,
    variants: {
      cigarette: {
        title: 'Spend a pack on yourself',
        body: 'The heat is on. In a drawer you find the last keeper’s logbook, which says in pencil, “Day 7. Ate the good rations. No regrets.” Follow that example. Cigarettes were your small, frequent treat, and a week without treats is long.',
        action: 'Choose something that costs no more than one pack, and enjoy it today.',
      },
      vape: {
        title: 'A week off the charger',
        body: 'With the heaters finally ticking, you open the logbook the last keeper left behind. “One week,” it says. “Took the evening off.” You’ve turned down more reaches for a vape than you could count, and nobody saw most of them.',
        action:
          'Claim a reward today: a favorite meal, an episode or an hour when no one may ask you anything.',
      },
      oral: {
        title: 'Seven days, quietly',
        body: 'The previous keeper left a logbook, and under Day 7 there’s only a drawing of a cake. A discreet habit makes for a discreet quit, so people may have no idea what this week took. The cake is up to you.',
        action: 'Count the cans you didn’t buy this week and put the price of one toward a treat.',
      },
    },
  },
];
