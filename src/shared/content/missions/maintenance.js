import { SOURCES } from '../sources';

export const MAINTENANCE_MISSIONS = [
  {
    day: 366,
    technique: 'routine',
    minutes: 3,
    title: 'Start your second year',
    story:
      'There are chairs to stack and cake to finish. It’s still morning, and the almanac says it will be for years.',
    body: 'It can feel a bit flat to pass a great milestone and find a regular day behind it. That’s how it should be. From here there’s one mission a week, which is about the amount of attention a settled quit needs.',
    action: 'Choose a time for your weekly mission, attached to something you already do.',
  },
  {
    day: 373,
    technique: 'reward',
    minutes: 5,
    title: 'Ask about cheaper insurance',
    story:
      'A certificate arrives from the flight desk, with a note that you’ve been eligible for the settler’s discount since last Tuesday.',
    body: 'A year without nicotine is the point at which some insurers and workplace plans will reclassify you. They won’t call to suggest it. Their definitions vary, so read how they treat slips and replacement products, and answer accurately.',
    action: 'Ask one insurer, employer or clinic to update your status.',
  },
  {
    day: 380,
    technique: 'support',
    minutes: 3,
    title: 'Help someone past a hard date',
    story:
      'The keeper’s Day 113 came and went. She mentions it only afterward, while sanding a plank. She had been dreading it for months.',
    body: 'Many people who have tried before carry a number or an occasion where it went wrong last time. They get more nervous as it comes closer, and they rarely say so until it’s behind them. Being asked makes it less lonely.',
    action:
      'Ask someone who’s changing a habit whether there’s a point they’re nervous about reaching.',
  },
  {
    day: 387,
    technique: 'acceptance',
    minutes: 2,
    title: 'It’s fine to lose count',
    story:
      'A new arrival asks how long you’ve been down. “About a year,” you say, and Spare, who keeps the exact figure, beeps reproachfully.',
    body: 'Someone asks how long it’s been and you have to work it out. That can bring a twinge, as if you’d neglected something. Days turn into months and then into “a while ago,” and the vagueness is a sign that you have other things on your mind.',
    action:
      'Guess your day count before looking, then put your quit date in the calendar as a yearly event.',
  },
  {
    day: 394,
    technique: 'review',
    minutes: 3,
    title: 'Log your most recent urge',
    story:
      'The recall signal came through on Wednesday, for the first time in weeks. You were so interested that you forgot to be bothered.',
    body: 'Urges are probably rare enough now to be studied individually, like comets. Each one shows a bit of old wiring that’s still live. If you can’t remember the last, that is a finding too, and you may take the week off.',
    action: 'Log the latest craving you can recall, with whatever set it off.',
    feature: 'logCraving',
  },
  {
    day: 401,
    technique: 'reward',
    minutes: 4,
    title: 'Treat yourself for 400 days',
    story:
      'You walk up to add a few stones to your cairn, and find that other people have been adding theirs. It’s taller than you are.',
    body: 'Nobody makes a card for four hundred days. But you’re still saving the money, and still spared the trouble, every day that you don’t use. A treat on an unremarkable date is a good way to remind yourself of that.',
    action: 'Spend one day’s old nicotine budget, or a free half hour, on something frivolous.',
  },
  {
    day: 408,
    technique: 'body',
    minutes: 4,
    title: 'Check on your sleep',
    story:
      'The sun has found the skylights in the Sleep Quarters, and nobody has slept well for a month. The rest of the parachute is cut up for curtains.',
    body: 'Conditions change, and a sleep routine that suited you a year ago may have come apart without your noticing. It’s worth putting back together. Being overtired is still the state in which an old, bad idea sounds most reasonable.',
    action:
      'Compare last week’s bedtimes with the one you’d choose, and move tonight’s fifteen minutes closer.',
  },
  {
    day: 415,
    technique: 'acceptance',
    minutes: 3,
    story:
      'The delivery crew’s jackets smell of the carrier, and today, for some reason, it’s delicious. You enjoy it and sign for the parcels.',
    variants: {
      cigarette: {
        title: 'When smoke smells good again',
        body: 'Most of the time other people’s smoke is unpleasant now. Then one day a freshly lit cigarette drifts across a street and smells wonderful. People decades out report the same. It’s possible to like the smell of gasoline, too, without wanting a glass.',
        action: 'Name two other smells you enjoy and have no wish to act on.',
      },
      vape: {
        title: 'When you smell someone’s vape',
        body: 'A stranger exhales on the sidewalk and you can name the flavor, and very likely the brand. That expertise will be with you for years, like an old phone number. Recognizing something is a different event from wanting it, though they arrive close together.',
        action:
          'Think of the last time it happened, and how many steps it took before your mind moved on.',
      },
      oral: {
        title: 'You can still spot a can',
        body: 'A circle in someone’s pocket, a slight fullness in a lip, the snap of a lid across a room: you notice what nobody else does. The detector may never switch off. It can be treated as a party trick, with no action required.',
        action:
          'Give that sharp eye a new target this week, such as dogs, old cars or people reading books.',
      },
    },
  },
  {
    day: 422,
    technique: 'planning',
    minutes: 4,
    title: 'Scan the next three months',
    story:
      'The settlement’s almanac has a page for each season. You notice that the harvest, the flood and the sisters’ birthday party all fall in the same week.',
    body: 'A glance down the calendar once a season catches most of what could trouble you. You’re looking for combinations, such as travel with old friends, or a deadline in the same week as family. Single hazards you can handle in your sleep by now.',
    action: 'Scan the next three months and write a plan for the most crowded week.',
    feature: 'ifThenPlans',
  },
  {
    day: 429,
    technique: 'identity',
    minutes: 4,
    title: 'Get back to your project',
    story:
      'There’s a keel in the yard now, and the keeper has splinters in both hands. She does one plank a day, whether she feels like it or not.',
    body: 'Around your anniversary, you may have had ideas about what this year was for. Two months in is when such ideas either get a slot in the week or turn into things you once said. A very small start is enough to keep one alive.',
    action: 'Give five minutes to the project you meant to start.',
    reflectionPrompt: 'What’s the next small step?',
  },
  {
    day: 436,
    technique: 'review',
    minutes: 4,
    title: 'What you do with stress now',
    story:
      'The irrigation main bursts, and that evening you find you’ve reorganized the whole seed store. Apparently that’s what you do now.',
    body: 'Something has taken over from nicotine in getting you through a bad afternoon, and you probably never chose it. It could be a walk and a phone call, or it could be clenching your teeth and ordering things online. It’s worth finding out which.',
    action: 'Recall your last three stressful days and what you reached for on each.',
    reflectionPrompt: 'Is it something you want to keep?',
  },
  {
    day: 443,
    technique: 'support',
    minutes: 3,
    title: 'Post from your second year',
    story:
      'You haven’t been on the pilots’ channel in months. You call in to say that nothing much is happening, and three people ask you to say it again.',
    body: 'People who are doing fine drift away from places like Beacon, naturally enough. That leaves newcomers with the impression that everybody is struggling and nobody gets out. A dull report from someone who hardly thinks about it is some of the best news they can get.',
    action: 'Post a signal about how ordinary your week was.',
    feature: 'beacon',
  },
  {
    day: 450,
    technique: 'environment',
    minutes: 4,
    title: 'Is nicotine back within reach?',
    story:
      'The newcomer in the east room keeps a carrier radio on the windowsill. You’ve been dusting around it for a month.',
    body: 'Homes and circles change. A new housemate, a new coworker or a relative who has started again can put nicotine back within arm’s reach without your ever having agreed to it. You did your last thorough check for a household that may no longer exist.',
    action: 'Work out where the nearest nicotine is right now, and add a step if it’s too close.',
  },
  {
    day: 457,
    technique: 'reward',
    minutes: 3,
    title: 'Check your savings goal',
    story:
      'The carrier has put its prices up again. You read the new rates aloud at dinner, and the cook has to be thumped on the back.',
    body: 'Your savings are calculated from what you used to pay. Prices rarely fall and habits rarely shrink, so if you had kept buying, you’d probably be spending more than that by now. The real figure is likely higher than the one you see.',
    action: 'Check your savings goal, and choose a new one if it’s been reached or gone stale.',
    feature: 'savingsGoal',
  },
  {
    day: 464,
    technique: 'acceptance',
    minutes: 2,
    title: 'If you dream you’re using again',
    story:
      'You dream that you’ve been commuting to the carrier all along. You’re furious until you see the ceiling, and then you remember who wrote that first.',
    body: 'Long after quitting, you may dream that you’ve been secretly using all along and the whole quit was a fib. It can take a minute after waking to establish the facts. Such dreams often come in a stressful week, and the stress is the part to attend to.',
    action: 'Ask yourself what’s weighing on you at the moment, and tell one person.',
  },
  {
    day: 471,
    technique: 'body',
    minutes: 5,
    title: 'Take a walk just for pleasure',
    story:
      'Someone has worn a shortcut through the new grass, and it puts the lake an easy walk away. The first time you went there, you packed for two days.',
    body: 'The walking or stretching you took up to fight cravings may have faded away along with them. It would be a pity to lose it just because the emergency is over. The same route is a different thing when you aren’t gritting your teeth.',
    action: 'Retrace one of your early craving walks, purely for the scenery.',
  },
  {
    day: 478,
    technique: 'medication',
    minutes: 4,
    title: 'Book an overdue checkup',
    story:
      'The turbine has run so well that nobody has greased it since it started. You get there with the grease gun just as it begins to mention this.',
    body: 'Having done one very large thing for your health, it’s easy to feel excused from the small ones. Checkups, dental visits and screening invitations still apply. Former use is part of your history, so mention it whenever you see someone new.',
    action: 'Book whichever appointment is most overdue.',
  },
  {
    day: 485,
    technique: 'identity',
    minutes: 3,
    title: 'Remember that it was hard',
    story:
      'You overhear the story of your landing as the newcomers tell it. It seems that you strolled in and flipped a switch. You go and get the logbook.',
    body: 'By now you may tell it in a line: “Oh, I just stopped.” Each retelling sands off a bit more difficulty, until you half believe it was easy and could be done again any time. Keep one rough detail in, so that you remember what going back would cost.',
    action:
      'Reread something you wrote in the first month, and pick a detail to keep in the story.',
    reflectionPrompt: 'Which detail shouldn’t be forgotten?',
  },
  {
    day: 492,
    technique: 'routine',
    minutes: 4,
    title: 'Do you still take breaks?',
    story:
      'Moss has grown on the upturned bucket where you used to take your breaks. You evict a beetle and sit down.',
    body: 'Nicotine enforced its pauses, and the ones you replaced them with have nobody to insist on them. They get shaved, then skipped, then forgotten. Count how many times yesterday you stopped for five minutes without a screen, and don’t be surprised by a zero.',
    action: 'Take a five-minute break now, and set a daily reminder for the coming week.',
  },
  {
    day: 499,
    technique: 'reward',
    minutes: 3,
    title: 'Mark five hundred days',
    story:
      'Spare’s odometer is about to roll over, and a small crowd follows it around the yard to watch. It takes the long way.',
    body: 'Round numbers mean nothing, and people love them anyway. This week brings one of yours. It’s a fine excuse to get in touch with someone who remembers Day 5, and who may not have heard how the story went on.',
    action:
      'Look over what you’ve earned, then send your number to a person who was there at the start.',
    feature: 'badges',
  },
  {
    day: 506,
    technique: 'planning',
    minutes: 5,
    title: 'Run through SOS again',
    story:
      'You hold a pressure drill for the whole settlement, and are the only one who goes to the wrong locker.',
    body: 'You check a fire alarm when there’s no fire. It may be many months since you needed to get through a strong urge, and the steps that were once automatic could take a moment to find. A few minutes will bring them back.',
    action: 'Go through one SOS session and notice which step you’d forgotten.',
    feature: 'sos',
  },
  {
    day: 513,
    technique: 'acceptance',
    minutes: 4,
    title: 'Ride out a different urge',
    story:
      'You very much want to tell the carpenter how to hang a door. You watch the feeling rise, level off and go behind the ridge.',
    body: 'The impulse to check your phone, send the sharp reply or buy the thing in the cart rises, peaks and passes in a way you know intimately. You may be one of the better-trained people around at letting that happen. It seems a waste to keep it for one substance.',
    action: 'Catch one unrelated impulse today and watch it through to the end without acting.',
    reflectionPrompt: 'What was the impulse, and how long did it last?',
  },
  {
    day: 520,
    technique: 'support',
    minutes: 3,
    title: 'Tell a new friend you quit',
    story:
      'Half the people at the long table never knew you as anything but the gardener. One of them offers to show you around the carrier sometime.',
    body: 'As time passes, more of the people around you have no idea you ever used. That’s pleasant, and it also means nobody would raise an eyebrow if you accepted one at a party. It’s useful to have a single informed eyebrow in each part of your life.',
    action: 'Mention your quit to one person you’ve met since.',
  },
  {
    day: 527,
    technique: 'review',
    minutes: 4,
    story:
      'You try to explain a day on the carrier to the mail pilot. She keeps asking, “And then you went back to the supply deck again?”',
    variants: {
      cigarette: {
        title: 'What a smoking day took',
        body: 'Try to reconstruct a full smoking day: where you stood for each one, what the weather was doing, how you checked the pack before bed. It sounds exhausting, like a part-time job with outdoor duties. You did it without a day off.',
        action: 'Go through today’s schedule and mark where the cigarettes would have had to fit.',
      },
      vape: {
        title: 'What a vaping day took',
        body: 'Imagine running today with the device back in your hand. There’s the hit before you’re awake, the one hidden in a sleeve, the battery check at lunch and the detour on the way home. That’s a lot of logistics for something that was sold as convenient.',
        action:
          'Pick the part of today that vaping would have spoiled most, and enjoy it on purpose.',
      },
      oral: {
        title: 'Remember keeping track of cans',
        body: 'You used to know at all times how many were left, where the backup was and which store stayed open. A corner of your mind did nothing else. It has been reassigned for a year and a half now, and you might wonder what it’s working on.',
        action: 'Name something you keep track of these days that you’re glad to have room for.',
      },
    },
  },
  {
    day: 534,
    technique: 'body',
    minutes: 5,
    title: 'Pick up what you put off',
    story:
      'The squeaky hinge on your own door has had a chalk mark beside it since your second month. Today is the day.',
    body: 'Early on, quitting took all the effort you had, and other kinds of upkeep had to wait: the stiff shoulder, the swimming, learning to cook a real dinner. Your quit may be sturdy enough now to share the stage. Go gently, with a clinician’s advice if it’s a big change.',
    action: 'Choose one small, kind addition to your week, and start it today.',
  },
  {
    day: 541,
    technique: 'environment',
    minutes: 5,
    title: 'Drop one commitment',
    story:
      'The manual says to cut a third off the pear tree, which feels like vandalism. The keeper assures you that it’s how you get pears.',
    body: 'A life that has filled up nicely since quitting can get overfull. Each thing you took on was a good idea, and together they leave no slack. Being stretched thin is an old, familiar trigger, so cutting back counts as looking after your quit.',
    action: 'Find one commitment that no longer earns its place, and begin getting out of it.',
    reflectionPrompt: 'What would you have room for without it?',
  },
  {
    day: 548,
    technique: 'reward',
    minutes: 4,
    title: 'A year and a half',
    story:
      'The younger sister calculates that, as this planet tells time, it’s about half past ten. The cook declares a holiday and calls it Brunch.',
    body: 'You’ve now been through half the calendar twice. The second time around, most occasions come with a memory of having managed them already, which is a different thing from hoping you will. Stop for a moment at this marker before it goes by.',
    action: 'Look at your milestones, and do something today that you’d call a celebration.',
    reflectionPrompt: 'What was easier the second time?',
    feature: 'milestones',
  },
  {
    day: 555,
    technique: 'planning',
    minutes: 3,
    title: 'Beware the late-night exception',
    story:
      'At the end of a very good party, someone suggests that you all fly up and look at the old place. It seems a charming idea. “No, but thanks,” you say, and go to bed.',
    body: 'Ask someone who went back after years how it happened, and the story may well start at a party, after midnight, with a drink in hand. They weren’t even craving. It just seemed, for a moment, as though it couldn’t possibly matter anymore.',
    action:
      'Say your rule about nicotine aloud in one sentence, so that it’s fresh for the next late night.',
  },
  {
    day: 562,
    technique: 'support',
    minutes: 4,
    title: 'Check in with a friend who uses',
    story:
      'The cook’s wife has started asking about the weather down here. He tells her, and with a great effort says nothing else.',
    body: 'Someone who wasn’t ready to quit when you did may be closer now. They’re unlikely to raise it, especially if they once told you they’d never stop. You can show that the door is open without pushing anyone through it.',
    action: 'Get in touch with a friend who still uses, about something else entirely.',
  },
  {
    day: 569,
    technique: 'medication',
    minutes: 4,
    title: 'Was nicotine covering something?',
    story:
      'With everything else running smoothly, you can hear a hum in the Neural Deck that must always have been there. You call someone who knows about hums.',
    body: 'For some people nicotine was covering for something, such as anxiety, low mood or trouble concentrating that goes back to childhood. This long after withdrawal, whatever remains deserves to be looked at in its own right. There are better treatments than the one you improvised.',
    action: 'If something has persisted, write it in one sentence to show a clinician.',
    reflectionPrompt: 'What, if anything, was nicotine covering for?',
  },
  {
    day: 576,
    technique: 'reward',
    minutes: 5,
    title: 'Find a new small pleasure',
    story:
      'You’ve had mint tea every day for over a year, and today you can’t face it. The younger sister has been doing something with the blue plant.',
    body: 'Pleasures wear smooth. The tea, the playlist and the walk that felt like discoveries last year may be furniture now. Keeping a few fresh ones coming is real maintenance, since an old habit looks most attractive when nothing else is new.',
    action: 'Ask someone what small thing they’ve been enjoying lately, and try it.',
  },
  {
    day: 583,
    technique: 'planning',
    minutes: 4,
    title: 'Update your crisis card',
    story:
      'The barometer is dropping again. This time there are thirty people to bolt the shutters, and Spare goes straight to the pear tree.',
    body: 'If you wrote instructions for a terrible day, they’re more than a year old now. Phone numbers change, and so does who you’d want to hear from. It takes a few minutes to bring them up to date while nothing is wrong.',
    action: 'Find or rewrite your three lines for a crisis, and check the name on them.',
  },
  {
    day: 590,
    technique: 'acceptance',
    minutes: 3,
    title: 'If you’ve had a secret slip',
    story:
      'The carpenter tells you that she flew up for an hour during the storms, and has told nobody. You walk down to the river together. She looks better already.',
    body: 'Perhaps somewhere in these months there was a slip that you never logged, and nothing came of it. The risk in getting away with one is the lesson it seems to teach. One often leads to another, and it’s easiest to stop while there’s only one to talk about.',
    action:
      'If there was one, record it and tell somebody. If there wasn’t, decide who you’d tell.',
    source: SOURCES.lapses,
  },
  {
    day: 597,
    technique: 'identity',
    minutes: 4,
    title: 'Your example counts',
    story:
      'The crewman who once asked you about the first week comes down in a lander of his own. He says it was the way you signed for parcels.',
    body: 'You may never learn who took note when you stopped. A niece, a neighbor or someone at work has filed away the fact that a person they know did it and seems fine. That sort of evidence can sit for years before it’s used.',
    action:
      'Recall whose example made quitting seem possible for you, and let them know if you can.',
    reflectionPrompt: 'Whose example did you use?',
  },
  {
    day: 604,
    technique: 'routine',
    minutes: 5,
    title: 'Try a day without a substitute',
    story:
      'The machine shop presents Spare with a fourth wheel. It drives in circles for a day, then goes back to three, holding the new one slightly off the ground.',
    body: 'A workaround can outlast the problem it solved. You might have a few left from early quitting, like the constant gum or the extra coffee, that now only cost you time or money. A day without one will tell you whether you still need it.',
    action:
      'Go without one leftover substitute for a day, and see whether you miss it. Leave any medication as it is.',
  },
  {
    day: 611,
    technique: 'body',
    minutes: 3,
    title: 'Practice slow breathing again',
    story:
      'A baby has been born in the settlement, and she won’t sleep. You walk her up and down Lungs Bay, breathing along with the fans, until you’re both calm.',
    body: 'Of everything you practiced, slow breathing is the piece most likely to be useful for the rest of your life, in traffic, at the dentist or beside a child who won’t sleep. It stays available only if it gets an occasional airing.',
    action: 'Take ten breaths with long exhales during the next wait you’re given.',
  },
  {
    day: 618,
    technique: 'review',
    minutes: 4,
    title: 'Add a reason from this year',
    story:
      'The census comes around again, with a new question: “Why do you stay?” None of your answers existed when you landed.',
    body: 'Your life has moved on since you last looked at why you’re doing this. There may be people in it who weren’t there before, or plans that assume a version of you with no habit. A reason from this month will pull harder than one from two years ago.',
    action: 'Add a reason that dates from this year.',
    feature: 'reasons',
  },
  {
    day: 625,
    technique: 'environment',
    minutes: 3,
    title: 'See through the new ads',
    story:
      'The carrier has a new recording, with birdsong. It takes you a moment to recognize the words.',
    body: 'Since you quit, the industry has redesigned its packaging, found new sponsors and thought of fresh words for clean. Your resistance was built against the old campaign. Look squarely at the new one for a moment, so that it doesn’t get in as mere scenery.',
    action:
      'Think of the last nicotine promotion you noticed, and say in plain words what it was promising.',
  },
  {
    day: 632,
    technique: 'support',
    minutes: 4,
    title: 'Support your supporter',
    story:
      'On your Sunday call, it dawns on you that your friend sounds tired, and has for some weeks. You stop talking about leeks.',
    body: 'The person who helped you most has had a year or two of their own, and you may have been too busy to ask much about it. Support that only runs one way wears thin. They could be in the middle of something right now.',
    action: 'Ask your main supporter what’s hard at the moment, and offer one specific thing.',
  },
  {
    day: 639,
    technique: 'reward',
    minutes: 3,
    title: 'Trace a good thing to quitting',
    story:
      'The pear tree has produced eleven flowers, far ahead of the manual. People keep making detours to look.',
    body: 'Some results of quitting are slow and indirect. The savings paid for a class, say, and at the class you met a friend. By the time something like that appears, it’s easy to forget what it grew from, so follow one back.',
    action:
      'Find one good thing in your life that traces back to quitting by at least two steps, and log it.',
    feature: 'logWin',
  },
  {
    day: 646,
    technique: 'acceptance',
    minutes: 3,
    title: 'When you feel restless',
    story:
      'Everything is fine, and you can’t settle. You walk as far as the cairn and find yourself looking at the pass.',
    body: 'Every so often comes a restless, is-this-all feeling with no cause you can find. You used to have an answer to it, or at least a way of changing the subject. People who never used get it too. It often means you’re ready for something you haven’t identified.',
    action: 'Take the feeling for a short walk without headphones and ask what it would like.',
    reflectionPrompt: 'What might you be ready for?',
  },
  {
    day: 653,
    technique: 'planning',
    minutes: 3,
    title: 'Plan for traveling alone',
    story:
      'You spend a night alone in the survey hut. The keeper’s old hand radio is still on the table, and something has built a nest in it.',
    body: 'A hotel in a town where no one knows you remains one of the few places your quit has no witnesses and no routines. The evening is long and there’s a store in the lobby. A plan for the hours between dinner and sleep covers nearly all the risk.',
    action:
      'Choose a treat you only ever have when you’re away by yourself, and put it in an if-then plan.',
    feature: 'ifThenPlans',
  },
  {
    day: 660,
    technique: 'identity',
    minutes: 4,
    title: 'Choose your next hard thing',
    story:
      'The keeper asks if you’ll crew for her. You say that you could never go to sea, and recognize the tone.',
    body: 'There’s probably something you’ve been telling yourself you could never do, in the same tone you once used about quitting. That voice has been wrong on a major question. It doesn’t follow that you can do anything, but it does deserve cross-examining.',
    action:
      'Name something you think you could never do, and work out what its Day 0 would involve.',
    reflectionPrompt: 'What else might be possible?',
  },
  {
    day: 667,
    technique: 'review',
    minutes: 5,
    title: 'Add to your quit manual',
    story:
      'The logbook has come back from its tenth borrower with a cracked spine and notes in the margins. Someone has sewn in more pages.',
    body: 'What you wrote at one year was about getting free. You’ve since learned something about staying that way, which is a quieter subject with fewer books on it. It’s worth recording too, even if it only comes to a few lines.',
    action: 'Add a paragraph about the second year to your notes.',
    reflectionPrompt: 'What do you know now that you didn’t at one year?',
  },
  {
    day: 674,
    technique: 'acceptance',
    minutes: 3,
    story:
      'Leaving the house, you pat your chest for a carrier pass that you haven’t had in nearly two years. The flashlight is still there, in broad daylight.',
    variants: {
      cigarette: {
        title: 'Your hands still remember',
        body: 'Deep in thought, you look down and find a pen between two fingers at a very familiar angle. Hands keep their old skills indefinitely, the way they keep a childhood piano piece. It’s no sign of a secret wish, and you can be amused by it.',
        action:
          'Find out what else your hands remember, such as a card shuffle, a chord or cat’s cradle.',
      },
      vape: {
        title: 'When the old reach comes back',
        body: 'Anything of roughly the right size can still set off the old movement, and a lip balm or a flash drive may get halfway to your mouth before you notice. You rehearsed that gesture more than most musicians rehearse anything. An occasional encore means very little.',
        action:
          'Pick a movement you’d like to know that well, such as a chord or a knot, and do it twenty times.',
      },
      oral: {
        title: 'Still tapping the lid?',
        body: 'Hand you any small round container, whether it’s shoe polish or breath mints, and your fingers may give it the old double tap. The movement has outlived its purpose, like a wave to a neighbor who moved. You can let it finish and carry on.',
        action:
          'Notice one automatic gesture of yours today, and try to trace where you picked it up.',
      },
    },
  },
  {
    day: 681,
    technique: 'support',
    minutes: 3,
    title: 'Keep a quitline number handy',
    story:
      'The cook’s wife calls at three in the afternoon to say that she’s ready. He has had the flight desk’s frequency taped to his hatch for a year.',
    body: 'One day someone will tell you, out of nowhere, that they want to stop. The willingness may last about an afternoon. Your story will help, and being able to hand over a real service before the mood passes may help more.',
    action:
      'Check the current quit service for your country, so you can pass it on in one message.',
    feature: 'helplines',
  },
  {
    day: 688,
    technique: 'routine',
    minutes: 4,
    title: 'The good habits that stuck',
    story:
      'A newcomer asks about the ancient local custom of evening rounds. You made it up one night because you didn’t know when to go to bed.',
    body: 'Some things you took up as emergency measures have become simply how you live. You may have forgotten that the water bottle, the evening walk or the weekly call began as a way of not doing something else. They’re the part of this that you get to keep.',
    action: 'List the habits you owe to quitting, and do your favorite today.',
    reflectionPrompt: 'Which ones are yours for good?',
  },
  {
    day: 695,
    technique: 'reward',
    minutes: 4,
    title: 'Plan your second anniversary',
    story:
      'The ringed planet has nearly come around again. The cake committee has reconvened without being asked.',
    body: 'Two years is about five weeks away. Nobody else is likely to remember, and you could easily let it go by. Doing the same small thing on that date each year turns it into a custom, and a custom will go on reminding you long after any app.',
    action: 'Choose something you could do on every anniversary, and put it in the calendar.',
  },
  {
    day: 702,
    technique: 'acceptance',
    minutes: 3,
    title: 'Look back without anger',
    story:
      'The baby is staring at a speck in the blue, and it takes you a second to think what it is. “I used to live there,” you tell her.',
    body: 'Early on, it may have helped to hate nicotine, or you may have missed it badly. With enough distance, both feelings tend to fade. It becomes something you did for a long time, for reasons that made sense then, and don’t do now.',
    action: 'Describe your years with nicotine in one sentence that is fair to everyone involved.',
    reflectionPrompt: 'What’s the sentence?',
  },
  {
    day: 709,
    technique: 'planning',
    minutes: 4,
    title: 'Set up your own check-ins',
    story:
      'You write out the rounds for whoever does them next. They come to three lines, and you pin them up by the airlock.',
    body: 'These missions are nearly at an end, and the checking will be up to you. It comes down to a few questions. Have I been near it, have I been bargaining, and is anything big coming? A few times a year is enough if the answers are honest.',
    action:
      'Make a calendar event for every three months that asks: “Been near it? Been bargaining? Anything big coming?”',
  },
  {
    day: 716,
    technique: 'support',
    minutes: 4,
    title: 'Welcome someone new',
    story:
      'You show the fiddler, who has hitched a ride here on the mail airship, how to clean the mast lamp. He asks what to say when someone lands. You tell him it hardly matters, so long as somebody walks out to meet them.',
    body: 'Two years ago, you were the one on your first day, wondering whether anybody really got through it. Now you’re the proof. You don’t need the right words for someone who’s just starting. It’s enough that they hear from you.',
    action: 'Find someone at the very beginning on Beacon and let them know they’ve been seen.',
    feature: 'beacon',
  },
  {
    day: 723,
    technique: 'identity',
    minutes: 5,
    title: 'Your last mission',
    story:
      'It takes the whole settlement to carry the boat over the pass. The keeper is at the tiller, Spare is lashed to the bow, and in your pocket is one small, hard, early pear. There’s a good deal of planet left to see.',
    body: 'This is the last new mission. You know what sets you off, what gets you through and who to call, and none of that depends on an app. SOS and your base will be here whenever you want them. Thank you for coming all this way.',
    action: 'Write down where you’re headed next, then close the app and go make a start.',
    reflectionPrompt: 'Where to?',
  },
];
