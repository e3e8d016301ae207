import { SOURCES } from '../sources';

export const PREPARATION_MISSIONS = [
  {
    day: -20,
    technique: 'identity',
    minutes: 4,
    title: 'Why this planet',
    body: 'From the carrier’s window, the outpost is one dark speck. You’ll want a good reason for going. Broad ones like health tend to slide away during a craving, while a particular face or a particular morning stays put.',
    action: 'Add one reason for quitting that nobody else could have written.',
    feature: 'reasons',
  },
  {
    day: -19,
    technique: 'review',
    minutes: 3,
    variants: {
      cigarette: {
        title: 'Which ones matter?',
        body: 'A day’s cigarettes are far from equal. A few feel essential, and the rest get lit because the bus is late or someone else stood up. Knowing which is which tells you where to spend your planning.',
        action: 'List yesterday’s cigarettes from memory and circle the three you’d fight for.',
      },
      vape: {
        title: 'Catch the reach',
        body: 'A vape has no natural end, so it can spread through a day without leaving a memory. Counting puffs is close to hopeless. It’s easier to notice what you were doing just before the device appeared in your hand.',
        action:
          'Wrap a rubber band around your vape. The next five times you feel it, note what was happening.',
      },
      oral: {
        title: 'Hours under the lip',
        body: 'Because you can use it almost anywhere, you may have more hours with something under your lip than without. The gaps are worth finding. They show where you already manage with nothing, and those stretches can be widened.',
        action: 'Draw yesterday as a line and shade the hours when your lip was occupied.',
      },
    },
  },
  {
    day: -18,
    technique: 'medication',
    minutes: 5,
    variants: {
      cigarette: {
        title: 'Talk to a pharmacist early',
        body: 'Ask about nicotine replacement and prescription medicines now, while there’s time to start before quit day, and say so if you could be pregnant. Stopping smoking can raise the levels of certain medicines you already take, so your prescriber needs to know your date.',
        action:
          'Contact a pharmacist or clinician with your quit date and a list of your medicines.',
        source: SOURCES.drugInteractions,
      },
      vape: {
        title: 'Ask what helps with vaping',
        body: 'Research on quitting vapes is young, but early studies suggest a prescription medicine and text support programs may help. A clinician can say what suits you. Tell them if you could be pregnant, or if you used to smoke, since staying off cigarettes comes first.',
        action:
          'Photograph the strength on your vape’s label and ask a pharmacist or clinician about options.',
        source: SOURCES.vapingTreatment,
      },
      oral: {
        title: 'Take the can to an expert',
        body: 'Strengths vary enormously from one can to the next, so a pharmacist will want to see yours before suggesting anything. Mention other medicines, high blood pressure or a pregnancy. Using a treatment they recommend never counts as a slip.',
        action:
          'Note your brand, strength and daily amount, then ask a pharmacist or clinician what could help.',
      },
    },
  },
  {
    day: -17,
    technique: 'review',
    minutes: 4,
    title: 'Read the old flight records',
    body: 'Any time you went without nicotine has something to tell you, whether it was a serious attempt or one long flight. Something kept you going for a while, and something ended it. Both are likely to turn up again.',
    action: 'Think back to your longest stretch without nicotine and pick one thing to reuse.',
    reflectionPrompt: 'What helped then, and what brought it to an end?',
  },
  {
    day: -16,
    technique: 'planning',
    minutes: 5,
    title: 'Write its job description',
    body: 'You’ve had your reasons for using. Maybe it gets you out of the room, starts your brain or marks the end of a chore. Those jobs will still need doing after Day 0, so start looking for other applicants.',
    action: 'List three jobs nicotine does for you, with one possible replacement beside each.',
    reflectionPrompt: 'Which job will be hardest to fill?',
  },
  {
    day: -15,
    technique: 'support',
    minutes: 3,
    title: 'Choose your ground control',
    body: 'The best person to tell is whoever you could text after a bad day without rehearsing first. That may not be the person closest to you. People help better with instructions, so say whether you want questions, distraction or peace.',
    action: 'Send one person your quit date and one thing they can do that week.',
  },
  {
    day: -14,
    technique: 'reward',
    minutes: 4,
    title: 'Give the money somewhere to go',
    body: 'Small amounts you stop spending tend to dissolve into groceries and bills, and then quitting seems to have paid nothing. Decide now what the first of it is for. Something you could reach within a month works well.',
    action: 'Set a savings goal for something you’d be a little excited to own or do.',
    feature: 'savingsGoal',
  },
  {
    day: -13,
    technique: 'environment',
    minutes: 4,
    variants: {
      cigarette: {
        title: 'Close one smoking spot',
        body: 'Every place you smoke learns to ask you for a cigarette. You can retire them one at a time, ahead of the date, so that on Day 0 there’s already somewhere that has gone a while without asking.',
        action: 'Pick one regular spot, remove its ashtray and stop smoking there from today.',
      },
      vape: {
        title: 'Give it a parking space',
        body: 'Much of vaping happens because the device is six inches away. Make it a walk, and some of those puffs won’t seem worth getting up for. You’ll also find out how an empty pocket feels while the stakes are low.',
        action:
          'Choose an inconvenient place, away from children and pets, and keep your vape there between uses.',
      },
      oral: {
        title: 'Take the can off your person',
        body: 'With the can in your pocket, the lid is open before you’ve been consulted. A little distance puts a decision back in the sequence. Whether you’re cutting down or stopping all at once, that pause is good practice.',
        action: 'Move the can somewhere you have to walk to, out of reach of children and pets.',
      },
    },
  },
  {
    day: -12,
    technique: 'planning',
    minutes: 4,
    title: 'Survey the landing site',
    body: 'No week is perfectly flat, and waiting for one can keep you in orbit for years. Keep your date and clear what rocks you can. Withdrawal tends to peak around the third day, so look hardest there.',
    action:
      'Open your calendar at Day 0 and move, shrink or hand off one demanding thing that week.',
    source: SOURCES.withdrawalCourse,
  },
  {
    day: -11,
    technique: 'acceptance',
    minutes: 5,
    title: 'Five minutes late',
    body: 'If you usually answer an urge right away, you rarely get to see what it does next. Many people expect it to climb without limit. Run a small experiment today, with nothing riding on the result.',
    action:
      'When you next want nicotine, wait five minutes by the clock and watch what the urge does.',
    reflectionPrompt: 'What did you expect, and what happened?',
    source: SOURCES.urgeForecast,
  },
  {
    day: -10,
    technique: 'support',
    minutes: 3,
    title: 'People who do this all day',
    body: 'Quit coaches have heard every version of this, including the ninth attempt and the secret habit. You can contact one on a good day, with nothing more urgent than a question. It’s easier the second time, when you may need it more.',
    action: 'Look up the quit service for your country and save it in your phone.',
    feature: 'helplines',
  },
  {
    day: -9,
    technique: 'planning',
    minutes: 5,
    title: 'Run the simulator',
    body: 'Pilots practice emergencies on calm days, because nobody reads instructions well with an alarm going. SOS takes you through a craving in a few minutes. Try it now and your thumb will know the way when your head is busy.',
    action: 'Open SOS and follow one session to the end.',
    feature: 'sos',
  },
  {
    day: -8,
    technique: 'environment',
    minutes: 4,
    variants: {
      cigarette: {
        title: 'No more cartons',
        body: 'Leftover cigarettes make a persuasive case for moving a quit date, since it seems a shame to waste them. Arrange to run out on time. That includes the friend who brings you cheap packs and the spares in the closet.',
        action:
          'Work out the most you’ll need before Day 0 and write that limit on your current pack.',
      },
      vape: {
        title: 'Cancel the resupply',
        body: 'A box of pods or liquid landing on the doormat on Day 4 would be terrible timing, and it’s avoidable. Stores make reordering effortless on purpose. Spend a few minutes making it a nuisance again while you’re feeling decisive.',
        action:
          'Cancel any repeat vape order and remove your saved card, or throw out the shop’s loyalty card.',
      },
      oral: {
        title: 'Stop buying by the roll',
        body: 'Multipacks are cheaper per can, which is how people end up with a month’s supply and a reason to quit next month. From here on, the bargain is having nothing left over when your date comes.',
        action:
          'Count the cans you own, cancel any repeat order and buy no more than will get you to Day 0.',
      },
    },
  },
  {
    day: -7,
    technique: 'planning',
    minutes: 5,
    title: 'Decide it in advance',
    body: 'In studies of quitting smoking, people who made if-then plans were more likely to succeed, and the method suits any habit. The trick is being exact. “If I finish dinner, then I’ll start the dishes” leaves nothing to work out in the moment.',
    action: 'Write an if-then plan for the time of day you’re most worried about.',
    feature: 'ifThenPlans',
    source: SOURCES.ifThenPlans,
  },
  {
    day: -6,
    technique: 'acceptance',
    minutes: 3,
    title: 'The forecast for entry',
    body: 'Withdrawal usually starts within a day, peaks near the third and fades over three or four weeks. You may be irritable, foggy, restless or awake at odd hours. If you’ve had depression or anxiety, tell your clinician what you’re planning.',
    action: 'Put a kind note to yourself in your calendar for Day 3.',
    reflectionPrompt: 'Which part worries you most, and what would make it easier?',
    source: SOURCES.withdrawalCourse,
  },
  {
    day: -5,
    technique: 'environment',
    minutes: 5,
    variants: {
      cigarette: {
        title: 'Fill the pack’s pocket',
        body: 'A cigarette occupies your fingers, your mouth and about five minutes. No single substitute covers all of that, so carry a few. Keep them exactly where the pack lives, because that’s where your hand is going to look.',
        action:
          'Gather gum or toothpicks, something to fidget with and any medication you’ve been advised to use.',
      },
      vape: {
        title: 'Audition some stand-ins',
        body: 'Think about what you’d miss first: the cold hit, the sweetness, the pull or the weight in your palm. Ice water through a straw covers a surprising amount of it. A chunky pen or a smooth stone can handle the rest.',
        action: 'Try three substitutes from around your home and put the winner in your pocket.',
      },
      oral: {
        title: 'Something for the gap',
        body: 'Your lip is used to pressure and a tingle, and it will report their absence all day. Sugar-free gum can be chewed soft and parked in the same area. Strong mint or ginger gives some of the bite.',
        action: 'Test one nicotine-free substitute now and stock it wherever you keep a can.',
      },
    },
  },
  {
    day: -4,
    technique: 'support',
    minutes: 3,
    title: 'Tell the people who share',
    body: 'Whoever would lend you nicotine is being friendly, and they’ll go on being friendly unless you ask for something else. Make clear that you aren’t recruiting them. All you need is for their supply to be closed to you.',
    action:
      'Tell the likeliest person: “I’m quitting. Please don’t offer, and say no if I ask nicely.”',
  },
  {
    day: -3,
    technique: 'body',
    minutes: 5,
    title: 'Stock the galley',
    body: 'Prepare for the first few days the way you would for a cold. You won’t feel much like cooking, and hunger is easy to mistake for a craving. Future you would like something crunchy and a dinner that only needs heating.',
    action: 'Write a short list of easy meals, snacks and drinks to have on hand by Day 0.',
  },
  {
    day: -2,
    technique: 'planning',
    minutes: 4,
    title: 'Know the recovery procedure',
    body: 'Aim for none at all, since one often leads to more. If it does happen, the next hour matters a great deal: get rid of the rest, log it and carry on that same day. Your base keeps everything you’ve built.',
    action: 'Write two sentences you’d want to read in the ten minutes after a slip.',
    reflectionPrompt: 'If I slip, what do I want to remember and do?',
    source: SOURCES.lapses,
  },
  {
    day: -1,
    technique: 'environment',
    minutes: 10,
    variants: {
      cigarette: {
        title: 'The last sweep for packs',
        body: 'Tomorrow you’ll remember every cigarette you ever tucked away, with astonishing clarity. Get there first. Try coat pockets, old bags, the glove box and the kitchen drawer. A pack kept for emergencies tends to find itself an emergency.',
        action:
          'Before bed, soak any remaining cigarettes and throw them out with the lighters and ashtrays.',
      },
      vape: {
        title: 'Dead ones count too',
        body: 'By tomorrow night, an almost empty vape from the back of a drawer will look like treasure. Round up all of them, plus pods, bottles and chargers. Batteries don’t belong in household trash, and the liquid is poisonous to children and pets.',
        action:
          'Seal everything in a bag and take it to a drop-off, or hand it to an adult who will.',
        source: SOURCES.poisoning,
      },
      oral: {
        title: 'Every can, even the empties',
        body: 'Cans settle all over a life: the nightstand, the gym bag, the fridge door, the desk. Tomorrow you’d shake each one hoping for a rattle. Save yourself the tour by taking it tonight with a trash bag.',
        action:
          'Collect every can before bed and put them in an outdoor trash can that children and pets can’t open.',
      },
    },
  },
  {
    day: 0,
    technique: 'identity',
    minutes: 3,
    title: 'Touchdown',
    body: 'The engines cut out and the dust settles. It’s very dark, and you’re here. You don’t have to feel ready or sure about the whole year. Today’s work is reaching bedtime, one craving at a time, with SOS in your pocket.',
    action:
      'Say out loud, “I’ve quit, and I’m not having any today.” Then tell one person you’ve landed.',
    reflectionPrompt: 'What do you want to remember about today?',
  },
];
