export const CHAPTER_1_WEEK_3_MISSIONS = [
  {
    day: 15,
    technique: 'body',
    minutes: 5,
    variants: {
      cigarette: {
        title: 'Hungry all of a sudden',
        body: 'Under a tarp you find a three-wheeled rover marked SPARE. It wakes up and heads straight for the nearest outlet. You may sympathize. With no cigarettes between meals, food gets more interesting, and this is a poor month for a strict diet.',
        action:
          'Prepare a snack that comes in many small pieces and put it at the front of the fridge or cupboard.',
      },
      vape: {
        title: 'Grazing where you puffed',
        body: 'A small rover stenciled SPARE has rolled out of storage and now visits every outlet in the building. All-day vaping can turn into all-day nibbling in the same aimless way. Eat whenever you’re hungry, and stop what you’re doing long enough to enjoy it.',
        action: 'Put your next snack on a plate and sit down somewhere pleasant to eat it.',
      },
      oral: {
        title: 'The meal you used to skip',
        body: 'You get the outpost’s rover running. It says SPARE on its side, and all it needed was a charge. If something under your lip used to stand in for lunch, that hunger is back, and it can feel exactly like a craving.',
        action:
          'Find the longest gap between your meals and pack something to eat in the middle of it.',
      },
    },
  },
  {
    day: 16,
    technique: 'planning',
    minutes: 3,
    variants: {
      cigarette: {
        title: 'When the pack tilts your way',
        body: 'Someone is going to hold out an open pack, and you’ll have about a second. “I’m trying to quit” invites a discussion. A short, cheerful answer followed by a change of subject usually ends it before anyone gets curious.',
        action:
          'Say “No thanks, I don’t smoke” aloud until it sounds boring, then add a question about their day.',
      },
      vape: {
        title: '“Try this flavor”',
        body: 'Vapes get passed around so casually that one can be in your hand before you’ve thought. It hardly seems to count when it’s someone else’s. The nicotine is the same, though, so decide now that you don’t even hold them.',
        action:
          'Rehearse it with your hands in your pockets: “I’m off it, but what’s it supposed to taste like?”',
      },
      oral: {
        title: 'The open can',
        body: 'The offer often comes without a word: a lid flipped, an arm stretched across the table. You can turn it down just as quietly. What catches people is the reflex, so give your hand its own move to make.',
        action: 'Practice a flat palm and “I’m good,” then reach for your gum. Run it five times.',
      },
    },
  },
  {
    day: 17,
    technique: 'routine',
    minutes: 5,
    variants: {
      cigarette: {
        title: 'Locking up for the night',
        body: 'The last cigarette came with a look at the sky, a check of the door and a few minutes of nobody talking. No wonder bedtime feels abrupt. You can keep nearly the whole ceremony, perhaps from a different doorway.',
        action: 'Tonight, spend three quiet minutes at a window, then lock up and dim the lights.',
      },
      vape: {
        title: 'An evening with an ending',
        body: 'One more video and one more puff could keep each other going until very late. With half of that loop gone, you have a chance to decide when the day is over. It helps to have something pleasant to go to.',
        action:
          'Set an alarm for half an hour before bed and label it with something you like, such as a shower or a chapter.',
      },
      oral: {
        title: 'Close the mouth for the day',
        body: 'Maybe there was always a last one after brushing, or one you dozed off with. Your mouth needs a new sign that business is over. A thorough clean works well, because afterward you won’t want to put anything in it.',
        action: 'Floss gently and brush for two full minutes tonight, then have only water.',
      },
    },
  },
  {
    day: 18,
    technique: 'environment',
    minutes: 5,
    variants: {
      cigarette: {
        title: 'A trip measured in cigarettes',
        body: 'There was one for the walk to the stop, or one that got lit at the same traffic light. Regular trips are full of these invisible markers. Something absorbing in your ears can carry you past several before you notice.',
        action: 'Download something you’ll only let yourself listen to on your most familiar trip.',
      },
      vape: {
        title: 'Doorways',
        body: 'Out of the building, hit. Off the train, hit. If you topped up whenever you left a place where you couldn’t vape, exits have become a cue of their own. The urge is brief and very punctual, which makes it easy to meet.',
        action:
          'Choose the exit that gets you most. Next time through it, look up and find three things above eye level.',
      },
      oral: {
        title: 'One for the road',
        body: 'Seat belt, mirror, can. Or ticket, seat, can. Setting off has its own small checklist, and your hand will run it faithfully for weeks yet. Change what it finds in the cup holder or the front of your bag.',
        action: 'Wipe out the spot where the can traveled and stock it with water and mints.',
      },
    },
  },
  {
    day: 19,
    technique: 'planning',
    minutes: 4,
    variants: {
      cigarette: {
        title: 'The first night out',
        body: 'If you drink, a glass or two can bring on the wish for a cigarette and then hush the part of you that objects. Even sober, there’s the moment when everyone heads outside. Skipping a few evenings is reasonable. If you go, have that moment planned.',
        action: 'Write an if-then plan for when the smokers stand up.',
        feature: 'ifThenPlans',
      },
      vape: {
        title: 'A room full of vapes',
        body: 'At a friend’s place there may be three devices lying on the table, and after a drink or a long evening they start to look communal. Where you sit will matter more than how determined you felt on the way over.',
        action:
          'Make an if-then plan for finding a vape within reach, including where you’ll move to.',
        feature: 'ifThenPlans',
      },
      oral: {
        title: 'A drink without its partner',
        body: 'Nobody has to go outside to share a can, so on a social evening there’s no walk to the door in which to reconsider. If you drink, the gap gets shorter still. Do your reconsidering now, while it’s quiet.',
        action: 'Save an if-then plan for the moment a can comes out in company.',
        feature: 'ifThenPlans',
      },
    },
  },
  {
    day: 20,
    technique: 'routine',
    minutes: 5,
    variants: {
      cigarette: {
        title: 'You’re still owed the breaks',
        body: 'Plenty of people quit smoking and accidentally quit resting too. They work straight through, feel dreadful by midafternoon and conclude that they need a cigarette. You used to get several pauses a day, with air and a change of view.',
        action: 'Take a five-minute break at one of your old times, in a new place.',
      },
      vape: {
        title: 'The little disappearances',
        body: 'A stairwell, a bathroom, a minute in the car: vaping may have given you a dozen tiny escapes a day. You can miss those without missing the device. Being briefly unavailable is a fair thing to want.',
        action:
          'Slip away for three minutes to somewhere you never vaped, and do nothing useful there.',
      },
      oral: {
        title: 'Learn to take a break',
        body: 'You never had to stop for nicotine. It came along while you kept working, and a fresh one stood in for a rest. So the urge that arrives after an hour or two of effort may be plain tiredness asking in the only way it knows.',
        action:
          'At the next mid-task craving, put everything down and leave the spot for five minutes.',
      },
    },
  },
  {
    day: 21,
    technique: 'acceptance',
    minutes: 4,
    variants: {
      cigarette: {
        title: 'They come in twenties',
        body: 'Three weeks in, the thought changes from “I need one” to “I could handle one.” It sounds calmer and so more believable. But the store won’t sell you one, and you know who would end up with the rest of the pack.',
        action: 'Write a one-line answer to “just one cigarette” that you could say half asleep.',
        reflectionPrompt: 'What’s your answer to “just one”?',
      },
      vape: {
        title: 'The size of one hit',
        body: 'One hit sounds too small to matter, which is why it’s the request your brain keeps submitting. Try to recall a time when one was all you wanted. You can hear the request, find it understandable and leave it unanswered.',
        action: 'Write down what the second and third thoughts would be after “just one hit.”',
        reflectionPrompt: 'Where has one hit led before?',
      },
      snus: {
        title: '“It’s only snus”',
        body: 'Sooner or later your mind points out that there are worse habits. That may be so, and you knew it when you decided to stop. Something about the cost, your gums or needing it every waking hour bothered you anyway.',
        action:
          'Finish this sentence in writing: “Even if there are worse things than snus, I want…”',
        reflectionPrompt: 'What bothered you enough to quit?',
      },
      pouch: {
        title: '“A weak one wouldn’t count”',
        body: 'Pouches come in so many strengths that there’s always a lower rung to bargain for. It looks like a compromise. Think back to the strength you started on, though, and how long it stayed enough for you.',
        action: 'Write down your first strength and daily count next to your last.',
        reflectionPrompt: 'What do those numbers say about a mild one?',
      },
    },
  },
];
