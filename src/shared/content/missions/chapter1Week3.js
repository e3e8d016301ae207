export const CHAPTER_1_WEEK_3_MISSIONS = [
  {
    day: 15,
    technique: 'body',
    minutes: 5,
    story:
      'Under a tarp is a three-wheeled rover with SPARE stenciled on its side. Once charged, it squeaks across the floor, bumps your boot and stays there.',
    variants: {
      cigarette: {
        title: 'Hungry all of a sudden',
        body: 'Cigarettes used to fill the gaps between meals, and now food is the obvious thing to reach for. It may taste better too. This is a poor month for a strict diet, so eat when you’re hungry and keep a snack you feel good about within reach.',
        action:
          'Prepare a snack that comes in many small pieces and put it at the front of the fridge or cupboard.',
      },
      vape: {
        title: 'Snacking instead of vaping?',
        body: 'All-day vaping can turn into all-day nibbling, because your hand is used to making the trip to your mouth. There’s no need to diet while you’re quitting. Eat whenever you’re hungry, and stop what you’re doing long enough to enjoy it.',
        action: 'Put your next snack on a plate and sit down somewhere pleasant to eat it.',
      },
      oral: {
        title: 'Is it hunger or a craving?',
        body: 'If something under your lip used to stand in for breakfast or lunch, that hunger is back, and it can feel exactly like a craving. When an urge turns up hours after your last meal, try food before anything else.',
        action:
          'Find the longest gap between your meals and pack something to eat in the middle of it.',
      },
    },
  },
  {
    day: 16,
    technique: 'planning',
    minutes: 3,
    story:
      'The carrier tries a new recording, a friendly one, offering you a free ride up. You say “No thanks” to the radio. Spare turns to see who you’re talking to.',
    variants: {
      cigarette: {
        title: 'Turn down a cigarette',
        body: 'Someone is going to hold out an open pack, and you’ll have about a second. “I’m trying to quit” invites a discussion. A short, cheerful answer followed by a change of subject usually ends it before anyone gets curious.',
        action:
          'Say “No thanks, I don’t smoke” aloud until it sounds boring, then add a question about their day.',
      },
      vape: {
        title: 'Turn down a friend’s vape',
        body: 'Vapes get passed around so casually that one can be in your hand before you’ve thought. It hardly seems to count when it’s someone else’s. The nicotine is the same, though, so decide now that you don’t even hold them.',
        action:
          'Put your hands in your pockets and say “No thanks, I quit” aloud, until it sounds ordinary.',
      },
      oral: {
        title: 'Turn down a friend’s can',
        body: 'The offer often comes without a word: a lid flipped, an arm stretched across the table. You can turn it down just as quietly. What catches people is the reflex, so give your hand its own move to make.',
        action: 'Practice a flat palm and “I’m good,” then reach for your gum. Run it five times.',
      },
    },
  },
  {
    day: 17,
    technique: 'routine',
    minutes: 5,
    story:
      'The sun sits on the ridge at noon and at midnight alike, and the days have been running together. You invent evening rounds: seals, heater, shutters. Spare follows you from door to door.',
    variants: {
      cigarette: {
        title: 'Bedtime without the last smoke',
        body: 'The last cigarette came with a look at the sky, a check of the door and a few minutes of nobody talking. No wonder bedtime feels abrupt. You can keep nearly the whole ceremony, perhaps from a different doorway.',
        action: 'Tonight, spend three quiet minutes at a window, then lock up and dim the lights.',
      },
      vape: {
        title: 'Give your evening an ending',
        body: 'One more video and one more puff could keep each other going until very late. With half of that loop gone, you have a chance to decide when the day is over. It helps to have something pleasant to go to.',
        action:
          'Set an alarm for half an hour before bed and label it with something you like, such as a shower or a chapter.',
      },
      oral: {
        title: 'Bedtime without the last one',
        body: 'Maybe there was always a last one after brushing, or one you dozed off with. Without it, the day doesn’t feel finished. A thorough clean makes a good replacement, because afterward you won’t want to put anything in your mouth.',
        action: 'Floss gently and brush for two full minutes tonight, then have only water.',
      },
    },
  },
  {
    day: 18,
    technique: 'environment',
    minutes: 5,
    story:
      'On the walk to the water tank, you always look up for the carrier as you pass the crater. The thaw has put a puddle in it. Today Spare drives straight in, and you’re too busy with the rescue to look.',
    variants: {
      cigarette: {
        title: 'Travel without lighting up',
        body: 'Maybe you had a cigarette on the walk to the bus, or always lit one at the same traffic light. A familiar trip has cues like that all along it. Something absorbing to listen to can carry you past several before you notice.',
        action: 'Download something you’ll only let yourself listen to on your most familiar trip.',
      },
      vape: {
        title: 'The urge when you step outside',
        body: 'If you vaped the moment you left work, class or a train, then walking out of a door has become a cue of its own. That urge is usually brief, and you know exactly when it’s coming, so you can have something ready.',
        action:
          'Choose the exit that gets you most. Next time through it, look up and find three things above eye level.',
      },
      oral: {
        title: 'Set off without the can',
        body: 'Seat belt, mirror, can. Or ticket, seat, can. Setting off has its own small routine, and your hand will keep following it for a while yet. Change what it finds in the cup holder or the front of your bag.',
        action:
          'Wipe out the place where you kept the can on trips, and stock it with water and mints.',
      },
    },
  },
  {
    day: 19,
    technique: 'planning',
    minutes: 4,
    story:
      'It’s party night on the carrier, and you can see the colored lights from here. You’re in a foul mood. You accuse Spare of breathing too loudly.',
    variants: {
      cigarette: {
        title: 'Plan your first night out',
        body: 'If you drink, a glass or two can bring on the wish for a cigarette and then hush the part of you that objects. Even sober, there’s the moment when everyone heads outside. Skipping a few evenings is reasonable. If you go, have that moment planned.',
        action: 'Write an if-then plan for when the smokers stand up.',
        feature: 'ifThenPlans',
      },
      vape: {
        title: 'Plan for a room full of vapes',
        body: 'At a friend’s place there may be three devices lying on the table, and after a drink or a long evening they start to look communal. Where you sit will matter more than how determined you felt on the way over.',
        action:
          'Make an if-then plan for when someone’s vape is within your reach, including where you’ll move to.',
        feature: 'ifThenPlans',
      },
      oral: {
        title: 'Plan for a night with friends',
        body: 'Nobody has to go outside to share a can, so on a social evening one can be under your lip before you’ve thought about it. If you drink, it happens faster still. Decide what you’ll do now, while it’s quiet.',
        action: 'Save an if-then plan for the moment a can comes out in company.',
        feature: 'ifThenPlans',
      },
    },
  },
  {
    day: 20,
    technique: 'routine',
    minutes: 5,
    story:
      'You rewire the corridor all day without a pause, and connect the last two wires to each other. The keeper’s entry for today is two words long: “Sit down.”',
    variants: {
      cigarette: {
        title: 'Keep taking your breaks',
        body: 'Plenty of people quit smoking and accidentally quit resting too. They work straight through, feel dreadful by midafternoon and conclude that they need a cigarette. You used to get several pauses a day, with air and a change of view.',
        action: 'Take a five-minute break at one of your old times, in a new place.',
      },
      vape: {
        title: 'Take a break without a vape',
        body: 'A stairwell, a bathroom, a minute in the car: vaping may have given you a dozen tiny escapes a day. You can miss those without missing the device. Being briefly unavailable is a fair thing to want.',
        action:
          'Slip away for three minutes to somewhere you never vaped, and do nothing useful there.',
      },
      oral: {
        title: 'Learn to take a break',
        body: 'You never had to stop for nicotine. It came along while you kept working, and a fresh one stood in for a rest. So when an urge arrives after an hour or two of effort, you may simply be tired.',
        action:
          'At the next mid-task craving, put everything down and leave the spot for five minutes.',
      },
    },
  },
  {
    day: 21,
    technique: 'acceptance',
    minutes: 4,
    story:
      'The recall signal has dropped to a murmur. Just a visit, it says, only for an hour. You check the lander’s manual. The carrier doesn’t sell one-hour tickets.',
    variants: {
      cigarette: {
        title: 'Answer “just one cigarette”',
        body: 'Three weeks in, the thought changes from “I need one” to “I could handle one.” It sounds calmer and so more believable. But the store won’t sell you one, and you know who would end up with the rest of the pack.',
        action: 'Write a one-line answer to “just one cigarette” that you could say half asleep.',
        reflectionPrompt: 'What’s your answer to “just one”?',
      },
      vape: {
        title: 'Answer “just one hit”',
        body: 'One hit sounds too small to matter, which is why the thought keeps coming back. Try to recall a time when one was all you wanted. You don’t have to argue with the thought or get rid of it. It’s enough to know what comes next.',
        action:
          'Write down what would really happen after one hit: that evening, the next day and a week later.',
        reflectionPrompt: 'Where has one hit led before?',
      },
      snus: {
        title: 'Answer “it’s only snus”',
        body: 'Sooner or later your mind points out that there are worse habits. That may be so, and you knew it when you decided to stop. Something about the cost, your gums or needing it every waking hour bothered you anyway.',
        action:
          'Finish this sentence in writing: “Even if there are worse things than snus, I want…”',
        reflectionPrompt: 'What bothered you enough to quit?',
      },
      pouch: {
        title: 'Answer “just a weak one”',
        body: 'Pouches come in so many strengths that there’s always a lower rung to bargain for. It looks like a compromise. Think back to the strength you started on, though, and how long it stayed enough for you.',
        action: 'Write down your first strength and daily count next to your last.',
        reflectionPrompt: 'What do those numbers say about a mild one?',
      },
    },
  },
];
