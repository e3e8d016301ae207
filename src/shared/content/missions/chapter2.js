import { SOURCES } from '../sources';

export const CHAPTER_2_MISSIONS = [
  {
    day: 31,
    technique: 'review',
    minutes: 5,
    title: 'Find what still sets you off',
    story:
      'You walk the outpost with a piece of chalk, marking whatever drips or rattles. It comes to forty-one marks. Spare gets one too.',
    body: 'In the first weeks, almost anything could bring on a craving. By now the trouble has probably shrunk to a few particular moments in the day. Once you know which ones they are, you can work on them one at a time.',
    action:
      'Go through yesterday hour by hour and list the moments when you still wanted nicotine.',
    reflectionPrompt: 'Which three moments will you work on first?',
  },
  {
    day: 32,
    technique: 'body',
    minutes: 2,
    title: 'Get up at the same time',
    story:
      'The outpost has three clocks, and they disagree. You declare the one in the galley correct and teach Spare to ram the bunk at seven.',
    body: 'You can’t make yourself fall asleep, but you can choose when to get up. If withdrawal knocked your nights out of shape, a steady waking time gives them something to line up against. It also spares you the groggy late starts, when a craving is harder to shrug off.',
    action:
      'Pick a waking time you could keep on most days, including days off, and set the alarm.',
  },
  {
    day: 33,
    technique: 'routine',
    minutes: 4,
    title: 'Mark the end of the workday',
    story:
      'You’ve been tracking grit from the workshop into the soup. Today you fix the airlock bench, and sitting on it to take off your boots becomes your favorite minute.',
    body: 'Between the demands of the day and the demands of home, there used to be a few minutes with nicotine in them. Without those, you walk straight from one kind of pressure into another. You still need a pause in between, even if all you do is change your shoes.',
    action:
      'When today’s duties end, wash your hands and face and change one piece of clothing before anything else.',
  },
  {
    day: 34,
    technique: 'routine',
    minutes: 3,
    story:
      'You still pat your chest for your carrier pass before going outside. You hang the flashlight there instead, and after that the pat finds something.',
    variants: {
      cigarette: {
        title: 'Leave home without the pack',
        body: 'The pat-down at the front door had two extra beats in it, for the pack and the lighter. Without them you may leave home with a nagging sense of having forgotten something. Teach your hands the new count so they stop raising the matter.',
        action:
          'Go to your door and check for what you carry now five times, naming each item aloud.',
      },
      vape: {
        title: 'Clear out the old chargers',
        body: 'Leaving home used to involve arithmetic about charge, liquid and how long you’d be gone. There may still be a cable in your bag or by the couch that exists for no other purpose, quietly holding the vape’s seat.',
        action:
          'Track down the cables and cases that served your vape, and reassign or recycle them.',
      },
      oral: {
        title: 'Leave home without the can',
        body: 'You could tell how many were left by the sound, and you never went out without giving the can a shake. You may still feel you’ve forgotten something on the doorstep. Having something else to check can settle that feeling.',
        action: 'Put a small box of mints by your keys and give it a shake when you next leave.',
      },
    },
  },
  {
    day: 35,
    technique: 'body',
    minutes: 5,
    title: 'Eat a real breakfast',
    story:
      'By eleven every morning you’re ready to sell the planet. Behind the soup you discover a sack of oats, and today you make it to lunch quite fond of the place.',
    body: 'For lots of people, nicotine and a hot drink were the whole first meal. Take one away and you’re running until noon on the hot drink. If late morning is when you get shaky and snappish, you may just be hungry.',
    action: 'Set out something for tomorrow’s breakfast that takes under two minutes to make.',
  },
  {
    day: 36,
    technique: 'acceptance',
    minutes: 3,
    title: 'If you dream you slipped',
    story:
      '“Dreamed I was back on the carrier,” says the logbook. “Furious until I saw the ceiling.” You had the same dream on Tuesday.',
    body: 'Many people who quit have a vivid dream of using and wake up feeling guilty. It doesn’t mean you secretly want to go back. Your count is untouched, and the relief you feel on waking is a good guide to what you do want.',
    action: 'Leave a note by your bed that says “Only a dream. Still here.”',
    reflectionPrompt: 'Have you had the dream, and how did waking up feel?',
  },
  {
    day: 37,
    technique: 'environment',
    minutes: 4,
    title: 'If candy has taken over',
    story:
      'The emergency toffee was meant to last a year. You count the wrappers, put the tin on a higher shelf and get out the keeper’s deck of cards.',
    body: 'Candy may have gotten you through the first month, and it deserves thanks for that. If it now shows up on nicotine’s old schedule, nothing needs banning. Hunger should always be fed. Sometimes, though, it’s only your hands asking, and they’d be as happy with a deck of cards.',
    action: 'Put something to fiddle with beside your usual snack, so that you have a choice.',
  },
  {
    day: 38,
    technique: 'environment',
    minutes: 5,
    title: 'Fix one thing in your bedroom',
    story:
      'You refit the Sleep Quarters and finally tape over the status light that has blinked at you since landing. It takes four seconds.',
    body: 'Most bedrooms have some glow, draft or lump that you only remember when you’re too tired to deal with it. Cravings are easier to handle after a decent night, so go and find yours while you have the energy.',
    action: 'Lie on your bed for one minute, find the most annoying thing and fix it.',
    feature: 'base',
  },
  {
    day: 39,
    technique: 'reward',
    minutes: 4,
    title: 'The urge after a finished job',
    story:
      'The new shelf is level. On the carrier, a finished job meant a trip to the supply deck. Here you stand back with Spare, and you both look at the shelf.',
    body: 'Floor mopped, shelf up, bags unpacked, and here comes the urge, right on time. Nicotine was how you paid yourself for chores. Much of that pleasure lay in stopping to look at the finished job with nothing else to do, which is still available.',
    action:
      'Do one small chore, then spend a full minute looking at the result like a proud contractor.',
  },
  {
    day: 40,
    technique: 'routine',
    minutes: 5,
    title: 'Get through a long phone call',
    story:
      'A pilot three valleys over calls to talk about her water pump, at length. By the time she signs off, you’ve sorted every screw in the workshop.',
    body: 'A call ties up your attention and leaves the rest of you idle, which made it an ideal time for nicotine. If you’ve been dodging a favorite talker for that reason, find something for your hands to do and call them back.',
    action: 'Make a short call while doodling, folding laundry or matching socks.',
  },
  {
    day: 41,
    technique: 'body',
    minutes: 4,
    title: 'If your digestion has slowed',
    story:
      'The pipes have been sluggish since you landed. The keeper’s entry on the subject reads, in full, “Water. Patience. Do not use the big wrench.”',
    body: 'It rarely gets mentioned, but constipation may be part of withdrawal for some people. You’ll notice it most if nicotine was part of your morning. Fluids, fiber and moving around are the usual first steps. If things haven’t settled by now, ask a pharmacist, who has heard far worse today.',
    action: 'Drink a glass of water now and add fruit, beans or oats to one meal.',
    source: SOURCES.withdrawalSymptoms,
  },
  {
    day: 42,
    technique: 'body',
    minutes: 4,
    story:
      'You chalk the reading of every gauge on the wall, with the date, because nothing here ever seems to change. Then you look out the window. The snow beyond the hills has sunk far enough to uncover a roof.',
    variants: {
      cigarette: {
        title: 'Test your breath on the stairs',
        body: 'Circulation improves between two and twelve weeks after the last cigarette, and coughing tends to ease over the months that follow. Changes that slow are invisible without a marker. A cough that persists or gets worse should be seen by a doctor.',
        action:
          'Take a familiar staircase, slope or hallway at an easy pace and note how your breathing feels.',
        reflectionPrompt: 'Which route did you test, and how did it go?',
        source: SOURCES.nhsTimeline,
      },
      vape: {
        title: 'Check how you feel at six weeks',
        body: 'Nobody has a reliable timeline for recovery after vaping, because the research is still being done. Your own notes are the best guide you’ll get. Six weeks is a good time to take some, including on the things that haven’t changed at all.',
        action:
          'Sit quietly, count your pulse for a minute, then rate your throat, sleep and mood out of ten.',
        reflectionPrompt: 'What are today’s readings?',
        source: SOURCES.vapingAirways,
      },
      snus: {
        title: 'Check your mouth at six weeks',
        body: 'This is the point at which, in a study of young men who stopped smokeless tobacco, nearly all white patches in the mouth had healed. So it’s a sensible day to look. Any patch, lump or sore that’s still there needs a dentist or doctor.',
        action: 'Check the old spot in a mirror, against your earlier photo if you took one.',
        reflectionPrompt: 'What looks or feels different?',
        source: SOURCES.oralLesions,
      },
      pouch: {
        title: 'Take a second photo of your lip',
        body: 'In one study, nearly all white patches left by smokeless tobacco healed within six weeks. It’s plausible that pouch irritation does the same, though nobody has confirmed it. See what your own mouth has done, and see a dentist about anything that’s still white, red or tender.',
        action:
          'Take a new picture inside your lip and compare it with the other side or an earlier one.',
        reflectionPrompt: 'What did you find?',
        source: SOURCES.oralLesions,
      },
    },
  },
  {
    day: 43,
    technique: 'medication',
    minutes: 3,
    title: 'Keep up what’s been helping',
    story:
      'The roof looks so solid that you start to knock out the prop. It creaks. You put the prop back and pat it.',
    body: 'Feeling better is when people drop whatever was making them feel better. If you use nicotine replacement or a prescription, talk to your pharmacist or clinician before ending it early. The same caution applies to the gum, the evening walk and the friend you’ve stopped texting.',
    action: 'Name one support you’ve let slide since the second week, and use it today.',
    reflectionPrompt: 'What helped early on that you’ve stopped doing?',
  },
  {
    day: 44,
    technique: 'environment',
    minutes: 5,
    title: 'Rearrange your old spot',
    story:
      'You drag the pilot’s seat out of the lander and set it facing the mug of soil. With a blanket over it, it’s an armchair.',
    body: 'There’s probably one seat where you used more than anywhere else, and sitting in it can still bring on an urge. Cues depend on small details. Facing another way, or having something different beside you, can be enough to weaken one.',
    action:
      'Move, turn or re-cushion the seat where you used most, then sit in it for two minutes.',
  },
  {
    day: 45,
    technique: 'reward',
    minutes: 4,
    title: 'Make the savings real',
    story:
      'It occurs to you that the purser hasn’t billed you in six weeks. You start dropping a washer into a jar for each day, just to hear it land.',
    body: 'The figure in this app is only arithmetic until some of it is somewhere you can point to. If it has all gone to bills, that’s real too, and worth knowing. Otherwise, separate a little before it blends in with the rest.',
    action:
      'Move a day’s worth of savings to a jar or another account, or name the bill it helped pay.',
    feature: 'savingsGoal',
  },
  {
    day: 46,
    technique: 'acceptance',
    minutes: 3,
    title: 'No decisions at 3 a.m.',
    story:
      'At three in the morning you decide that the outpost is doomed and you were a fool to come. At seven it turns out to need a new fuse.',
    body: 'In the middle of the night every problem is permanent and every bad idea sounds reasonable, including the one about quitting being pointless. You don’t have to win that argument. You only have to tell it the office is closed and give your mind something harmless to chew on.',
    action:
      'Practice a wakeful-night game: pick a category and name one example for each letter of the alphabet.',
  },
  {
    day: 47,
    technique: 'routine',
    minutes: 3,
    title: 'Fill the waits in the kitchen',
    story:
      'The galley kettle takes six minutes. On the wall beside it is a crossword that the keeper drew herself, with a dozen clues still open.',
    body: 'Kitchens are full of three-minute waits, too short to leave and too long to stand there. They used to be spoken for. A permanent, low-stakes project within reach of the stove will soak them up before an urge can.',
    action: 'Leave a crossword, a book of short pieces or a drawer to sort near where you cook.',
  },
  {
    day: 48,
    technique: 'body',
    minutes: 5,
    title: 'Add a walk to your day',
    story:
      'You splice a field of solar panels into the Energy Grid by clamping it to a line that already works. Somebody has to dust them, so now you stroll out there every day after lunch.',
    body: 'A new habit sticks best when it’s attached to an old one. If you only move when a craving strikes, you’ll stop when the cravings do. A walk after lunch can go on for as long as there’s lunch.',
    action:
      'Choose something you do daily and follow it today with five minutes of walking, wheeling or stretching.',
    feature: 'base',
  },
  {
    day: 49,
    technique: 'acceptance',
    minutes: 4,
    title: 'If your body has changed',
    story:
      'Your flight suit is snug. In the storeroom you find a pair of the keeper’s overalls, which have nine pockets, and you never wear the suit indoors again.',
    body: 'If your clothes fit differently since quitting, you may be tempted to go back to nicotine. You’d only have the original problem again. Your body is doing something hard and deserves regular meals and a comfortable pair of pants. If thoughts about food or weight are taking up a lot of room, tell a clinician.',
    action: 'Put away anything that pinches and move the clothes you feel good in to the front.',
    reflectionPrompt: 'What would you say to a friend whose body changed after quitting?',
  },
  {
    day: 50,
    technique: 'support',
    minutes: 3,
    title: 'Send a fifty-day update',
    story:
      'You radio the friend who listened in on your landing. They’ve been sitting by the set for weeks, not wanting to bother you.',
    body: 'The people who cheered in your first week have probably gone quiet, unsure whether asking would remind you. They’d like to know. Telling them also makes it easier to get in touch on a bad day, because the subject will still be open.',
    action: 'Send someone a two-line update: one thing that’s easier and one that isn’t yet.',
  },
  {
    day: 51,
    technique: 'environment',
    minutes: 5,
    story:
      'At the bottom of your bag is a Valued Passenger pin from the carrier. You turn it over for a while. It’s exactly the right thickness for the wobbly table.',
    variants: {
      cigarette: {
        title: 'Let go of the good lighter',
        body: 'Something survived the clear-out because it was engraved, or a gift, or too nice to toss. Maybe it’s an ashtray from a trip. You can keep a memento, but ask whether you’re saving it to look at or saving it for later.',
        action:
          'Find your last piece of smoking gear, and give it away, box it up or plant something in it.',
      },
      vape: {
        title: 'Get vaping out of your feed',
        body: 'The algorithm still thinks you vape, and so does the shop that texts you discounts. Each clip and coupon is a small cue that somebody profits from sending. They’ll keep arriving until you correct the record.',
        action:
          'Unsubscribe from one vape seller, and mute or mark “not interested” on three accounts or posts.',
      },
      oral: {
        title: 'Unsubscribe from your old brand',
        body: 'Reward codes, sample offers and we-miss-you emails tend to arrive when a regular customer goes quiet. Any points you have left were designed to feel like a loss. You’ll save far more by staying away than they would ever have bought.',
        action: 'Search your inbox for your old brand, unsubscribe and close any rewards account.',
      },
    },
  },
  {
    day: 52,
    technique: 'planning',
    minutes: 4,
    title: 'Give your day off some shape',
    story:
      'You give yourself a whole day off, and by two o’clock you’re standing in the radio room for no reason. Next time, you tell Spare, there will be a picnic.',
    body: 'A busy day carries you along. A free one can be harder, with its slow start, its long middle and its feeling that you deserve something. You don’t need a schedule. One plan before noon and another in the late afternoon are usually enough.',
    action: 'Put two small, pleasant appointments into your next day off.',
  },
  {
    day: 53,
    technique: 'review',
    minutes: 3,
    title: 'Reaching for your phone more?',
    story:
      'You seal a leak in the north corridor and stand there enjoying the silence. Somewhere in the south corridor, something begins to drip.',
    body: 'The habit of reaching for something can outlast the nicotine, and very often it moves to the phone. That’s fine if you enjoy what you find there. It’s worth catching if you usually come away more restless than you started.',
    action:
      'Check your screen time, and move the app you like least but open most off your home screen.',
    reflectionPrompt: 'What do you reach for now, and does it help?',
  },
  {
    day: 54,
    technique: 'review',
    minutes: 3,
    title: 'Log a faint craving',
    story:
      'With the loud rattles gone, you can hear the small ones. Spare has a gift for finding them, and sits under each until you bring the chalk.',
    body: 'Early on, cravings were impossible to miss. Now many are just a flicker as you pass a certain corner, and they go unrecorded. The faint ones are useful, because they mark the places where a strong one could land on a worse day.',
    action:
      'Log the mildest craving you notice today, or the last one you remember, with its trigger.',
    feature: 'logCraving',
  },
  {
    day: 55,
    technique: 'body',
    minutes: 3,
    title: 'Hungry, angry, lonely or tired?',
    story:
      'The outpost has one alarm for everything, whether it’s low water, low power or an open door. You spend the day giving each its own light.',
    body: 'For a long time, nearly every discomfort got the same answer. So what feels like a craving may really mean that you’re hungry, angry, lonely or tired. Counselors shorten the four to HALT, and checking them takes about ten seconds.',
    action:
      'Rate each of the four from zero to five right now, and do something about the highest.',
    reflectionPrompt: 'Which of the four most often passes for a craving?',
  },
  {
    day: 56,
    technique: 'identity',
    minutes: 5,
    title: 'Fix one small annoyance',
    story:
      'Spare has squeaked since the day you met, and one drop of oil cures it. Now it can sneak up on you. You consider a bell.',
    body: 'Quitting is a long job with no moment when it’s finished, and that can wear on you. It does a person good to start something and have it done five minutes later, especially something that has been a nuisance for weeks.',
    action: 'Fix one tiny thing you’ve been tolerating: a loose screw, a dead bulb, a wrong clock.',
  },
  {
    day: 57,
    technique: 'routine',
    minutes: 3,
    title: 'Get started without stalling',
    story:
      'You’ve been about to clean the water filter since breakfast. Spare, who has been holding the bucket the whole time, starts without you.',
    body: 'Some of your nicotine came ahead of things: before the shower, before the store, before opening the mail. It was a way of saying “in a minute.” If you now find yourself hovering at the start of ordinary tasks, you need a new signal to begin.',
    action:
      'Pick something you’ve been hovering over, count down from five aloud and begin on zero.',
  },
  {
    day: 58,
    technique: 'environment',
    minutes: 4,
    title: 'Restock your craving kit',
    story:
      'You open the emergency locker to admire it. It contains one bandage and a great many toffee wrappers.',
    body: 'The supplies you laid in for the first week must be down to wrappers, and you may never want to see that flavor of gum again. Substitutes wear out with use. The next strong craving could be weeks away, and it would be nice to have something for it.',
    action:
      'Check your pocket, bag and bedside, and replace whatever has run out or become boring.',
  },
  {
    day: 59,
    technique: 'planning',
    minutes: 3,
    title: 'Shrink a routine for tired days',
    story:
      'The batteries run low, and the outpost drops to a setting you didn’t know it had: one bulb, one heater, one fan. It’s almost cozy.',
    body: 'One exhausting week can end a good routine if the only choices are all of it or none. Give yours a version for days when you have nothing left. A walk can shrink to stepping outside, and grow back when you’re rested.',
    action: 'Take your most helpful routine, define its sixty-second version and try that now.',
    reflectionPrompt: 'What’s the smallest version that still counts?',
  },
  {
    day: 60,
    technique: 'review',
    minutes: 5,
    title: 'Count what has gotten easier',
    story:
      'You go around with a damp rag, wiping off the chalk beside everything that works now. In the galley, a green loop has pushed up through the soil in the mug.',
    body: 'Once a hard moment stops being hard, you stop thinking about it, so progress is easy to miss. Two months in, there are probably drinks, trips and whole evenings that pass without an urge. Give yourself credit before they turn into normal life.',
    action:
      'Think of a moment that was hard a month ago and now passes unnoticed. Log it as a win.',
    feature: 'logWin',
  },
];
