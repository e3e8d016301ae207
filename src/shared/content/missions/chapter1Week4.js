import { SOURCES } from '../sources';

export const CHAPTER_1_WEEK_4_MISSIONS = [
  {
    day: 22,
    technique: 'environment',
    minutes: 8,
    story:
      'Everything you brought still smells of the carrier. You wash it all and hang it in Lungs Bay, where Spare drives off wearing a sock.',
    variants: {
      cigarette: {
        title: 'Wash out the smell of smoke',
        body: 'As your sense of smell comes back, you may notice stale smoke on your coat, in the car or in the curtains. Sometimes it’s disgusting, and sometimes it sets off a craving. Either way, you’ll be better off without it.',
        action: 'Find the smokiest thing you wear and put it in the wash or out to air.',
      },
      vape: {
        title: 'Wipe off the vape film',
        body: 'Vapor leaves a faint, sticky film on windows, screens and the inside of a windshield. It builds too slowly to notice. Cleaning it off is oddly satisfying, and this time the glass is going to stay that way.',
        action: 'Clean the glass nearest to where you vaped most, then look at the cloth.',
      },
      snus: {
        title: 'Clean out the snus shelf',
        body: 'Snus leaves small traces: a stain on the sink, crumbs in a pocket seam, a can-shaped vacancy in the fridge. Each one is a reminder you pass several times a day. A quick pass with a sponge retires most of them.',
        action:
          'Clean the place where you stored your snus and put something you like eating there.',
      },
      pouch: {
        title: 'Hunt down stray pouches',
        body: 'Used pouches turn up for weeks, in the lint trap, in bottles, down the side of the seat. An unused one may be lying among them, and it’s better found now, on purpose, with a trash bag in your hand.',
        action:
          'Search under the bed, behind the desk and through one bag. Take what you find straight outside.',
      },
    },
  },
  {
    day: 23,
    technique: 'routine',
    minutes: 5,
    story:
      'Your hands don’t know what to do with the evenings. In the workshop you find a length of cord, worn soft from being knotted and unknotted by somebody else.',
    variants: {
      cigarette: {
        title: 'Keep your fingers busy',
        body: 'Tapping the pack, lighting up and flicking ash kept your hands occupied many times a day. They can feel restless even when you don’t want to smoke. A trick that’s slightly too hard will hold them longer than something you only squeeze.',
        action: 'Spend five minutes learning to walk a coin across your knuckles or spin a pen.',
      },
      vape: {
        title: 'Still patting your pockets?',
        body: 'You stand up and feel a jolt: where’s my vape? Then you remember. After so long keeping track of one small object, the checking carries on by itself. Let each false alarm remind you that there’s nothing to lose or charge anymore.',
        action:
          'Put a stone or a key ring in your vape pocket. Whenever your hand checks, hold it for one slow breath.',
      },
      oral: {
        title: 'Find something to fidget with',
        body: 'The can was a toy as well as a container, and you probably opened and shut it far more than you needed to. Fiddling with an empty one keeps reminding you of a full one, so find something else that clicks.',
        action:
          'Choose a small object that clicks or snaps, such as a carabiner or a pen, and carry it today.',
      },
    },
  },
  {
    day: 24,
    technique: 'review',
    minutes: 4,
    story:
      '“Left the hatch open. Was tired. Moved the latch.” The keeper records every near miss in the same level tone as the weather.',
    variants: {
      cigarette: {
        title: 'Learn from your closest call',
        body: 'Think of the moment you came closest to smoking, or did smoke. There’s no need to judge it. The useful details usually come an hour or two earlier: a skipped meal, an argument, agreeing to keep someone company outside.',
        action:
          'Trace the day of your closest call backward and find the earliest point where it could have gone differently.',
        reflectionPrompt: 'What set it up, and what would you change?',
      },
      vape: {
        title: 'Review a close call',
        body: 'Think of the time you came nearest to vaping, or went ahead. Blaming yourself won’t help with the next one, but the facts will. Where were you, how were you feeling, and how did a device come to be within reach?',
        action: 'Describe the moment in three short sentences, ending with a fix.',
        reflectionPrompt: 'What happened, why, and what’s the fix?',
      },
      oral: {
        title: 'Prepare for the next close call',
        body: 'Your shakiest moment so far might have been a long shift, or a friend’s can on the table. Whether or not you took one, it shows where your plan is thin. The same situation will probably come around again, and this time you can be ready.',
        action: 'Recall your shakiest moment so far and work out when that situation is next due.',
        reflectionPrompt: 'What will you have ready next time?',
      },
    },
  },
  {
    day: 25,
    technique: 'body',
    minutes: 4,
    story:
      'You put up a windmill, and the Energy Grid still sags at the same hour every afternoon. You take it apart twice looking for the fault, then find the keeper’s note: “It just does that.”',
    variants: {
      cigarette: {
        title: 'Get through the afternoon slump',
        body: 'Most people’s energy dips partway through the day. You used to meet the dip with a cigarette, which also involved getting up, going out and feeling the air on your face. Try the rest of that recipe by itself.',
        action:
          'When you next droop, get some outside air and a full glass of water before deciding anything.',
      },
      vape: {
        title: 'When you’re just tired',
        body: 'With a vape always in your hand, you could answer every yawn with a hit. So now, feeling tired can feel like needing to vape. Before you treat it as a craving, see what a few minutes of real rest will do.',
        action:
          'Set a four-minute timer, put the phone face down and close your eyes somewhere safe.',
      },
      snus: {
        title: 'Plan around your low hour',
        body: 'Snus could sit under your lip for an hour, keeping you going through the dullest part of the day. Without it, you may notice your energy rising and dipping again. The dips tend to come at the same times, so you can plan around them.',
        action: 'Name your lowest hour and move one easy, active job into it.',
      },
      pouch: {
        title: 'When you miss the kick',
        body: 'A strong pouch came with a burn and a rush, and on a flat afternoon you may miss both. Energy drinks are a tempting replacement, but they can cost you sleep. Cold water gives you a jolt too, and it’s free.',
        action: 'Splash your face with cool water, then chew the strongest mint you can find.',
      },
    },
  },
  {
    day: 26,
    technique: 'support',
    minutes: 4,
    story:
      'You climb the mast and get its lamp working. From the top, the radio picks up faint voices from this side of the mountains: other pilots, at other outposts, having the same week.',
    variants: {
      cigarette: {
        title: 'Find other people quitting',
        body: 'Smoking comes with company, since anyone by the door is good for two minutes of talk. Quitting can feel lonely by comparison. Other people are going through it right now, though, and some have left short, anonymous messages on Beacon.',
        action: 'Open Beacon and send support to a signal that sounds like your week.',
        feature: 'beacon',
      },
      vape: {
        title: 'Yes, it’s really this hard',
        body: 'People who never vaped can be baffled that quitting something watermelon-flavored takes any effort. If you’ve been playing it down, you may be getting less credit than you need. Other pilots won’t need it explained to them.',
        action: 'Post one honest line on Beacon about the hardest part so far.',
        feature: 'beacon',
      },
      oral: {
        title: 'Pass on a tip that worked',
        body: 'Most quitting advice is written about cigarettes, and you’ve had to translate it as you go. What you’ve worked out about gum, long meetings and restless jaws is scarce information. Somebody on their second day could use it.',
        action: 'Share one practical tip on Beacon.',
        feature: 'beacon',
      },
    },
  },
  {
    day: 27,
    technique: 'environment',
    minutes: 3,
    story:
      'The outpost owns one movie. You and Spare watch it in the galley, and at the slow part you’re on your feet before you know why. You make tea.',
    variants: {
      cigarette: {
        title: 'Watch TV without smoke breaks',
        body: 'An episode ends and you’re halfway to the door before you remember. Smoking divided your evenings into parts, and each break still brings an urge. It helps to have a small job saved up, so that getting off the couch leads somewhere.',
        action:
          'Line up two tiny intermission jobs for tonight, like watering a plant or packing tomorrow’s lunch.',
      },
      vape: {
        title: 'Screen time without the vape',
        body: 'Ads, loading screens and game lobbies are all ten-second waits, and the vape fit into every one. They’re too short for a real activity. One small movement, the same every time, is enough to fill the gap.',
        action:
          'Pick a ten-second move, like a shoulder roll, and use it at every pause in your next screen session.',
      },
      oral: {
        title: 'Movie night with an empty lip',
        body: 'A movie or a long game used to begin with getting comfortable and putting one in. The urge comes in the first few minutes and often fades once you’re absorbed. You mainly need something to get you past the opening scene.',
        action:
          'Set out something slow, like seeds in the shell or a hot drink, before you press play.',
      },
    },
  },
  {
    day: 28,
    technique: 'acceptance',
    minutes: 5,
    story:
      'The carrier crosses the sky with every window lit, and you can pick out the one that was yours. You watch until it’s gone. Then you do your rounds.',
    variants: {
      cigarette: {
        title: 'It’s all right to miss smoking',
        body: 'Cigarettes were there for the breakups, the night shifts and the good news. Feeling sad about them doesn’t mean you chose wrong. Withdrawal has usually faded by about now, so if your mood is staying low, tell a clinician.',
        action: 'Write down one thing you miss about smoking and let it stand without arguing.',
        reflectionPrompt: 'What do you miss, and what are you glad to be rid of?',
        source: SOURCES.withdrawalCourse,
      },
      vape: {
        title: 'It’s all right to miss vaping',
        body: 'Few things have spent as much time in your hand as that device. It’s natural to miss it, even as withdrawal winds down, and missing it doesn’t mean you chose wrong. If anxiety or low mood isn’t easing by now, tell a clinician.',
        action:
          'Spend five minutes with something else that comforts you, such as a pet, a blanket or a familiar voice.',
        reflectionPrompt: 'When do you most feel its absence?',
        source: SOURCES.withdrawalCourse,
      },
      oral: {
        title: 'It’s all right to miss the can',
        body: 'It was a small comfort you could have in the middle of anything, with nobody the wiser. Days can feel a little bare without that. Some wistfulness at four weeks is ordinary. A low mood that stays is worth taking to a clinician.',
        action:
          'Choose a new private comfort for your day, like good socks or a photo in your pocket.',
        reflectionPrompt: 'What did it get you through?',
      },
    },
  },
  {
    day: 29,
    technique: 'identity',
    minutes: 3,
    story:
      'The outpost’s computer has been calling you VISITOR since you arrived. You find the setting, think about it and type RESIDENT.',
    variants: {
      cigarette: {
        title: 'Ex-smoker or nonsmoker?',
        body: 'Some form will soon ask whether you smoke. Ex-smoker honors the effort, while nonsmoker closes the subject, and either may feel like a borrowed jacket at first. You’re allowed to start wearing one before it fits.',
        action: 'Try both words aloud in a sentence about yourself and keep the one you like.',
        reflectionPrompt: 'What do you call yourself now?',
      },
      vape: {
        title: 'Say “I used to vape”',
        body: '“I’m quitting vaping” describes a struggle that’s still open. “I used to vape” is a mildly interesting fact about you, like a town you once lived in. See how the second one feels, even if it seems early.',
        action: 'Use the words “I used to vape” once today, in a message or out loud.',
        reflectionPrompt: 'How did it feel to say it?',
      },
      oral: {
        title: 'When someone asks you for one',
        body: 'Perhaps you were the one who always had a can, and people still come to you when they run out. “I’m out” leaves room for next time. “I don’t use it anymore” tells them, and you, that something has changed.',
        action: 'Decide what you’ll answer when someone asks if you’ve got one, and say it once.',
        reflectionPrompt: 'What would you rather be known for?',
      },
    },
  },
  {
    day: 30,
    technique: 'review',
    minutes: 5,
    story:
      'The sun lifts clear of the ridge, and the outpost holds its heat. Inside the logbook’s cover you find an envelope of unlabeled seeds. You press one into a mug of soil and set it in the light while Spare supervises.',
    variants: {
      cigarette: {
        title: 'Look back on your first month',
        body: 'A month ago, a morning without smoking was hard to picture. Since then you’ve been through meals, bad nights and weekends, and found your own ways to handle them. The details will fade quickly, so get them down while they’re fresh.',
        action: 'Name the three things that did most to get you here, so you keep doing them.',
        reflectionPrompt: 'What was the first week really like, and what got you through?',
      },
      vape: {
        title: 'One month off the vape',
        body: 'At some point this month you probably went a whole hour without thinking of vaping, and didn’t notice. As it gets easier, you’ll forget how hard the start was. An account in your own words will be useful if going back ever seems harmless.',
        action: 'Write an honest account of the early days while you still remember them.',
        reflectionPrompt: 'What was hardest at the start, and what is already easier?',
      },
      oral: {
        title: 'One month off the can',
        body: 'In the first days, you noticed your empty lip every few minutes. By now there may be whole hours when you don’t. Change that gradual is easy to overlook, and it shows best when you put then and now next to each other.',
        action: 'Record how Day 3 felt and how today feels, side by side.',
        reflectionPrompt: 'What has changed between Day 3 and now?',
      },
    },
  },
];
