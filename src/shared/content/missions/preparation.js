import { SOURCES } from '../sources';

export const PREPARATION_MISSIONS = [
  {
    day: -20,
    technique: 'identity',
    minutes: 4,
    title: 'Why are you quitting?',
    story:
      'From the carrier’s window, the outpost is one speck on a dark planet. You’ve looked at it most nights for years. Tonight you put your name down for a lander.',
    body: 'A broad reason like health is true, but it’s hard to hold on to in the middle of a craving. A specific one is easier: a person, a trip you want to afford, a moment when you were sick of needing it.',
    action: 'Add one reason for quitting that nobody else could have written.',
    feature: 'reasons',
  },
  {
    day: -19,
    technique: 'review',
    minutes: 3,
    story:
      'The descent form asks how you spend your day. You expect it to take a minute, and you’re still writing when the corridor lights dim.',
    variants: {
      cigarette: {
        title: 'Which cigarettes matter most?',
        body: 'A day’s cigarettes are far from equal. A few feel essential, and the rest get lit because the bus is late or someone else stood up. Knowing which is which tells you where to spend your planning.',
        action: 'List yesterday’s cigarettes from memory and circle the three you’d fight for.',
      },
      vape: {
        title: 'Notice what makes you vape',
        body: 'A vape has no natural end, so it can spread through a day without leaving a memory. Counting puffs is close to hopeless. It’s easier to notice what you were doing just before the device appeared in your hand.',
        action:
          'Wrap a rubber band around your vape. The next five times you feel it, note what was happening.',
      },
      oral: {
        title: 'Find the hours you go without',
        body: 'Because you can use it almost anywhere, you may have more hours with something under your lip than without. The gaps are worth finding. They show where you already manage with nothing, and those stretches can be widened.',
        action:
          'Draw yesterday as a line, and shade the hours when you had something under your lip.',
      },
    },
  },
  {
    day: -18,
    technique: 'medication',
    minutes: 5,
    story:
      'The ship’s medic has cleared hundreds of people for landing. She says the ones who come to her early leave with a better kit.',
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
        title: 'Ask a pharmacist what helps',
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
    title: 'Learn from your last try',
    story:
      'The archive keeps a record of every descent, including those that turned back. Many of the names appear three or four times before the word “landed.”',
    body: 'Any time you went without nicotine has something to tell you, whether it was a serious attempt or one long flight. Something kept you going for a while, and something ended it. Both are likely to turn up again.',
    action: 'Think back to your longest stretch without nicotine and pick one thing to reuse.',
    reflectionPrompt: 'What helped then, and what brought it to an end?',
  },
  {
    day: -16,
    technique: 'planning',
    minutes: 5,
    title: 'What does nicotine do for you?',
    story:
      'You list what the carrier does for you: heat, meals, somewhere to be at three o’clock. It’s a shorter list than you thought, and the outpost has a stove.',
    body: 'You’ve had your reasons for using. Maybe it gets you out of the room, gets you started on work or marks the end of a chore. You’ll still need those things after Day 0, so it pays to find other ways to get them now.',
    action: 'List three jobs nicotine does for you, with one possible replacement beside each.',
    reflectionPrompt: 'Which job will be hardest to fill?',
  },
  {
    day: -15,
    technique: 'support',
    minutes: 3,
    title: 'Tell one person your date',
    story:
      'Every lander needs one person listening on its frequency. The form has a single line for the name, and you know whose it is before you find a pen.',
    body: 'The best person to tell is whoever you could text after a bad day without rehearsing first. That may not be the person closest to you. People help better with instructions, so say whether you want questions, distraction or peace.',
    action: 'Send one person your quit date and one thing they can do that week.',
  },
  {
    day: -14,
    technique: 'reward',
    minutes: 4,
    title: 'Give the money somewhere to go',
    story:
      'The purser prints out everything you’ve paid to live aboard. The paper reaches the floor. You turn it over and start a wish list on the back.',
    body: 'Small amounts you stop spending tend to dissolve into groceries and bills, and then quitting seems to have paid nothing. Decide now what the first of it is for. Something you could reach within a month works well.',
    action: 'Set a savings goal for something you’d be a little excited to own or do.',
    feature: 'savingsGoal',
  },
  {
    day: -13,
    technique: 'environment',
    minutes: 4,
    story:
      'You close up one room of your quarters and hand in the key. For a day or two you keep walking to its door.',
    variants: {
      cigarette: {
        title: 'Close one smoking spot',
        body: 'The places where you smoke become cues, until just standing there brings on the urge. You can retire them one at a time before your date. Then on Day 0 there’s already somewhere you’re used to being without a cigarette.',
        action: 'Pick one regular spot, remove its ashtray and stop smoking there from today.',
      },
      vape: {
        title: 'Keep the vape out of reach',
        body: 'Much of vaping happens because the device is six inches away. Make it a walk, and some of those puffs won’t seem worth getting up for. You’ll also find out how an empty pocket feels while the stakes are low.',
        action:
          'Choose an inconvenient place, away from children and pets, and keep your vape there between uses.',
      },
      oral: {
        title: 'Keep the can out of reach',
        body: 'With the can in your pocket, the lid is open before you’ve decided anything. Having to get up for it gives you a moment to choose. Whether you’re cutting down or stopping all at once, that pause is good practice.',
        action: 'Move the can somewhere you have to walk to, out of reach of children and pets.',
      },
    },
  },
  {
    day: -12,
    technique: 'planning',
    minutes: 4,
    title: 'Lighten your first week',
    story:
      'Through the telescope, every landing site has rocks in it. You pick the one nearest the outpost and mark the three biggest.',
    body: 'There’s no perfect week to quit, and waiting for one can take years. Keep your date and make that week as easy as you can. Withdrawal tends to peak around the third day, so clear that one first.',
    action:
      'Open your calendar at Day 0 and move, shrink or hand off one demanding thing that week.',
    source: SOURCES.withdrawalCourse,
  },
  {
    day: -11,
    technique: 'acceptance',
    minutes: 5,
    title: 'Make one urge wait',
    story:
      'A chime calls everyone to the supply deck, as it does all day long. For once you stay in your seat to see what happens. After a while it stops.',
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
    title: 'Save a quitline number',
    story:
      'On the lander’s radio you find a channel marked FLIGHT DESK. Someone answers at once. She has talked down thousands of pilots and doesn’t think your question is silly.',
    body: 'Quit coaches have heard every version of this, including the ninth attempt and the secret habit. You can contact one on a good day, with nothing more urgent than a question. It’s easier the second time, when you may need it more.',
    action: 'Look up the quit service for your country and save it in your phone.',
    feature: 'helplines',
  },
  {
    day: -9,
    technique: 'planning',
    minutes: 5,
    title: 'Try SOS before you need it',
    story:
      'In the simulator, every alarm goes off at once and you land upside down in a lake. On the second run you know where the switches are.',
    body: 'Nobody reads instructions well in the middle of a strong craving. SOS takes you through one in a few minutes, a step at a time. Try it at a calm moment, and it will be familiar when you need it.',
    action: 'Open SOS and follow one session to the end.',
    feature: 'sos',
  },
  {
    day: -8,
    technique: 'environment',
    minutes: 4,
    story:
      'The supply deck offers you a very good price on a year’s provisions. You say you’re leaving in eight days. They offer you a better one.',
    variants: {
      cigarette: {
        title: 'Run out of cigarettes on time',
        body: 'Leftover cigarettes make a persuasive case for moving a quit date, since it seems a shame to waste them. Buy only what you’ll need until then. Count the spares in the closet, and tell any friend who brings you cheap packs to stop.',
        action:
          'Work out the most you’ll need before Day 0 and write that limit on your current pack.',
      },
      vape: {
        title: 'Cancel your vape orders',
        body: 'A box of pods or liquid landing on your doorstep on Day 4 would be terrible timing, and it’s avoidable. Stores make reordering effortless on purpose. Spend a few minutes making it a nuisance again while you’re feeling decisive.',
        action:
          'Cancel any repeat vape order and remove your saved card, or throw out the shop’s loyalty card.',
      },
      oral: {
        title: 'Stop buying in bulk',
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
    title: 'Make your first if-then plan',
    story:
      'You tape a card above the lander’s controls. If the left engine coughs, open valve two. If the window fogs, trust the dial.',
    body: 'In studies of quitting smoking, people who made if-then plans were more likely to succeed, and the method suits any habit. The trick is being exact. “If I finish dinner, then I’ll start the dishes” leaves nothing to work out in the moment.',
    action: 'Write an if-then plan for the time of day you’re most worried about.',
    feature: 'ifThenPlans',
    source: SOURCES.ifThenPlans,
  },
  {
    day: -6,
    technique: 'acceptance',
    minutes: 3,
    title: 'What withdrawal will be like',
    story:
      'The forecast for entry is in: rough air at first, worst on the third day, then slowly clearing. You read it twice and tighten a strap.',
    body: 'Withdrawal usually starts within a day, peaks near the third and fades over three or four weeks. You may be irritable, foggy, restless or awake at odd hours. If you’ve had depression or anxiety, tell your clinician what you’re planning.',
    action: 'Put a kind note to yourself in your calendar for Day 3.',
    reflectionPrompt: 'Which part worries you most, and what would make it easier?',
    source: SOURCES.withdrawalCourse,
  },
  {
    day: -5,
    technique: 'environment',
    minutes: 5,
    story:
      'There’s room in the lander for one small bag. You pack it, unpack it and make space for the mints.',
    variants: {
      cigarette: {
        title: 'Pack a craving kit',
        body: 'A cigarette occupies your fingers, your mouth and about five minutes. No single substitute covers all of that, so carry a few. Keep them exactly where the pack lives, because that’s where your hand is going to look.',
        action:
          'Gather gum or toothpicks, something to fidget with and any medication you’ve been advised to use.',
      },
      vape: {
        title: 'Find a stand-in for the vape',
        body: 'Think about what you’d miss first: the cold hit, the sweetness, the pull or the weight in your palm. Ice water through a straw covers a surprising amount of it. A chunky pen or a smooth stone can handle the rest.',
        action: 'Try three substitutes from around your home and put the winner in your pocket.',
      },
      oral: {
        title: 'Find a stand-in for the can',
        body: 'Your lip is used to pressure and a tingle, and at first you’ll notice all day that they’re gone. Sugar-free gum can be chewed soft and tucked into the same place. Strong mint or ginger gives some of the bite.',
        action: 'Test one nicotine-free substitute now and stock it wherever you keep a can.',
      },
    },
  },
  {
    day: -4,
    technique: 'support',
    minutes: 3,
    title: 'Ask friends not to offer',
    story:
      'Your bunkmates promise to keep your place free in case you come back. They mean it kindly. You ask them to give it to someone else.',
    body: 'Whoever offers you nicotine is being friendly, and they’ll keep offering unless you ask them not to. Make it clear that you don’t expect them to quit too. All you need is for them not to share.',
    action:
      'Tell the likeliest person: “I’m quitting. Please don’t offer, and say no if I ask nicely.”',
  },
  {
    day: -3,
    technique: 'body',
    minutes: 5,
    title: 'Stock up on easy food',
    story:
      'Nobody has cooked at the outpost in years. You load soup, crackers and more soup, and wedge the crate under your seat.',
    body: 'Prepare for the first few days the way you would for a cold. You won’t feel much like cooking, and hunger is easy to mistake for a craving. You’ll be glad of something crunchy and a dinner that only needs heating.',
    action: 'Write a short list of easy meals, snacks and drinks to have on hand by Day 0.',
  },
  {
    day: -2,
    technique: 'planning',
    minutes: 4,
    title: 'Know what to do if you slip',
    story:
      'The last page of the flight manual is headed “If you bounce.” It’s four lines long, and none of them says to go back up.',
    body: 'Aim for none at all, since one often leads to more. If it does happen, the next hour matters a great deal: get rid of the rest, log it and carry on that same day. Your base keeps everything you’ve built.',
    action: 'Write two sentences you’d want to read in the ten minutes after a slip.',
    reflectionPrompt: 'If I slip, what do I want to remember and do?',
    source: SOURCES.lapses,
  },
  {
    day: -1,
    technique: 'environment',
    minutes: 10,
    story:
      'You empty your locker, then the places you never told anyone about. The lander is fueled. You go to bed early and lie there listening to the carrier hum.',
    variants: {
      cigarette: {
        title: 'Clear out every cigarette',
        body: 'Tomorrow you’ll remember every cigarette you ever tucked away, so find them tonight. Try coat pockets, old bags, the glove box and the kitchen drawer. Don’t keep a pack for emergencies, because the first hard evening will feel like one.',
        action:
          'Before bed, soak any remaining cigarettes and throw them out with the lighters and ashtrays.',
      },
      vape: {
        title: 'Clear out every vape',
        body: 'By tomorrow night, an almost empty vape from the back of a drawer will look like treasure. Round up all of them, plus pods, bottles and chargers. Batteries don’t belong in household trash, and the liquid is poisonous to children and pets.',
        action:
          'Bag all your vape gear tonight, away from children and pets, and arrange to hand it to someone or take it to a drop-off.',
        source: SOURCES.poisoning,
      },
      oral: {
        title: 'Clear out every can',
        body: 'Cans end up everywhere: the nightstand, the gym bag, the fridge door, the desk. Tomorrow you’d be shaking each one, hoping for a rattle. Go around tonight with a trash bag, and take the empty ones too.',
        action:
          'Collect every can before bed and put them in an outdoor trash can that children and pets can’t open.',
      },
    },
  },
  {
    day: 0,
    technique: 'planning',
    minutes: 5,
    title: 'Just get to bedtime',
    story:
      'After years aboard the carrier, a ship that billed you for every hour, you’ve taken a lander down. Ahead of you in the dark is an empty outpost. A sunrise is due, and on this planet it takes a year.',
    body: 'You don’t have to feel ready, or be sure about the rest of your life. Today’s only job is to reach bedtime, one craving at a time. If an urge gets strong, open SOS.',
    action:
      'Get rid of whatever you have left, but keep any quit medication. Then tell one person that you’ve quit.',
    reflectionPrompt: 'What do you want to remember about today?',
  },
];
