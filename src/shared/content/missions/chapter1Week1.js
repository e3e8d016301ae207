import { SOURCES } from '../sources';

export const CHAPTER_1_WEEK_1_MISSIONS = [
  {
    day: 1,
    technique: 'routine',
    minutes: 5,
    story:
      'You cross to the outpost by flashlight and put your shoulder to the door. Inside, you feel along the wall for the main switch. One bulb comes on.',
    variants: {
      cigarette: {
        title: 'Change your morning routine',
        body: 'The first cigarette of the day is part of a sequence: wake, coffee, back door, light up. Each step sets off the next. Do the same things in a different order and a different place, and the urge gets fewer reminders.',
        action:
          'Set up your next morning differently: wash first, use another mug and sit somewhere you never smoked.',
      },
      vape: {
        title: 'Wake up without the vape',
        body: 'If your vape slept beside you, your hand will go looking for it before your eyes are open. That reach is automatic, and it doesn’t mean you’ve changed your mind. It will keep happening for a while, so leave it something else to find.',
        action:
          'Put a bottle of water exactly where your vape spent the night, and take five slow sips now.',
      },
      oral: {
        title: 'Mornings with an empty lip',
        body: 'If you put one in soon after waking, the first hour of the day is when your mouth will feel emptiest. Something cold and strongly minty gives it a different sensation while you get up and get moving.',
        action:
          'Brush your teeth, rinse with cold water and leave gum by the bed for when you next wake.',
      },
    },
  },
  {
    day: 2,
    technique: 'body',
    minutes: 3,
    story:
      'The heater is dead, so you sleep in your suit. The greenhouse, which is labeled TASTE ARRAY, has started up without being asked. In the galley you find a tin of tea, and its smell is the best thing that happens all day.',
    variants: {
      cigarette: {
        title: 'Test your sense of smell',
        body: 'Around two days after the last cigarette, taste and smell start to improve. It’s easy to miss when you feel this rough. Go looking for it, because you could use an early piece of good news right now.',
        action:
          'Smell three things in your kitchen with your eyes shut, and eat the best one if you can.',
        source: SOURCES.nhsTimeline,
      },
      vape: {
        title: 'Give your mouth some flavor',
        body: 'You’ve had a flavor on tap all day, and plain air is a letdown. Part of what feels like nicotine craving may be a bored mouth. That part, at least, can be fixed from the kitchen.',
        action:
          'Try something very cold, something sour and something minty. Keep the most satisfying one nearby.',
      },
      oral: {
        title: 'When your tongue keeps checking',
        body: 'Your tongue goes to the usual spot, finds nothing and goes back a minute later. Each check can feel like a new craving, though many are only habit. It helps to give that spot something else to feel.',
        action: 'Hold a sip of cool water under your lip for ten seconds. Repeat five times.',
      },
    },
  },
  {
    day: 3,
    technique: 'acceptance',
    minutes: 5,
    story:
      'The carrier passes overhead, and its recall signal fills the room: come back, come back. Nobody is sending it. It’s a recording, and it stops when the ship drops behind the ridge.',
    source: SOURCES.withdrawalCourse,
    variants: {
      cigarette: {
        title: 'Get through the peak',
        body: 'Withdrawal is often at its worst around today, and then it starts to ease. If you feel awful, you aren’t doing it wrong. Don’t take on the whole day at once. Get through each urge for about as long as a cigarette would have lasted.',
        action: 'Ride out your next urge with SOS, and drop one nonessential task from today.',
        feature: 'sos',
      },
      vape: {
        title: 'When the craving feels nonstop',
        body: 'Withdrawal often peaks about now, and then it starts to ease. After vaping all day long, it can seem like one unbroken craving. Watch closely and you’ll find that it comes in waves. You only have to get to the next dip.',
        action: 'Start SOS at the next surge and notice the first moment it eases, even slightly.',
        feature: 'sos',
      },
      oral: {
        title: 'Ride out the hardest stretch',
        body: 'You’re used to a slow, steady supply of nicotine, and withdrawal from it tends to peak near the third day. From here it usually fades over three or four weeks. If all you do today is leave your lip empty, that’s plenty.',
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
    story:
      'A dull red line has appeared along the ridge, and it shows you that the plain is full of fog. So is your head. You read step one of the heater manual five times, then put the screwdriver somewhere safe and never see it again.',
    source: SOURCES.withdrawalSymptoms,
    variants: {
      cigarette: {
        title: 'Work around the brain fog',
        body: 'If you’ve read the same line four times, that’s a recognized part of withdrawal, and it passes. A cigarette would only put off getting through it. For a few days, write everything down and keep the jobs small.',
        action:
          'Write down the three things that must happen today, and do two minutes of the easiest.',
      },
      vape: {
        title: 'Focus without the vape',
        body: 'You may have taken a hit between every two sentences, so concentrating now feels like typing with a key missing. Poor focus is common in withdrawal and fades over a few weeks. Short bursts suit it better than long sittings.',
        action:
          'Set a four-minute timer, work on one thing with a pen in your vape hand, then get up.',
      },
      oral: {
        title: 'Start a task without the can',
        body: 'Tucking one in may have been how you told yourself that work had begun. Without that signal, and with withdrawal fog on top, it’s hard to get started on anything. The fog is temporary, and you can pick a new signal today.',
        action:
          'Pour a cold drink, write the first step of one task on a scrap of paper and do only that.',
      },
    },
  },
  {
    day: 5,
    technique: 'body',
    minutes: 5,
    story:
      'You can’t sit still, so you haul every crate in from the lander. Putting down the last one, you realize that the carrier has come and gone.',
    variants: {
      cigarette: {
        title: 'Walk off a craving',
        body: 'Moving is one of the best-tested ways to turn down a cigarette craving in the moment. Moderate effort does considerably more than a stroll. You’re after the pace where you could still talk but wouldn’t want to sing.',
        action:
          'Move briskly for five minutes in any way your body allows, away from your old smoking spot.',
        source: SOURCES.exercise,
      },
      vape: {
        title: 'Burn off the restlessness',
        body: 'A jiggling knee or a third lap of the kitchen can be withdrawal showing up as restlessness, so put it to use. In studies of smokers, short bouts of exercise lowered cravings. It takes five minutes to see if yours respond too.',
        action:
          'Rate your urge out of ten, move briskly in any way that’s safe for you, then rate it again.',
        source: SOURCES.exercise,
      },
      oral: {
        title: 'A workout nobody can see',
        body: 'You could use in meetings and on buses, so cravings now arrive where you can’t go for a walk. In studies of smokers, tensing muscles for a few minutes eased cravings. You can do it in your seat without anyone noticing.',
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
    story:
      'Awake at two again. You take a blanket to the window and find that this planet has a ringed neighbor, very large and completely silent.',
    source: SOURCES.withdrawalSymptoms,
    variants: {
      cigarette: {
        title: 'Plan for a bad night’s sleep',
        body: 'Sleep often gets ragged after the last cigarette and can take two to four weeks to settle. The risky part is standing in the kitchen at two with nothing planned. Arrange somewhere to go that’s well away from the back door.',
        action: 'Leave a blanket and something mild to read by a chair, ready for a wakeful night.',
      },
      vape: {
        title: 'Keep the phone out of bed',
        body: 'If you vaped while scrolling in bed, picking up the phone there will make you want to vape. Sleep is often patchy for a few weeks after quitting anyway. With the phone across the room, you have one less reason to lie there craving.',
        action: 'Move your phone charger out of arm’s reach of the pillow.',
      },
      oral: {
        title: 'Unclench your jaw for the night',
        body: 'Broken sleep is common in the first weeks off nicotine. After a day of hard chewing and gritted teeth, your jaw may still be tight when the light goes out. Practice loosening it now, and again in bed.',
        action:
          'Rub the hinges of your jaw in slow circles for a minute, then rest with your teeth apart.',
      },
    },
  },
  {
    day: 7,
    technique: 'reward',
    minutes: 5,
    story:
      'The heat is on. In a drawer you find a logbook, left by the last keeper of this place. “Day 7,” it says in pencil. “Ate the good rations. No regrets.”',
    variants: {
      cigarette: {
        title: 'One week: treat yourself',
        body: 'Cigarettes were your small, frequent treat, and a week without treats is long. You’ve also just done what many people find the hardest part of quitting. Pay yourself for it today, with some of the money you didn’t spend.',
        action: 'Choose something that costs no more than one pack, and enjoy it today.',
      },
      vape: {
        title: 'One week: claim a reward',
        body: 'You’ve turned down more reaches for a vape this week than you could count, and nobody saw most of them. That means nobody else is likely to reward you for it. Pick something you really want, and don’t put it off.',
        action:
          'Choose a reward for today: a favorite meal, an episode or an hour when no one may ask you anything.',
      },
      oral: {
        title: 'One week: buy yourself a treat',
        body: 'A discreet habit makes for a discreet quit, so the people around you may have no idea what this week took. You’ve now done every day of the week once, including the weekend. That’s worth marking, even if you have to arrange it yourself.',
        action: 'Count the cans you didn’t buy this week and put the price of one toward a treat.',
      },
    },
  },
];
