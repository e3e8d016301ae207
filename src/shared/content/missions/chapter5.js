import { SOURCES } from '../sources';

export const CHAPTER_5_MISSIONS = [
  {
    day: 121,
    technique: 'review',
    minutes: 5,
    title: 'Find your best hours',
    story:
      'Half buried in the riverbank is a turbine. Before you start digging, you spend a day on the bank, watching where the water runs fast.',
    body: 'Your energy rises and falls through the day, in a pattern that a stimulant on demand may have hidden. Now you can see it. Whatever your work is, paid or otherwise, the hard parts go more easily if you do them when you’re at your best.',
    action: 'Draw your energy across a typical day and move one hard task to the high point.',
    reflectionPrompt: 'When are you at your best now?',
  },
  {
    day: 122,
    technique: 'routine',
    minutes: 5,
    title: 'Start the job you’re avoiding',
    story:
      'There are about four tons of mud on the turbine. You look at it for most of the morning, then remove one spoonful, badly. After that you fetch the shovel.',
    body: 'The urge that shows up before a daunting job is often just dread. Nicotine let you put off starting while feeling that you were getting ready. Lowering the standard works better. Nobody needs to get ready to write a terrible first sentence.',
    action: 'Give five minutes to the task you’re avoiding, and do it badly on purpose.',
  },
  {
    day: 123,
    technique: 'routine',
    minutes: 5,
    story:
      'You dig in shifts, with an egg timer. When it rings, you sit on the upturned bucket and look at how much trench there is now.',
    variants: {
      cigarette: {
        title: 'Work in stretches, with breaks',
        body: 'Smoking divided your work into stretches of about an hour, each with a break and a reward at the end. That was a decent system attached to a terrible product. If your days now run together without a pause, bring back the structure.',
        action:
          'Set a timer for your next stretch of work and write down the small prize that follows it.',
      },
      vape: {
        title: 'Stay with a pause in your work',
        body: 'Deep work is full of tiny stalls while the next thought forms, and you used to vape through each one. Now they may send you to another tab, which costs you the thread. The thought still arrives if you just sit there for a few seconds.',
        action:
          'Work for five minutes, and at every stall look out the window until the next step comes.',
      },
      oral: {
        title: 'Your good work is your own',
        body: 'If you had something under your lip for every exam, repair and tricky spreadsheet, it’s natural to give it a share of the credit. It was also present for all your mistakes. Four months on, you have results that can only be yours.',
        action:
          'Find one piece of difficult work you’ve done since quitting and take a good look at it.',
      },
    },
  },
  {
    day: 124,
    technique: 'planning',
    minutes: 4,
    title: '“Just until the deadline”',
    story:
      'The river is rising, and the wall has to be finished by Friday. The carrier offers to put you up, just until then. You skip the laundry instead.',
    body: 'Under pressure, your mind may propose a temporary arrangement: use for this one crunch, then stop again. Notice that the deal includes going through withdrawal afterward, and that there’s another deadline behind this one. Something else will have to give, so choose it in advance.',
    action:
      'List three things you’re allowed to drop in a crunch, such as cooking, tidying or replying promptly.',
    reflectionPrompt: 'What gives way first in a crunch?',
  },
  {
    day: 125,
    technique: 'body',
    minutes: 5,
    title: 'Get some daylight',
    story:
      'To tide you over until the turbine runs, you put up a second windmill. The last bolt is tight by nine. You stay at the top of the ladder until ten, with the sun on your face.',
    body: 'Many people get outdoors less after quitting, or never did much to begin with. Even an overcast sky is far brighter than a lit room, and most of us feel more awake under it. You don’t need an excuse to go and stand there.',
    action: 'Spend five minutes outside or at an open window, as early in your day as you can.',
  },
  {
    day: 126,
    technique: 'reward',
    minutes: 5,
    title: 'Pay yourself automatically',
    story:
      'The jar of washers is full, and you’ve started on a bucket. You never once missed a payment to the purser, and you haven’t missed one of these.',
    body: 'You never forgot to pay for nicotine, however tight the month. It came first, automatically, without a budget meeting. That shows a real talent for regular payments, and it could be pointed at a more deserving recipient, even in a much smaller amount.',
    action:
      'Set up a small recurring transfer to savings, or a payday reminder to put something aside.',
  },
  {
    day: 127,
    technique: 'acceptance',
    minutes: 4,
    title: 'Cool off before you reply',
    story:
      'The carrier sends a bill for the cabin you aren’t using. You compose a magnificent reply, dig for twenty minutes and send “No.”',
    body: 'You read it, your ears burn, and in the old days you’d have gone for nicotine and come back with a cooler reply. The delay deserves most of the credit for that. You can still have it, and the sender will never know the difference.',
    action:
      'Draft your answer to something irritating in a notes app, and leave it there for twenty minutes.',
  },
  {
    day: 128,
    technique: 'review',
    minutes: 4,
    title: 'What it cost in hours of work',
    story:
      'While you dig, you work out how many shifts a year you put in on the carrier just to pay for being there. You check the answer in the mud with a stick.',
    body: 'Money is abstract, so try another unit. Take what you spent on nicotine in a year and divide it by what you get for an hour’s work, or by the cost of a week’s groceries. You may find that you were doing a fair stretch of unpaid labor for a manufacturer.',
    action:
      'Divide a year of nicotine spending by an hour’s pay, and write the answer where you’ll see it on a hard workday.',
    reflectionPrompt: 'What did a year of it cost, in your own units?',
  },
  {
    day: 129,
    technique: 'body',
    minutes: 3,
    title: 'Calm your nerves beforehand',
    story:
      'You have to present your turbine plan to the flight desk’s chief engineer. You pace the radio room, plant your feet and say your first sentence to Spare.',
    body: 'Interviews, presentations and awkward appointments all have a waiting period, and you used to know how to spend it. Nicotine speeds up the heart, so it was an odd choice for nerves. Performers use a fixed little routine, the same every time, to get from the corridor into the room.',
    action:
      'Use an SOS session to settle, then plant your feet and say the first sentence you’ll need when the moment comes.',
    feature: 'sos',
    source: SOURCES.heartRate,
  },
  {
    day: 130,
    technique: 'routine',
    minutes: 3,
    title: 'Eat lunch away from your work',
    story:
      'You’ve been eating in the trench with a shovel across your knees. Today Spare drives off with the sandwiches and parks by the water until you follow.',
    body: 'A meal eaten on top of your work doesn’t feel like a rest, and the rest you skipped tends to come back in midafternoon as an urge. Even ten minutes in another chair, facing another way, makes it a real break.',
    action: 'Eat your next midday meal somewhere you can’t see your work.',
  },
  {
    day: 131,
    technique: 'reward',
    minutes: 4,
    story:
      'Doing the accounts, you find costs that were never on the purser’s bill: locker rent, elevator tokens, a charge for printing the bill.',
    variants: {
      cigarette: {
        title: 'The hidden costs of smoking',
        body: 'Your savings figure counts cigarettes only. It leaves out the lighters, the mints, the drink you bought because you were in the store anyway and the jacket with the burn in the sleeve. The true number is higher than the one you’ve been admiring.',
        action: 'Estimate a month of smoking’s side expenses and multiply by four.',
      },
      vape: {
        title: 'The hidden costs of vaping',
        body: 'There was the device that went through the wash, the backup bought when you left one at home, the flavor you hated and the coils that burned out in a day. None of that felt like the cost of vaping, since each was a one-off.',
        action: 'Add up every vape purchase you can remember that was lost, broken or barely used.',
      },
      oral: {
        title: 'The hidden costs of the can',
        body: 'You knew the cheapest place to buy, and yet there were all those cans at gas station prices because you’d run out. Add shipping, the special trips and the extra you ordered to get free delivery. Your real savings are probably ahead of the app’s.',
        action:
          'Recall the most you ever paid, in money or miles, for a single can, and tell someone the story.',
      },
    },
  },
  {
    day: 132,
    technique: 'acceptance',
    minutes: 4,
    title: 'When you’ve botched something',
    story:
      'You fit the turbine’s main bearing backward, fall in the river and have to stand another suit in the yard to dry. You confess to the chief engineer. “Everybody does,” she says. “The arrow’s on the wrong side.”',
    body: 'The hot, sinking feeling after a mistake makes people want to vanish for a few minutes, and nicotine was a way of vanishing. The mistake was still there afterward. The feeling usually passes sooner once you’ve told someone and begun the fix.',
    action:
      'Write a two-line owning-up message to keep on hand: what happened, and what you’re doing about it.',
  },
  {
    day: 133,
    technique: 'identity',
    minutes: 3,
    title: 'Say no to one more thing',
    story:
      'The card players want you to be club secretary, on top of everything. You hear yourself say, “No, but thanks.” It’s the same sentence you use on the carrier.',
    body: 'You have now said no, many times over, to something that knew exactly how to ask. A colleague with an extra task is an amateur by comparison. Overload is one of the slow roads back to using, so declining things is part of staying quit.',
    action: 'Turn down, shrink or postpone one request today, in two sentences or fewer.',
    reflectionPrompt: 'What did you turn down, and what happened?',
  },
  {
    day: 134,
    technique: 'routine',
    minutes: 5,
    title: 'Get unstuck without nicotine',
    story:
      'Stuck on a wiring diagram, you talk Spare through it from the beginning, and hear the answer come out of your own mouth. Spare accepts the credit.',
    body: 'Solutions used to seem to arrive with nicotine, but that was often because you’d stopped staring at the problem for a minute. Any change of angle can do the same. Explaining it aloud works well, because you can’t skip the step you’ve been assuming.',
    action:
      'Describe something you’re stuck on, out loud and from the beginning, to a pet or an object.',
    reflectionPrompt: 'What did you hear yourself say?',
  },
  {
    day: 135,
    technique: 'review',
    minutes: 5,
    title: 'Check where the savings go',
    story:
      'You’ve promised the turbine’s power to the greenhouse, the workshop and a hot tub. Going over the figures, you find that it’s the same power each time.',
    body: '“I can afford it, I quit” is a lovely sentence, and it’s possible to use it on the same money several times in a week. Treats were part of the plan. Just make sure the ones you’re buying are ones you notice, since a treat on autopilot is only a new expense.',
    action:
      'Look over last week’s small purchases, keep the one you enjoyed most and drop one you’d forgotten.',
  },
  {
    day: 136,
    technique: 'routine',
    minutes: 4,
    title: 'Leave work at work',
    story:
      'You lie awake tightening bolts in your head. At last you get up, write “left flange next” on the door and sleep like a stone.',
    body: 'Unfinished work stays on your mind all evening, and that nagging can feel a lot like a craving. Mostly it’s the fear of forgetting where you were. A written note about where to pick up tomorrow is usually enough to let it go.',
    action:
      'End today’s work by writing tomorrow’s first step, then close or cover whatever you work on.',
  },
  {
    day: 137,
    technique: 'planning',
    minutes: 5,
    title: 'Face one money worry',
    story:
      'For a week you’ve avoided opening the gearbox, picturing ruin. Today you take off the cover. It’s bad, but it’s three teeth, and three is a number you can order.',
    body: 'Money trouble produces a peculiar logic, in which things are so bad that one more purchase can’t matter. Dread does most of that damage, and dread is largest when the number is unknown. An exact figure, even an ugly one, is something you can make a call about.',
    action: 'Look at one bill or balance you’ve been avoiding, and write down the next step.',
  },
  {
    day: 138,
    technique: 'review',
    minutes: 3,
    title: 'Were you sharper on nicotine?',
    story:
      'Yesterday you wired the whole control panel from memory. Today you spend ten minutes looking for the pencil behind your ear.',
    body: 'On a slow-witted day it’s tempting to think you were quicker with nicotine. Alertness moves around for everyone, with sleep, meals and the hour. A reaction test can’t measure recovery, but over several runs it can show you how wide your ordinary range is.',
    action:
      'Guess how sharp you are right now, then run Diagnostics and see whether the result agrees.',
    feature: 'diagnostics',
  },
  {
    day: 139,
    technique: 'reward',
    minutes: 5,
    title: 'Get through a dull chore',
    story:
      'The turbine housing is held on by two hundred bolts, none of them interesting. You race Spare, who does the low ones. Spare wins.',
    body: 'Nicotine made dull work bearable by adding a small event every so often. Without it, a long, repetitive job can bring on urges that are mostly boredom. You can supply your own events with a race against the clock, a tally or a show you save for the purpose.',
    action: 'Pick your dullest chore and see how much of it you can do in exactly five minutes.',
  },
  {
    day: 140,
    technique: 'support',
    minutes: 4,
    story:
      'A carrier crew comes down to deliver the gears. They’re good company, and they glance at the sky every few minutes. You hadn’t known how much it shows.',
    variants: {
      cigarette: {
        title: 'Keep your smoke-break friends',
        body: 'The smoking area was where you heard things first and got to know people from other corners of the place. If you’ve felt out of the loop, that’s a real loss. Those people probably liked you for more than your lighter.',
        action: 'Invite one former smoke-break companion for a coffee or a short walk.',
      },
      vape: {
        title: 'When a coworker vapes',
        body: 'Someone you work or study beside takes sly hits all day, and you notice every one. They probably believe they’re invisible. You can’t make them stop, but most people will keep a device off the table if they’re asked without a lecture.',
        action:
          'Change your line of sight, or ask them: “Could you keep that in a pocket around me?”',
      },
      oral: {
        title: 'When everyone at work uses',
        body: 'In some trades and teams nearly everyone has a lip in, and cans sit out like staplers. You can’t avoid the cue, so look for the exceptions. There’s usually someone who never started or quietly stopped, and they make restful company.',
        action:
          'Identify one person in your circle who doesn’t use, and take your next break near them.',
      },
    },
  },
  {
    day: 141,
    technique: 'planning',
    minutes: 4,
    title: 'Plan for a late night’s work',
    story:
      'The concrete has to be watched all night. You bring soup, two blankets and the frequency of a card player who claims that he never sleeps.',
    body: 'Sooner or later you’ll have to be awake when you shouldn’t be, for work, study or someone who’s ill. Those hours feel off the record, and the only place open sells nicotine. Go in with provisions. If you’re too sleepy to drive safely, nothing you can buy replaces stopping.',
    action:
      'Save a plan for your next forced late night, with a real snack and someone who’s awake at that hour.',
    feature: 'ifThenPlans',
  },
  {
    day: 142,
    technique: 'reward',
    minutes: 5,
    title: 'Update your records',
    story:
      'The flight desk’s files still list you as a passenger. It takes one form to correct. Residents, you learn, get their spare parts at half price.',
    body: 'Somewhere a form still lists you as a nicotine user. Some insurers and employers charge less after a set time without it, often a year, and medical records stay as they are until someone corrects them. It’s a dull errand that occasionally pays very well.',
    action:
      'Check one policy or record for its nicotine question, and note the date you can change your answer.',
  },
  {
    day: 143,
    technique: 'environment',
    minutes: 4,
    title: 'When you work alone',
    story:
      'Nobody can see you down in the turbine pit, and the afternoons get strange. You bring the radio and leave the card game on.',
    body: 'Alone in a home office, a van or an empty house, you could use as much as you liked, and those hours may have been your heaviest. Solitude also removes the interruptions that break up a mood. A little borrowed company changes the feel of the room.',
    action:
      'Move one solo task to somewhere with people, or ask a friend to swap progress texts for an hour.',
  },
  {
    day: 144,
    technique: 'acceptance',
    minutes: 4,
    title: 'When you’d use out of spite',
    story:
      'The chief engineer calls your wiring “adequate.” For a hot minute you plan to fly back to the carrier, and then she’ll be sorry. You can’t work out why she would.',
    body: 'After being criticized or passed over, using can feel like a small act of revenge. Try following the plan through to the part where the other person is sorry. There isn’t one. The grievance may be perfectly sound and deserve a better outlet.',
    action:
      'Write three uncensored lines about something unfair, then one line you could really say.',
    reflectionPrompt: 'What do you want to ask for?',
  },
  {
    day: 145,
    technique: 'environment',
    minutes: 4,
    title: 'Quiet your phone',
    story:
      'The control room has forty warning chimes. You trace every wire and discover that thirty-one of them mean nothing at all.',
    body: 'Every ping is a tiny jolt followed by a reach, which is just the rhythm you’ve been trying to unlearn. Very few of them are about anything urgent. With a quieter phone, you’re likely to arrive at the evening less frayed.',
    action: 'Turn off notifications for three apps that have never told you anything urgent.',
  },
  {
    day: 146,
    technique: 'reward',
    minutes: 4,
    title: 'Give away one day’s savings',
    story:
      'A pilot on the radio is down to her last fuse. You have a drawerful these days, and you send a dozen by the mail rocket.',
    body: 'For a long time a slice of your money went to a company that never once said thanks. Try sending a single day of it somewhere that will. If cash is short, the time you used to spend on buying and using is just as good a gift.',
    action: 'Spend one day’s nicotine money, or ten minutes, on somebody else.',
    reflectionPrompt: 'Where did it go, and how did that feel?',
  },
  {
    day: 147,
    technique: 'acceptance',
    minutes: 3,
    title: 'When you’re waiting for news',
    story:
      'The engineer’s approval is due any day. After your sixth trip to the radio room, Spare parks across the door.',
    body: 'The application is in, or the test is done, and there’s nothing left to do but refresh. Checking and craving are close relatives, both promising to end a feeling that only the answer can end. You can make the wait smaller by giving it fixed visiting hours.',
    action: 'Pick something you keep checking, and choose the two times you’ll look at it today.',
  },
  {
    day: 148,
    technique: 'body',
    minutes: 5,
    title: 'Rest without an excuse',
    story:
      'There are seven jobs left on the list. You lie down on the riverbank anyway, with your hat over your face, and not one of them gets any worse.',
    body: 'Needing nicotine was a reason to pause that even you couldn’t argue with. Being tired somehow doesn’t carry the same authority. If you only ever stop when everything’s done, part of you will keep lobbying for the thing that used to get you a break.',
    action: 'Lie down or put your feet up for five minutes while something is still unfinished.',
    reflectionPrompt: 'What makes it hard for you to stop?',
  },
  {
    day: 149,
    technique: 'reward',
    minutes: 4,
    title: 'Set a bigger savings goal',
    story:
      'With the end in sight, you fill the back of the turbine plan with things that would take years: a bridge, a meeting hall, a proper road to the lake.',
    body: 'Early goals needed to be close enough to touch. With five months of evidence, you can plan on this money continuing to arrive. That brings slower things into range: a course, a debt cleared, a visit to someone far away, a cushion for bad luck.',
    action: 'Price something that would take six months of savings and make it your goal.',
    feature: 'savingsGoal',
  },
  {
    day: 150,
    technique: 'review',
    minutes: 4,
    title: 'See what five months have built',
    story:
      'You haul on the sluice gate, the river leans into the blades, and up the hill every fan and pump in the base picks up speed. It was all just digging.',
    body: 'Most of the last hundred and fifty days felt like nothing special at the time. Added together, they’ve turned things that took all your effort into things you do without thinking. That’s hard to see from inside any one day, so go and look.',
    action: 'Visit your base and look at what five months of ordinary days have built.',
    reflectionPrompt: 'What runs by itself now that used to take effort?',
    feature: 'base',
  },
];
