import { SOURCES } from '../sources';

export const CHAPTER_12_MISSIONS = [
  {
    day: 331,
    technique: 'review',
    minutes: 4,
    title: 'Start your own quit manual',
    story:
      'The keeper turns to the page after Day 112 and slides the logbook across the table. “Put down what works,” she says.',
    body: 'You’re the only authority on how you in particular stay off nicotine, and you’ll forget the details faster than you think. Over the next few weeks, several missions will help you write them down. Keep it all in one place that you’ll be able to find again.',
    action: 'Start a note or a page called “How I did it,” and write the first line.',
    reflectionPrompt: 'What’s the first thing a reader should know?',
  },
  {
    day: 332,
    technique: 'acceptance',
    minutes: 3,
    title: 'This time last year',
    story:
      'The ringed planet is back where it stood during your last weeks aboard. For a moment you can smell the carrier’s carpet.',
    body: 'The season has come around to where it was when you were getting ready to stop. The same light and the same weather may bring back those last weeks of using with odd vividness. It’s a memory with a date on it, and next year this season will remind you of now.',
    action: 'Find a photo or message from a year ago and notice what that person didn’t know yet.',
  },
  {
    day: 333,
    technique: 'review',
    minutes: 4,
    title: 'The three things that worked',
    story:
      'You mean to write a chapter on technique. What comes out is “Soup, rounds, rover.” The keeper reads it and says it’s better than hers.',
    body: 'You’ve been offered hundreds of suggestions this year, and you probably relied on about three. They may not be the respectable ones. If it was mostly sunflower seeds, spite and going to bed early, the record should say so.',
    action: 'Write down the three things that really got you through, in order.',
    reflectionPrompt: 'What were your three?',
  },
  {
    day: 334,
    technique: 'routine',
    minutes: 3,
    story:
      'You wake before Spare rams the bunk, and lie there thinking about leeks. It’s some time since you woke up listening for the chime.',
    variants: {
      cigarette: {
        title: 'Notice your mornings now',
        body: 'Once, the time between waking and lighting up may have been a matter of minutes, with one eye still shut. Something else fills that stretch now, and it came together so gradually that you may never have looked at it.',
        action:
          'Tomorrow, note the first five things you do, and pick the one you’d least like to trade back.',
      },
      vape: {
        title: 'Waking up with nothing to find',
        body: 'There used to be a search before there was a thought: under the pillow, down the side of the bed, a flash of panic. Try to remember the last time you woke that way. The day it stopped went by without any announcement.',
        action:
          'When you next wake, lie still for a minute and notice what your first thought is about.',
      },
      oral: {
        title: 'An empty lip is normal now',
        body: 'For weeks your tongue went to that spot like a dog to the window. Reading this has probably sent it there for the first time in ages. An empty lip once seemed like something you’d have to put up with forever, and it turned into nothing at all.',
        action:
          'Have your first drink of the day slowly, and notice that your mouth isn’t waiting for anything.',
      },
    },
  },
  {
    day: 335,
    technique: 'review',
    minutes: 3,
    title: 'Note what didn’t work',
    story: 'You add a page headed “Didn’t work.” The pillow over the radio goes at the top.',
    body: 'Some well-regarded techniques did nothing for you. Maybe breathing exercises made you want to scream, or telling people only added pressure. That’s worth recording too, so that on some future bad day you don’t waste your first ten minutes on them.',
    action: 'Add a “Don’t bother” section to your notes.',
    reflectionPrompt: 'What didn’t work for you?',
  },
  {
    day: 336,
    technique: 'review',
    minutes: 4,
    title: 'Did your fears come true?',
    story:
      'On the back of your descent form is a list of what you were afraid of. “No one to talk to” is there. You have to go outside to read it in peace.',
    body: 'Before you quit, you had predictions. You’d never enjoy a party again, or get any work done, or stop thinking about it. Some may have been partly right. Grading them now tells you how far to trust that same forecaster about the next frightening change.',
    action:
      'List three things you feared about quitting and mark each true, false or only for a while.',
    reflectionPrompt: 'Which fear was furthest off?',
  },
  {
    day: 337,
    technique: 'reward',
    minutes: 5,
    title: 'Plan your anniversary',
    story:
      'Only seven stars are left, and the almanac gives the last of them four weeks. A committee has formed to see it off. There’s talk of a cake.',
    body: 'A year since quitting is four weeks away. That’s enough time to book a table, ask for the day off or get a particular person to be there. If you leave it until the week itself, it’s likely to go by like any other day.',
    action: 'Decide what you’ll do on Day 365 and send the first invitation or request.',
  },
  {
    day: 338,
    technique: 'acceptance',
    minutes: 3,
    title: 'Don’t celebrate with just one',
    story:
      'The carrier sends an early anniversary card. Having proved that you can live without it, it says, you’ve earned a complimentary night aboard.',
    body: 'As the year closes, a thought may sidle up: you’ve proved your point, and you could have one to celebrate. It’s the same offer you got in the third week, in a party hat. Expect it to call around the anniversary and you can greet it by name.',
    action:
      'Write down the exact words you think an anniversary urge will use, and see later how close you got.',
  },
  {
    day: 339,
    technique: 'identity',
    minutes: 3,
    title: 'Put your rule in one sentence',
    story:
      'Over the airlock, someone has painted SHUT IT BEHIND YOU. It replaces a forty-page procedure.',
    body: 'People who have been quit for years often have one private sentence, such as “Not even one” or “I don’t do that anymore.” It settles the matter before any discussion starts. It works best when it sounds like the way you really talk.',
    action: 'Boil your whole policy down to seven words or fewer.',
    reflectionPrompt: 'What’s your sentence?',
  },
  {
    day: 340,
    technique: 'body',
    minutes: 5,
    story:
      'You find the gauge readings that you chalked on the wall in your sixth week, and write today’s underneath.',
    variants: {
      cigarette: {
        title: 'Try the same stairs again',
        body: 'Health bodies differ on the timing, but Britain’s NHS puts the risk of a heart attack at about half a smoker’s after one year. You can’t feel a risk falling. You can feel a staircase, though, and you may have tested one back on Day 42.',
        action:
          'Take a familiar staircase, slope or hallway at an easy pace, and compare your breathing with the early weeks.',
        reflectionPrompt: 'What can your body do now that it couldn’t?',
        source: SOURCES.nhsTimeline,
      },
      vape: {
        title: 'Compare how you feel now',
        body: 'There’s still no official chart of what a year without vaping does, so your own observations are the best you’ll get. Be a fair witness. Some things may be better, some the same and some changed for reasons that have nothing to do with it.',
        action:
          'Count your resting pulse and rate your throat, sleep and mood, then compare with Day 42 or with memory.',
        reflectionPrompt: 'What has changed, and what hasn’t?',
      },
      oral: {
        title: 'Check your mouth again',
        body: 'You know that patch of gum better than most people know any part of their mouth. Keep up the acquaintance. A quick look now and then, plus regular dental visits, is sensible for anyone with your history, and anything new or lasting should be shown to a professional.',
        action:
          'Check your lips, gums and tongue in good light, next to your early photos if you have them.',
        reflectionPrompt: 'How does it compare with the first weeks?',
      },
    },
  },
  {
    day: 341,
    technique: 'environment',
    minutes: 5,
    title: 'Go back to where you quit',
    story:
      'You walk out to where you came down. The lander is much smaller than you remember, and beans are growing up one leg.',
    body: 'Somewhere there’s a spot where you had your last one, or sat out your worst hour. It may loom large in your memory. Seen again, it’s likely to be an ordinary step or kitchen chair, and it’s good to find that out.',
    action: 'Go to that place, or picture it closely, and stay for a minute as a visitor.',
  },
  {
    day: 342,
    technique: 'acceptance',
    minutes: 4,
    title: 'Keep the messy parts in',
    story:
      'You’re about to erase the part where you packed a bag and fueled the lander. The keeper takes the eraser out of your hand.',
    body: 'It’s tempting to tidy the story into one clean decision followed by steady progress. If there were slips, false starts or weeks of being horrible, keep them in. The tidy version would be no use to you in trouble, and it discourages everyone who hears it.',
    action: 'Write down the messiest part of your year and what you did the day after.',
    reflectionPrompt: 'What would the tidy version leave out?',
  },
  {
    day: 343,
    technique: 'support',
    minutes: 4,
    title: 'Thank someone who doesn’t know',
    story:
      'You write to the carrier’s medic, who packed your landing kit. She replies that in twenty years you’re the fourth person to tell her how it came out.',
    body: 'A pharmacist who took an extra minute, a stranger whose post you read at two in the morning, a coworker who once said “good for you” and forgot it. Some of the people who got you here never found out. People in helping jobs rarely hear how things ended.',
    action:
      'Send a short note to someone who helped without knowing it, or leave one where people like them will see it.',
  },
  {
    day: 344,
    technique: 'acceptance',
    minutes: 3,
    title: 'Notice what no craving is like',
    story:
      'You sit in the empty hut and try to work out what the odd sensation is. It’s that you don’t want to be anywhere else.',
    body: 'You’ve spent a lot of this year studying cravings, where they sit and how they move. You may never have examined the other state with the same care. Not wanting anything in particular has a feel to it, and it’s what each dose used to buy you for a little while.',
    action: 'At an easy moment, scan from head to feet and notice what having no craving is like.',
    reflectionPrompt: 'What does not wanting feel like?',
  },
  {
    day: 345,
    technique: 'medication',
    minutes: 4,
    title: 'Record the treatment you used',
    story:
      'For the logbook’s medical page, you dig out the wrappers from your landing kit and copy down what each one was.',
    body: 'If you ever need to do this again, or a clinician asks, “some kind of patch, I think” won’t be much to go on. What you took, how it suited you and why you stopped are all useful to a prescriber. So is the fact that you used nothing, and how that went.',
    action:
      'Record any treatment you used, with rough dates and side effects, alongside your quit date.',
  },
  {
    day: 346,
    technique: 'reward',
    minutes: 4,
    title: 'Laugh about the early days',
    story:
      'At dinner, the pilots compete over who was most ridiculous in their first month. The cook wept at a jar. You offer the time you accused Spare of breathing too loudly.',
    body: 'Nearly everyone does something absurd in early withdrawal, and none of it is funny at the time. Enough months have passed for yours to have become a good story. Telling it is a pleasant way to keep hold of how hard that stretch was.',
    action:
      'Let your earliest badges jog your memory, then tell someone the most absurd thing you did while quitting.',
    reflectionPrompt: 'What’s the story?',
    feature: 'badges',
  },
  {
    day: 347,
    technique: 'reward',
    minutes: 4,
    title: 'Review a year of savings',
    story:
      'You empty the jar and the bucket and count the washers, one for every day the purser didn’t bill you. The carpenter needs exactly that many for the bridge.',
    body: 'Nearly a year of money has gone somewhere other than nicotine. Some became things you can point to, and some just made the end of the month less tight. Both count. Decide where next year’s goes before it starts to feel like it was always there.',
    action: 'Name the best thing this year’s savings did, and set a goal for the next.',
    feature: 'savingsGoal',
  },
  {
    day: 348,
    technique: 'acceptance',
    minutes: 3,
    title: 'Admit what you still miss',
    story:
      'Nothing down here is quite like the hot rolls on the carrier’s night shift. You put that in the logbook too.',
    body: 'There may be one moment for which you never found a substitute, and it’s simply a little less good than it was. You’re allowed to say so. People give up real pleasures for better ones all the time, and admitting the price keeps it from growing in secret.',
    action: 'Name what you still miss, then name what you got for it.',
    reflectionPrompt: 'Was it a fair trade?',
  },
  {
    day: 349,
    technique: 'routine',
    minutes: 3,
    title: 'Keep these few minutes a day',
    story:
      'The sisters have offered to take over the weekday rounds. You stand in the corridor at the usual hour, with ten minutes on your hands.',
    body: 'For most of a year you’ve kept a few minutes a day for reading a mission and doing something about it. That’s a habit in its own right, and a well-built one. Missions turn weekly after Day 365, which leaves those minutes free on the other six days.',
    action:
      'Choose what will fill these minutes on days without a mission, and try it right after this.',
  },
  {
    day: 350,
    technique: 'identity',
    minutes: 6,
    story:
      'The purser writes to ask, for the last time, whether you’ll be wanting your cabin. You take some trouble over the reply.',
    variants: {
      cigarette: {
        title: 'Write cigarettes a goodbye',
        body: 'It was one of your longest relationships. It came to every party, waited outside every building and took a cut of everything you earned. You may have left in too much of a state to say anything. From this distance you can afford to be civil.',
        action: 'Write cigarettes a short goodbye, with no forwarding address.',
        reflectionPrompt: 'What do you want to say to them?',
      },
      vape: {
        title: 'Write an honest review of vaping',
        body: 'You tested the product more thoroughly than its makers ever did, day and night, over a long period, at your own expense. You’ve now also tried the alternative for most of a year. Few reviewers are so well qualified.',
        action:
          'Write a review of vaping, with a star rating, pros, cons and whether you’d buy again.',
        reflectionPrompt: 'How does your review read?',
      },
      oral: {
        title: 'Write the can a goodbye',
        body: 'The can went everywhere with you, at all hours, and you paid for the privilege. When you quit, you were probably in no state to say anything about it. From this distance you can be fair about what it gave you, and clear that it’s over.',
        action: 'Write the can a short goodbye, as polite or as rude as you like.',
        reflectionPrompt: 'What does your goodbye say?',
      },
    },
  },
  {
    day: 351,
    technique: 'support',
    minutes: 4,
    title: 'Write to someone on Day 1',
    story:
      'The relay brings in a faint call from the night side of the planet, where a lander has just touched down. It’s the fiddler. The link will hold for about one sentence.',
    body: 'Somebody is on their first day right now. Think about what you could have taken in on yours, when encouragement sounded like noise. One plain fact might have helped, such as how long the worst part lasted or what you did with your hands.',
    action: 'Post the sentence you needed on Day 1.',
    feature: 'beacon',
  },
  {
    day: 352,
    technique: 'planning',
    minutes: 4,
    title: 'Record a message for a bad night',
    story:
      'You record a message of your own and set it one notch along the dial from the recall signal. It begins, “It’s me. Have you eaten?”',
    body: 'Written advice can be skimmed by someone who has already made up their mind. It’s much harder to ignore yourself, sounding well and talking sense. You’re in good condition to make that recording now, and the person who needs it may be years away.',
    action: 'Record a one-minute voice memo for a bad night, and name it “Play before buying.”',
  },
  {
    day: 353,
    technique: 'reward',
    minutes: 4,
    title: 'Remember your best day',
    story:
      'The keeper asks which day was the best. You expect to say the turbine, or the pass. It was the one with the cargo lid.',
    body: 'You’ve gone over the hard days more than once, for what they could teach. There was also a best one. It quite possibly had nothing to do with quitting, and nicotine didn’t cross your mind from one end of it to the other.',
    action: 'Work out which day it was, and spend two minutes going back through it in order.',
    reflectionPrompt: 'What happened that day?',
  },
  {
    day: 354,
    technique: 'environment',
    minutes: 4,
    title: 'Retire a precaution',
    story:
      'It’s a beautiful morning, and half the windows are still boarded from the storms. You go around with a crowbar. One board turns out to be holding up the porch.',
    body: 'Some of your defenses may have outlived their purpose, like the long way around a certain store or the gum in every pocket. Others, like never keeping any in the house, are worth having for life. You know enough by now to tell them apart.',
    action: 'Retire one precaution you no longer need, and name one that stays for life.',
  },
  {
    day: 355,
    technique: 'acceptance',
    minutes: 3,
    title: 'Make peace with the odd urge',
    story:
      'A new pilot asks why you’ve never ripped out the receiver. You have to think about it. The carrier still calls every so often, and you notice it about as much as the fridge.',
    body: 'You may get a faint urge now and then for years. That doesn’t mean the job is unfinished. Being free of something can include hearing from it occasionally, as long as it no longer decides what you do next.',
    action: 'Decide on a friendly two-word reply for any urge in the years ahead, and try it out.',
  },
  {
    day: 356,
    technique: 'support',
    minutes: 4,
    title: 'Put your notes somewhere safe',
    story:
      'The logbook is full. The younger sister makes a copy for the hall, and you put the original back in the drawer where you found it.',
    body: 'Whatever you’ve written about this year, even a few lines, is no good to you buried in an old phone. Think about where you’d look in a bad week some years from now, and who else might be glad of a copy.',
    action: 'Pin, print or send your notes, so that they exist in two places.',
  },
  {
    day: 357,
    technique: 'review',
    minutes: 3,
    title: 'Look back at your milestones',
    story:
      'By the main switch you find the tally you scratched on your first night. You’d thought it was days. It’s hours.',
    body: 'The first milestone on your list was twenty minutes long, and at the time it was a real distance. Later ones went by while you were thinking about something else. There are more ahead, spaced in years, and they’ll need less from you than that first afternoon did.',
    action: 'Scroll through your milestones from the first, and find the one that cost the most.',
    feature: 'milestones',
  },
  {
    day: 358,
    technique: 'reward',
    minutes: 3,
    story:
      'The younger sister works out how many times the carrier has passed since you landed. It’s over five thousand. You only remember dealing with one at a time.',
    variants: {
      cigarette: {
        title: 'Measure what you didn’t smoke',
        body: 'A cigarette is a little over three inches long. At ten a day, a year of them laid in a line would run about the length of three football fields, and at a pack a day, six. You’d have smoked your way along that line an inch at a time.',
        action:
          'At three inches each, work out how far a year of your cigarettes would stretch, and travel some of it today in the open air.',
      },
      vape: {
        title: 'Count the puffs you didn’t take',
        body: 'If you lifted a vape just a hundred times a day, a year comes to more than thirty-six thousand trips from pocket to mouth. Each was a small interruption to something else. That hand has had a remarkable amount of time off.',
        action:
          'Estimate how many puffs you took in a year, then use your vape hand for something it’s become good at.',
      },
      oral: {
        title: 'Count the ones you didn’t take',
        body: 'At a dozen a day, a year is more than four thousand trips to the can. Nobody could turn down four thousand of anything in one go, and on Day 0 it would have been cruel to mention it. You only ever dealt with the next one.',
        action:
          'Multiply your old daily count by 365 and write the answer somewhere you used to keep a can.',
      },
    },
  },
  {
    day: 359,
    technique: 'planning',
    minutes: 3,
    title: 'Pick a sunrise to watch',
    story:
      'One star is left. People have begun setting out chairs, and there’s a dispute about whether they’ve all been watching the carrier.',
    body: 'The sun has taken a year to rise over your base, and there’s a much quicker one available daily at no charge. It would make a fitting appointment for next week. If you aren’t a morning person, a sunset is an acceptable substitute.',
    action: 'Look up the time of sunrise on your Day 365, and choose where you’d watch it from.',
  },
  {
    day: 360,
    technique: 'identity',
    minutes: 4,
    title: 'Revisit your first reason',
    story:
      'You turn the telescope on your old window. Someone is standing at it, looking down at one green valley. You go and give the lamp a polish.',
    body: 'Before any of this, you gave a reason. It was written by someone who didn’t know whether it could be done, and who was hoping for something in particular. That person is owed a report, including the parts that turned out differently.',
    action: 'Read your oldest reason and answer it.',
    reflectionPrompt: 'What did you hope for, and what did you get?',
    feature: 'reasons',
  },
  {
    day: 361,
    technique: 'planning',
    minutes: 4,
    title: 'Choose a theme for year two',
    story:
      'The keeper has had a look at your raft and wants to build a real boat. She has passed Day 100 again, and she talks about that ocean constantly.',
    body: 'This year of yours had one big subject, and the reward for handling it is that the next can have a different one. Staying quit will take only a little upkeep. The rest of the effort you’ve been spending is free for something else.',
    action: 'Choose a subject for your second year and take one two-minute step toward it.',
    reflectionPrompt: 'What will next year be about?',
  },
  {
    day: 362,
    technique: 'support',
    minutes: 5,
    title: 'Thank the person who helped most',
    story:
      'You call the friend who listened in on your landing, and tell them which night it was that mattered. They don’t remember saying anything special.',
    body: 'Somebody put up with you in the first week, or answered late at night, or simply never offered. Do they know it mattered? A general thank-you is pleasant, but one that names the day and what they said is the kind people keep.',
    action: 'Thank the person who helped most, and tell them exactly which moment you mean.',
  },
  {
    day: 363,
    technique: 'identity',
    minutes: 5,
    title: 'Write to yourself on Day 0',
    story:
      'You sit in the lander with the door shut and the flashlight off, to remember. Whoever climbed out of here had no idea about the river, the ocean or any of it.',
    body: 'The hardest part of this was done by someone with none of your experience, who felt dreadful and had no proof it would get better. Everything you now enjoy was paid for by that person in the first few weeks. You’ve thanked the others.',
    action: 'Write a few lines to yourself on Day 0.',
    reflectionPrompt: 'What do you want that person to know?',
  },
  {
    day: 364,
    technique: 'routine',
    minutes: 5,
    title: 'One more ordinary day',
    story:
      'You take the flashlight, for old times’ sake, and go through every room with Spare at your heel. Seals, heater, shutters, pear tree. It’s the same as any other night.',
    body: 'A few days of this year were dramatic, and you’ll remember those. Nearly all the rest were like today, when you did a few small, sensible things and went to bed without nicotine. That’s what the year was made of. Tomorrow can be special.',
    action:
      'Look over each module of your base, then do your most ordinary helpful routine once more.',
    feature: 'base',
  },
  {
    day: 365,
    technique: 'identity',
    minutes: 5,
    title: 'One year',
    story:
      'The last star goes out. It’s morning, and Lungs Bay is in blossom. You plant the pear tree, and Spare waters it and your boot. You climb the mast to switch off the lamp, think of who might be landing and leave it on.',
    body: 'A year ago, you weren’t sure that you could get to bedtime. Since then you’ve been through every season, every holiday and every kind of day, good and terrible. Other people helped, but each time an urge came, you were the one who answered it. Well done.',
    action: 'Spend a few minutes in the daylight, then write down how it feels to be here.',
    reflectionPrompt: 'What do you want to remember about this year?',
  },
];
