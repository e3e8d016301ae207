import { SOURCES } from '../sources';

export const CHAPTER_1_WEEK_4_MISSIONS = [
  {
    day: 22,
    technique: 'environment',
    minutes: 8,
    variants: {
      cigarette: {
        title: 'So that’s how the coat smells',
        body: 'As your nose recovers, it starts delivering some awkward news about your belongings. Stale smoke can put you off or set you off, depending on the hour. Either way, it doesn’t need to follow you around any longer.',
        action: 'Find the smokiest thing you wear and put it in the wash or out to air.',
      },
      vape: {
        title: 'Wipe off the haze',
        body: 'Vapor leaves a faint, sticky film on windows, screens and the inside of a windshield. It builds too slowly to notice. Cleaning it off is oddly satisfying, and this time the glass is going to stay that way.',
        action: 'Clean the glass nearest to where you vaped most, then look at the cloth.',
      },
      snus: {
        title: 'Reclaim the fridge shelf',
        body: 'Snus leaves small traces: a stain on the sink, crumbs in a pocket seam, a can-shaped vacancy in the fridge. Each one is a reminder you pass several times a day. A quick pass with a sponge retires most of them.',
        action:
          'Clean the place where you stored your snus and put something you like eating there.',
      },
      pouch: {
        title: 'The little white strays',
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
    variants: {
      cigarette: {
        title: 'Two unemployed fingers',
        body: 'Tapping the pack, rolling, flicking ash: your hands had a skilled trade and were laid off without notice. They’d take almost any work. A trick that’s slightly too hard will hold them longer than something you only squeeze.',
        action: 'Spend five minutes learning to walk a coin across your knuckles or spin a pen.',
      },
      vape: {
        title: 'The phantom vape',
        body: 'You stand up and feel a jolt: where is it? Then you remember. After so much time guarding one small object, the tracking system keeps running by itself. You can treat each false alarm as a small piece of good news.',
        action:
          'Pat your pocket on purpose, say “nothing to lose” and stretch your fingers wide. Repeat whenever it happens.',
      },
      oral: {
        title: 'Tap, twist, click',
        body: 'The can was a toy as well as a container, and you probably opened and shut it far more than you needed to. Keeping an empty one to fiddle with keeps the whole sequence warm. Find a different click.',
        action:
          'Choose a pocket object with a good action, such as a carabiner or a pen, and carry it today.',
      },
    },
  },
  {
    day: 24,
    technique: 'review',
    minutes: 4,
    variants: {
      cigarette: {
        title: 'Your closest call',
        body: 'The keeper’s logbook records every near miss in the same level tone as the weather. Try that with the moment you came closest to smoking, or did. The useful details are usually an hour or two upstream of the cigarette.',
        action:
          'Trace that day backward and find the earliest point where it could have gone differently.',
        reflectionPrompt: 'What set it up, and what would you change?',
      },
      vape: {
        title: 'Incident report, no blame',
        body: '“Left the hatch open. Was tired. Moved the latch.” The keeper’s entries never waste a word on shame. Think of when you nearly vaped, or went ahead. A device had to be within reach, so how did it get there?',
        action: 'Describe the moment in three short sentences, ending with a fix.',
        reflectionPrompt: 'What happened, why, and what’s the fix?',
      },
      oral: {
        title: 'Where the seal nearly went',
        body: 'The logbook has a page headed “Almost,” and it’s the most thumbed in the book. Your own entry might be a long shift or a friend’s can on the table. Whether or not you took one, it shows where to reinforce.',
        action: 'Recall your shakiest moment so far and work out when that situation is next due.',
        reflectionPrompt: 'What will you have ready next time?',
      },
    },
  },
  {
    day: 25,
    technique: 'body',
    minutes: 4,
    variants: {
      cigarette: {
        title: 'The midday sag',
        body: 'Most people’s energy dips partway through the day. You used to meet the dip with a cigarette, which also involved getting up, going out and feeling the air on your face. Try the rest of that recipe by itself.',
        action:
          'When you next droop, get some outside air and a full glass of water before deciding anything.',
      },
      vape: {
        title: 'Tired is just tired',
        body: 'With a stimulant always in your hand, you could paper over every yawn. Now you’re getting honest readings from the Energy Grid, and some of them are low. A few minutes of real rest may do more than you expect.',
        action:
          'Set a four-minute timer, put the phone face down and close your eyes somewhere safe.',
      },
      snus: {
        title: 'No slow drip today',
        body: 'Snus could sit there for an hour, keeping you level through the dullest part of the day. Without it you may notice hills and dips again. They tend to keep a schedule, and you can arrange your chores around it.',
        action: 'Name your lowest hour and move one easy, active job into it.',
      },
      pouch: {
        title: 'Missing the kick',
        body: 'A strong pouch announced itself with a burn and a rush, and a flat afternoon can make you nostalgic for both. Energy drinks will volunteer for the role and may cost you sleep. Cold is quick and free.',
        action: 'Splash your face with cool water, then chew the strongest mint you can find.',
      },
    },
  },
  {
    day: 26,
    technique: 'support',
    minutes: 4,
    variants: {
      cigarette: {
        title: 'A new smoking-area crowd',
        body: 'Smokers get an instant fellowship: anyone by the door is good for two minutes of talk. Quitting can feel solitary by comparison. There are other people tonight not standing by other doors, and some of them have left messages.',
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
        title: 'Others with an empty lip',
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
    variants: {
      cigarette: {
        title: 'When the credits roll',
        body: 'An episode ends and your legs start for the door. Smoking chopped the evening into segments, and the seams still tug. It helps to have a small errand saved up, so that getting off the couch leads somewhere.',
        action:
          'Line up two tiny intermission jobs for tonight, like watering a plant or packing tomorrow’s lunch.',
      },
      vape: {
        title: 'Loading screens',
        body: 'The ad break, the lobby, the spinning wheel: screens are full of ten-second holes, and the vape fit every one. They’re too short for a real activity. A single movement, always the same, is about the right size.',
        action:
          'Pick a ten-second move, like a shoulder roll, and use it at every pause in your next screen session.',
      },
      oral: {
        title: 'Settling in',
        body: 'A movie or a long game used to begin with getting comfortable, and that included your lip. The urge comes in the first few minutes and often fades once you’re absorbed. You mainly need to cover the opening scene.',
        action:
          'Set out something slow, like seeds in the shell or a hot drink, before you press play.',
      },
    },
  },
  {
    day: 28,
    technique: 'acceptance',
    minutes: 5,
    variants: {
      cigarette: {
        title: 'Missing bad company',
        body: 'Cigarettes were there for the breakups, the night shifts and the good news. Feeling sad about them doesn’t mean you chose wrong. Withdrawal has usually faded by about now, so if your mood is staying low, tell a clinician.',
        action: 'Write down one thing you miss about smoking and let it stand without arguing.',
        reflectionPrompt: 'What do you miss, and what are you glad to be rid of?',
        source: SOURCES.withdrawalCourse,
      },
      vape: {
        title: 'The comfort object',
        body: 'Few things have spent as much time in your hand as that device. It’s natural to feel a bit unaccompanied without it, even as withdrawal winds down. If anxiety or low mood isn’t easing by now, a clinician should hear about it.',
        action:
          'Spend five minutes with something else that comforts you, such as a pet, a blanket or a familiar voice.',
        reflectionPrompt: 'When do you most feel its absence?',
        source: SOURCES.withdrawalCourse,
      },
      oral: {
        title: 'A private thing, gone',
        body: 'It was a small comfort you could have in the middle of anything, with nobody the wiser. Days can feel a little bare without that. Some wistfulness at four weeks is ordinary. A low mood that stays is worth taking to a clinician.',
        action:
          'Choose a new small secret for your day, like good socks or a photo in your pocket.',
        reflectionPrompt: 'What did it get you through?',
      },
    },
  },
  {
    day: 29,
    technique: 'identity',
    minutes: 3,
    variants: {
      cigarette: {
        title: 'Which box do you check?',
        body: 'Some form will soon ask whether you smoke. Ex-smoker honors the effort, while nonsmoker closes the subject, and either may feel like a borrowed jacket at first. You’re allowed to start wearing one before it fits.',
        action: 'Try both words aloud in a sentence about yourself and keep the one you like.',
        reflectionPrompt: 'What do you call yourself now?',
      },
      vape: {
        title: 'Try the past tense',
        body: '“I’m quitting vaping” describes a struggle that’s still open. “I used to vape” is a mildly interesting fact about you, like a town you once lived in. See how the second one feels, even if it seems early.',
        action: 'Use the words “I used to vape” once today, in a message or out loud.',
        reflectionPrompt: 'How did it feel to say it?',
      },
      oral: {
        title: 'The ring on your pocket',
        body: 'A can wears its outline into jeans, and into a reputation too. Perhaps you were the one who always had some. Both marks fade with ordinary use, and you get a say in what people know you for next.',
        action: 'Decide what you’ll answer when someone asks if you’ve got one, and say it once.',
        reflectionPrompt: 'What would you rather be known for carrying?',
      },
    },
  },
  {
    day: 30,
    technique: 'review',
    minutes: 5,
    variants: {
      cigarette: {
        title: 'A month of clear air',
        body: 'The outpost holds its air and its heat. You take off your helmet, find an envelope of seeds tucked in the logbook and press one into a mug of soil. A month ago, a morning without smoking was hard to picture.',
        action: 'Name the three things that did most to get you here, so you keep doing them.',
        reflectionPrompt: 'What was the first week really like, and what got you through?',
      },
      vape: {
        title: 'Thirty days unplugged',
        body: 'Every room has a working light. Inside the logbook’s cover you discover an envelope of unlabeled seeds, and you plant one in a mug while Spare supervises. Somewhere this month you went a whole hour without thinking of vaping, and missed the occasion.',
        action: 'Write an honest account of the early days while you still remember them.',
        reflectionPrompt: 'What was hardest at the start, and what is already easier?',
      },
      oral: {
        title: 'One month, no lid',
        body: 'The base is warm enough for bare hands. You shake a seed from an envelope the keeper left and plant it in a mug. Your lip has had a month to get used to being a lip, and some hours it probably forgets to complain.',
        action: 'Record how Day 3 felt and how today feels, side by side.',
        reflectionPrompt: 'What has changed between Day 3 and now?',
      },
    },
  },
];
