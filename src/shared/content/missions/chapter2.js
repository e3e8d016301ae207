import { SOURCES } from '../sources';

export const CHAPTER_2_MISSIONS = [
  {
    day: 31,
    technique: 'review',
    minutes: 5,
    title: 'The punch list',
    body: 'You walk the outpost with a piece of chalk, marking whatever drips or rattles. Spare gets a mark too. Your day could use the same inspection. By now the trouble has probably shrunk from everywhere to a few particular corners, and corners can be fixed.',
    action: 'Go through yesterday hour by hour and list the moments that still catch.',
    reflectionPrompt: 'Which three moments need repair first?',
  },
  {
    day: 32,
    technique: 'body',
    minutes: 2,
    title: 'Fix the waking end',
    body: 'You can’t make yourself fall asleep, but you can choose when to get up. If withdrawal knocked your nights out of shape, a steady waking time gives them something to line up against. It also spares you the groggy late starts when cravings find you undefended.',
    action:
      'Pick a waking time you could keep on most days, including days off, and set the alarm.',
  },
  {
    day: 33,
    technique: 'routine',
    minutes: 4,
    title: 'Build an airlock',
    body: 'Between the demands of the day and the demands of home, there used to be a few minutes with nicotine in them. Remove those and you walk straight from one pressure into the other. You still need the chamber in between, even if all you do there is change your shoes.',
    action:
      'When today’s duties end, wash your hands and face and change one piece of clothing before anything else.',
  },
  {
    day: 34,
    technique: 'routine',
    minutes: 3,
    variants: {
      cigarette: {
        title: 'Keys, phone, and…',
        body: 'The pat-down at the front door had two extra beats in it, for the pack and the lighter. Without them you may leave home with a nagging sense of having forgotten something. Teach your hands the new count so they stop raising the matter.',
        action: 'Stand at your door and run the new check five times, naming each item aloud.',
      },
      vape: {
        title: 'One less battery',
        body: 'Leaving home used to involve arithmetic about charge, liquid and how long you’d be gone. There may still be a cable in your bag or by the couch that exists for no other purpose, quietly holding the vape’s seat.',
        action:
          'Track down the cables and cases that served your vape, and reassign or recycle them.',
      },
      oral: {
        title: 'The shake test',
        body: 'You could tell how many were left by the sound, and you never went out without listening. Some part of you may still feel underequipped on the doorstep. Give that worry something true to check, so that it can be satisfied.',
        action: 'Put a small box of mints by your keys and give it a shake when you next leave.',
      },
    },
  },
  {
    day: 35,
    technique: 'body',
    minutes: 5,
    title: 'The vacancy at breakfast',
    body: 'For lots of people, nicotine and a hot drink were the whole first meal. Take one away and you’re running until noon on the hot drink. If late morning is when you get shaky and snappish, test the dull explanation before the dramatic one.',
    action: 'Set out something for tomorrow’s breakfast that takes under two minutes to make.',
  },
  {
    day: 36,
    technique: 'acceptance',
    minutes: 3,
    title: 'If you dream you slipped',
    body: '“Dreamed I was back on the carrier,” says the logbook. “Furious until I saw the ceiling.” Many people who quit have a vivid dream of using and wake up guilty. A sleeping brain rummages through old material. Your count is untouched, and the relief on waking tells you what you want.',
    action: 'Leave a note by your bed that says “Only a dream. Still here.”',
    reflectionPrompt: 'Have you had the dream, and how did waking up feel?',
  },
  {
    day: 37,
    technique: 'environment',
    minutes: 4,
    title: 'The candy has moved in',
    body: 'Sweets may have got you through the first month, and they deserve thanks for it. If they’re now showing up on nicotine’s old timetable, a bit of distance will do more than a ban. People mostly eat whatever is nearest and already open.',
    action:
      'Move your most automatic snack to a high shelf, and put something you’re happy to graze on in its place.',
  },
  {
    day: 38,
    technique: 'environment',
    minutes: 5,
    title: 'Inspect the Sleep Quarters',
    body: 'The bunk room gets its refit today, and you finally tape over the status light that has blinked at you since landing. Most bedrooms have an equivalent, some glow or draft or lump that you only remember when you’re too tired to deal with it.',
    action: 'Lie on your bed for one minute, find the most annoying thing and fix it.',
    feature: 'base',
  },
  {
    day: 39,
    technique: 'reward',
    minutes: 4,
    title: 'Stand back and admire it',
    body: 'Floor mopped, shelf up, bags unpacked, and here comes the urge, right on time. Nicotine was how you paid yourself for chores. Much of that pleasure lay in stopping to look at the finished job with nothing else to do, which is still available.',
    action:
      'Do one small chore, then spend a full minute looking at the result like a proud contractor.',
  },
  {
    day: 40,
    technique: 'routine',
    minutes: 5,
    title: 'Long phone calls',
    body: 'Certain voices send you looking for your pockets. A call ties up your attention and leaves the rest of you idle, which made it ideal for using. If you’ve been dodging a favorite talker for that reason, get your hands a job and call them back.',
    action: 'Make a short call while doodling, folding laundry or matching socks.',
  },
  {
    day: 41,
    technique: 'body',
    minutes: 4,
    title: 'A word about plumbing',
    body: 'Nobody mentions this at the send-off, but constipation may be part of withdrawal for some people. It’s especially noticeable if nicotine was part of the morning schedule. Fluids, fiber and moving around are the usual first steps. If things still haven’t settled, ask a pharmacist, who has heard far worse today.',
    action: 'Drink a glass of water now and add fruit, beans or oats to one meal.',
    source: SOURCES.withdrawalSymptoms,
  },
  {
    day: 42,
    technique: 'body',
    minutes: 4,
    variants: {
      cigarette: {
        title: 'The stairs, revisited',
        body: 'Circulation improves between two and twelve weeks after the last cigarette, and coughing tends to ease over the months that follow. Changes that slow are invisible without a marker. A cough that persists or gets worse should be seen by a doctor.',
        action:
          'Take a familiar staircase, slope or hallway at an easy pace and note how your breathing feels.',
        reflectionPrompt: 'Which route did you test, and how did it go?',
        source: SOURCES.nhsTimeline,
      },
      vape: {
        title: 'Take your own readings',
        body: 'Nobody has a reliable timetable for recovery after vaping, because the research is still being done. That makes you the best available instrument. Six weeks is a good point for a baseline, including the things that haven’t changed at all.',
        action:
          'Sit quietly, count your pulse for a minute, then rate your throat, sleep and mood out of ten.',
        reflectionPrompt: 'What are today’s readings?',
        source: SOURCES.vapingAirways,
      },
      snus: {
        title: 'Six weeks under the lip',
        body: 'This is the point at which, in a study of young men who stopped smokeless tobacco, nearly all white patches in the mouth had healed. So it’s a sensible day to look. Any patch, lump or sore that’s still there needs a dentist or doctor.',
        action: 'Check the old spot in a mirror, against your earlier photo if you took one.',
        reflectionPrompt: 'What looks or feels different?',
        source: SOURCES.oralLesions,
      },
      pouch: {
        title: 'The second photograph',
        body: 'In one study, nearly all white patches left by smokeless tobacco healed within six weeks. It’s plausible that pouch irritation does the same, though nobody has confirmed it. See what your own mouth has done, and book a dentist for anything that’s still white, red or tender.',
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
    title: 'Leave the scaffolding up',
    body: 'Feeling better is when people drop whatever was making them feel better. If you use nicotine replacement or a prescription, talk to your pharmacist or clinician before ending it early. The same caution applies to the gum, the evening walk and the friend you’ve stopped texting.',
    action: 'Name one support you’ve let slide since the second week, and use it today.',
    reflectionPrompt: 'What helped early on that you’ve stopped doing?',
  },
  {
    day: 44,
    technique: 'environment',
    minutes: 5,
    title: 'Turn the chair around',
    body: 'You drag the pilot’s seat out of the lander, set it facing the mug of soil, and it becomes an armchair. Which seat in your life still expects nicotine? Cues are fussy about details, and a different view can be enough to confuse one.',
    action:
      'Move, turn or re-cushion the seat where you used most, then sit in it for two minutes.',
  },
  {
    day: 45,
    technique: 'reward',
    minutes: 4,
    title: 'Make the savings real',
    body: 'The figure in this app is only arithmetic until some of it is somewhere you can point to. If it has all gone on bills, that’s real too, and worth knowing. Otherwise, separate a little before it blends in with the rest.',
    action:
      'Move a day’s worth of savings to a jar or another account, or name the bill it helped pay.',
    feature: 'savingsGoal',
  },
  {
    day: 46,
    technique: 'acceptance',
    minutes: 3,
    title: 'No decisions at 3 a.m.',
    body: 'In the middle of the night every problem is permanent and every bad idea sounds reasonable, including the one about quitting being pointless. You don’t have to win that argument. You only have to tell it the office is closed and give your mind something pointless to chew.',
    action:
      'Practice a wakeful-night game: pick a category and name one example for each letter of the alphabet.',
  },
  {
    day: 47,
    technique: 'routine',
    minutes: 3,
    title: 'While the water boils',
    body: 'Kitchens are full of three-minute waits, too short to leave and too long to stand there. They used to be spoken for. A permanent, low-stakes project within reach of the stove will soak them up before an urge can.',
    action: 'Leave a crossword, a book of short pieces or a drawer to sort near where you cook.',
  },
  {
    day: 48,
    technique: 'body',
    minutes: 5,
    title: 'Bolt a walk onto something',
    body: 'You splice a new line into the Energy Grid by clamping it to one that already carries current. Habits install the same way. Moving because a craving struck will stop when the cravings do, whereas moving after lunch goes on as long as there’s lunch.',
    action:
      'Choose something you do daily and follow it today with five minutes of walking, wheeling or stretching.',
    feature: 'base',
  },
  {
    day: 49,
    technique: 'acceptance',
    minutes: 4,
    title: 'If your waistband has opinions',
    body: 'Some people gain weight after quitting, and the thought that follows is that nicotine would take care of it. You’d only have the original problem back. Weight can be handled in its own time, with a clinician if it troubles you, and you should be comfortable meanwhile.',
    action: 'Put away anything that pinches and move the clothes you feel good in to the front.',
    reflectionPrompt: 'What would you say to a friend whose body changed after quitting?',
  },
  {
    day: 50,
    technique: 'support',
    minutes: 3,
    title: 'Report back at fifty',
    body: 'The people who cheered in your first week have probably gone quiet, unsure whether asking would remind you. They’d like to know. Telling them also makes it easier to get in touch on a bad day, because the subject will still be open.',
    action: 'Send someone a two-line update: one thing that’s easier and one that isn’t yet.',
  },
  {
    day: 51,
    technique: 'environment',
    minutes: 5,
    variants: {
      cigarette: {
        title: 'The good lighter',
        body: 'Something survived the clear-out because it was engraved, or a gift, or too nice to toss. Maybe it’s an ashtray from a trip. You can keep a memento, but ask whether you’re saving it to look at or saving it for later.',
        action:
          'Find your last piece of smoking gear, and give it away, box it up or plant something in it.',
      },
      vape: {
        title: 'Your feed hasn’t heard',
        body: 'The algorithm still thinks you vape, and so does the shop that texts you discounts. Each clip and coupon is a small cue that somebody profits from sending. They’ll keep arriving until you correct the record.',
        action:
          'Unsubscribe from one vape seller, and mute or mark “not interested” on three accounts or posts.',
      },
      oral: {
        title: 'Forfeit the points',
        body: 'Reward codes, sample offers and we-miss-you emails are all timed for about now, when a regular customer has gone quiet. Any points you have left were designed to feel like a loss. You’ve already saved more than they would ever have bought.',
        action: 'Search your inbox for your old brand, unsubscribe and close any rewards account.',
      },
    },
  },
  {
    day: 52,
    technique: 'planning',
    minutes: 4,
    title: 'A day with no edges',
    body: 'Busy days come with rails. A free one can be harder, with its slow start, its long middle and its feeling that you deserve something. It doesn’t need a timetable. One fixed point before noon and another in the late afternoon will usually hold it up.',
    action: 'Put two small, pleasant appointments into your next day off.',
  },
  {
    day: 53,
    technique: 'review',
    minutes: 3,
    title: 'Where the reach went',
    body: 'You seal a leak in one corridor and hear it start up in the next. The impulse to reach for something moves around like that, and very often it ends up at the phone. That’s fine if you enjoy it, and worth catching if you come away more restless.',
    action:
      'Check your screen time, and move the app you like least but open most off your home screen.',
    reflectionPrompt: 'What do you reach for now, and does it help?',
  },
  {
    day: 54,
    technique: 'review',
    minutes: 3,
    title: 'Log a small one',
    body: 'Early on, cravings were impossible to miss. Now many are just a flicker as you pass a certain corner, and they go unrecorded. The faint ones are useful, because they mark the places where a strong one could land on a worse day.',
    action:
      'Log the mildest craving you notice today, or the last one you remember, with its trigger.',
    feature: 'logCraving',
  },
  {
    day: 55,
    technique: 'body',
    minutes: 3,
    title: 'Four gauges, one alarm',
    body: 'For years, nearly every discomfort got the same answer, so your body stopped bothering to be specific. It may still say “nicotine” when it means hungry, angry, lonely or tired. Counselors abbreviate those to HALT, and checking all four takes about ten seconds.',
    action:
      'Rate each of the four from zero to five right now, and do something about the highest.',
    reflectionPrompt: 'Which of the four most often passes for a craving?',
  },
  {
    day: 56,
    technique: 'identity',
    minutes: 5,
    title: 'Oil the wheel',
    body: 'Spare has squeaked since the day you met, and it turns out to need one drop of oil. You put up with it for weeks. Quitting is a long job with no moment of completion, so it does a person good to finish something in five minutes now and then.',
    action: 'Fix one tiny thing you’ve been tolerating: a loose screw, a dead bulb, a wrong clock.',
  },
  {
    day: 57,
    technique: 'routine',
    minutes: 3,
    title: 'The one before',
    body: 'Some of your nicotine came ahead of things: before the shower, before the store, before opening the mail. It was a way of saying “in a minute.” If you now find yourself hovering at the start of ordinary tasks, you’re waiting for a starting pistol that has been retired.',
    action:
      'Pick something you’ve been hovering over, count down from five aloud and begin on zero.',
  },
  {
    day: 58,
    technique: 'environment',
    minutes: 4,
    title: 'Restock the locker',
    body: 'The supplies you laid in for the first week must be down to wrappers, and you may never want to see that flavor of gum again. Substitutes wear out with use. The next strong craving could be weeks away, and it would be nice to have something for it.',
    action:
      'Check your pocket, bag and bedside, and replace whatever has run out or become boring.',
  },
  {
    day: 59,
    technique: 'planning',
    minutes: 3,
    title: 'The low-power version',
    body: 'Every system at the outpost has a setting for when the batteries are nearly flat. Your new routines need one too, or the first exhausting week will switch them off altogether. A walk can shrink to opening the door, and still be there to grow back.',
    action: 'Take your most helpful routine, define its sixty-second version and try that now.',
    reflectionPrompt: 'What’s the smallest version that still counts?',
  },
  {
    day: 60,
    technique: 'review',
    minutes: 5,
    title: 'Rub out the chalk',
    body: 'You go around with a damp rag, wiping off the marks beside everything that works now. In the galley, a green loop has pushed up through the soil in the mug. Repairs are easy to forget once they’re made, so count yours before they turn into normal life.',
    action: 'Think of a moment that snagged a month ago and now passes unnoticed. Log it as a win.',
    feature: 'logWin',
  },
];
