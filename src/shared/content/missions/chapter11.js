import { SOURCES } from '../sources';

export const CHAPTER_11_MISSIONS = [
  {
    day: 301,
    technique: 'planning',
    minutes: 5,
    title: 'Look three years ahead',
    story:
      'The snow has finally left the high pass. A relay up there would reach pilots who land beyond the mountains, where no radio carries. The keeper lays out rope and a solar panel, and you both squint at the way up.',
    body: 'A settled quit is seldom shaken by an ordinary day. The risk comes when circumstances change, with a move, a new job, a baby or a breakup. Many of those can be seen a long way off, which gives you time to plan.',
    action: 'List the big changes that might come in your next three years, welcome ones included.',
    reflectionPrompt: 'Which change would test you most?',
  },
  {
    day: 302,
    technique: 'environment',
    minutes: 3,
    title: 'Stay quit when you move',
    story:
      'First camp, at the foot of the ridge. Before the tent is even up you’ve unpacked the teapot, and the place becomes somewhere you live.',
    body: 'Moving is weeks of strain, and it dissolves every routine you own in a single day. It also hands you rooms in which you have never used. The first few evenings set the pattern, so it matters what you do when the last box is in and you sit down on the floor.',
    action: 'Decide which of your routines would be the first thing you unpacked.',
  },
  {
    day: 303,
    technique: 'planning',
    minutes: 3,
    title: 'Starting somewhere new',
    story:
      'You share a fire with a survey team who’ve never heard of you. One tunes in the carrier and offers you the earpiece. “I don’t,” you say, “but is that cocoa?”',
    body: 'At a new job or a new school, nobody knows you quit, and the quickest way into a group may be the one you remember. You’ll be nervous and eager to say yes to things. Whatever you tell them in the first week is what they’ll assume from then on.',
    action: 'Practice “I don’t, but I’ll come get a coffee,” until it sounds like an old fact.',
  },
  {
    day: 304,
    technique: 'planning',
    minutes: 4,
    title: 'When your reason runs out',
    story:
      'The keeper says that the first time, she only meant to stay until the roof was fixed. She finished it on a Monday and was gone within the week.',
    body: 'People who stop for a pregnancy, an operation or a sports season often start again when it’s over, without ever deciding to. Some part of them had been holding its breath. If a baby is ever in the picture, the sleepless months afterward deserve a plan and a word with a clinician.',
    action: 'Check whether any of your reasons has an end date, and write what takes over from it.',
    feature: 'reasons',
  },
  {
    day: 305,
    technique: 'body',
    minutes: 3,
    story:
      'All day the slope is so gentle that you seem to be getting nowhere. At camp, the altimeter says you’ve climbed two thousand feet.',
    variants: {
      cigarette: {
        title: 'What fifteen years will do',
        body: 'Some benefits of stopping smoking take years to arrive. Health bodies put the risk of lung cancer at about half a smoker’s after ten to fifteen years, and coronary risk close to a nonsmoker’s after fifteen. Those are averages, and they build while you think about other things.',
        action:
          'Work out how old you’ll be fifteen years after Day 0, and picture an ordinary good day at that age.',
        source: SOURCES.acsTimeline,
      },
      vape: {
        title: 'The years you won’t be vaping',
        body: 'Vaping affects the airways, and what decades of it do is still unknown, because nobody has yet vaped for that long. The results will come in over your lifetime. Whatever they say, you’ll be reading them as someone whose exposure stopped adding up.',
        action:
          'Calculate how many years you’d have vaped by seventy, and set that beside your real total.',
        source: SOURCES.vapingAirways,
      },
      oral: {
        title: 'The hours your gums get back',
        body: 'The long-range health figures you see quoted were measured in smokers, and can’t be borrowed for snus or pouches. Here is one that’s yours. For many hours a day, one patch of your mouth had something pressed against it, and now it has nothing.',
        action:
          'Multiply the hours a day you had something under your lip by 3,650 to see what ten years will spare your gums.',
      },
    },
  },
  {
    day: 306,
    technique: 'acceptance',
    minutes: 3,
    title: 'Don’t save it for old age',
    story:
      'Resting on a boulder, you compare retirement plans. The keeper always meant to go back to the carrier at eighty-five. Now she’s thinking of goats.',
    body: 'Plenty of former users keep a plan to take it up again at eighty-five, on a porch. It’s mostly a joke. But it treats nicotine as one of life’s great rewards, and in a bad week you may wonder why you should wait so long.',
    action:
      'Picture yourself on a porch at eighty-five, and name three things you’d rather have there than nicotine.',
    reflectionPrompt: 'What’s on your porch?',
  },
  {
    day: 307,
    technique: 'planning',
    minutes: 4,
    title: 'Plan for yearly occasions',
    story:
      'You’re sure-footed on scree by now, having crossed so much of it. The first patch of ice puts you flat on your back.',
    body: 'You’ve had three hundred tries at breakfast and at most one at your biggest holiday. Annual events get so little practice that their cues can stay fresh for years. The second time can be the sneakier one, since you’ll arrive without your guard up.',
    action:
      'Put a short note to yourself in the calendar, three days before your biggest yearly gathering, set to repeat.',
  },
  {
    day: 308,
    technique: 'planning',
    minutes: 3,
    title: 'A long day at the hospital',
    story:
      'Spare throws a bearing, and the keeper works on it for six hours. There’s nothing you can do but hold the light. You call the cook, just to hear someone.',
    body: 'At some point you’ll spend a long day in a waiting room, frightened, with nothing to do and bad coffee. There will be a little group outside the entrance who look as if they’ve found the answer. What they’ve mostly found is a reason to go outside and somebody to talk to.',
    action: 'Choose who you’d phone from a hospital bench, and mark them as a favorite.',
  },
  {
    day: 309,
    technique: 'acceptance',
    minutes: 3,
    title: 'Still getting the odd urge?',
    story:
      'You haul yourself over the top and find another top behind it. The keeper lets you finish swearing. Then she turns you around by the shoulders to see how small the base has become.',
    body: 'If you expected to be entirely finished with nicotine by now, the odd urge can feel like an insult. It’s normal for a few to turn up long after quitting. A fairer measure than whether they come at all is how much of your week they take.',
    action:
      'Estimate how many minutes you spent wanting it this past week, and how many in your first.',
    reflectionPrompt: 'What are the two numbers?',
  },
  {
    day: 310,
    technique: 'planning',
    minutes: 3,
    title: 'Plan for very good news',
    story:
      'In a cave you find a seam of blue crystal, enough to buy the best suite on the carrier for life. You both go quiet. “Or a bridge,” says the keeper.',
    body: 'A promotion or a windfall can undo a quit as neatly as a disaster. You feel bulletproof, the cost stops mattering and someone is handing around something to celebrate. If money has been your main reason, what would hold once you could easily afford it?',
    action: 'Plan the first hour after the best news you can imagine.',
    reflectionPrompt: 'How would you celebrate, and with whom?',
  },
  {
    day: 311,
    technique: 'identity',
    minutes: 5,
    title: 'A postcard from five years on',
    story:
      'You leave a note in a tin at the halfway mark, for whenever you next come by. It’s hard to know what to tell someone who’ll know so much more than you.',
    body: 'People tend to treat their future self like a stranger who can be left with the bill. Detail makes that person real. Think about what they had for breakfast, what’s annoying them this week and how long it’s been since nicotine crossed their mind.',
    action: 'Write yourself a four-line postcard from the person you’ll be in five years.',
    reflectionPrompt: 'What does the postcard say?',
  },
  {
    day: 312,
    technique: 'routine',
    minutes: 4,
    title: 'When no one is keeping track',
    story:
      'Up here there’s no roster and nobody to see. The keeper is asleep. You find yourself checking the zipper, the stove and the boots all the same.',
    body: 'Part of your quit may be held in place by other people: a workplace policy, a child in the house, a partner who’d notice. Retirement, an empty nest or just a week alone takes those away. It’s good to know beforehand what you’d rely on instead.',
    action:
      'Imagine a month with no one around and nothing scheduled, and name the habit you’d lean on.',
    reflectionPrompt: 'What would hold with no one around?',
  },
  {
    day: 313,
    technique: 'environment',
    minutes: 3,
    story:
      'On a ledge, miles from anywhere, stands a brand-new carrier kiosk with a bowl of free tokens. You use its awning to eat lunch out of the wind.',
    variants: {
      cigarette: {
        title: 'Where everyone still smokes',
        body: 'Someday you’ll land in a place with ashtrays on the tables and packs for the price of a coffee. Within two days it can seem like part of the culture, practically rude to refuse. Look closer and you’ll see that most of the locals aren’t smoking either.',
        action:
          'Pick somewhere you’d love to go, and find a different local habit to take up while you’re there.',
      },
      vape: {
        title: 'The next new nicotine product',
        body: 'In a few years there’ll be a nicotine product that doesn’t exist yet. It will look nothing like a vape, your friends will have it and it’ll be described as basically harmless. You’ve heard that launch speech before, which is a real advantage.',
        action:
          'Write the one question you’ll ask about any new gadget before it gets near your mouth.',
      },
      oral: {
        title: 'Turn down the free sample',
        body: 'Cans are turning up in more countries, at festivals and races and checkout counters, sometimes handed out by friendly people in matching shirts. A company gives away the first one because it has worked out what a returning customer is worth.',
        action:
          'Figure out what a free can would cost you over five years, and remember the number.',
      },
    },
  },
  {
    day: 314,
    technique: 'planning',
    minutes: 3,
    title: 'Beat a craving without the app',
    story:
      'Behind the second summit, the link to the base goes dead. You have the rope, the keeper and whatever is in your head.',
    body: 'Years from now you may not have this app, or this phone, or any gum, and a craving could still turn up. The method that lasts is one that needs no equipment. Slow breaths, a short walk and one sentence to tell yourself will do.',
    action:
      'Put the phone down and take yourself through a two-minute craving routine from memory.',
  },
  {
    day: 315,
    technique: 'support',
    minutes: 4,
    title: 'Keep your supporters close',
    story:
      'The keeper runs every foot of the rope through her hands each night, though neither of you has fallen yet.',
    body: 'The people who got you through this year won’t all be nearby in five. Friends move, get busy or have troubles of their own, and support thins without anybody meaning it to. Ties that get a little use in good times are the ones that take weight later.',
    action: 'Contact someone you’d hate to lose touch with, and ask about them.',
  },
  {
    day: 316,
    technique: 'routine',
    minutes: 4,
    title: 'Set a pace you can keep',
    story:
      'The keeper climbs so slowly that it’s irritating. You bound ahead, stop to gasp and watch her go by. This goes on all day.',
    body: 'Some of what you do to stay well may be a sprint that you’ve been meaning to keep up forever. Each time you fall short, it feels like failing. A smaller amount that you’d still be doing at seventy is worth more.',
    action: 'Take one good habit you keep failing at and cut the target in half.',
  },
  {
    day: 317,
    technique: 'acceptance',
    minutes: 3,
    title: 'When you miss being younger',
    story:
      'By the stove you get to talking about your early days aboard, and how good they were. It takes a while to notice that all the stories are about being twenty-two.',
    body: 'Around a big birthday you may get a craving that’s really for a time: the old apartment, those friends, a body that could stay up all night. Nicotine is the only piece of it still on sale. You’d be exactly your present age, with a habit.',
    action: 'Play an album from those years, or message someone who was there.',
    reflectionPrompt: 'What do you really miss about that time?',
  },
  {
    day: 318,
    technique: 'medication',
    minutes: 3,
    title: 'If you get sick anyway',
    story:
      'You did everything right, and a falling stone has cracked the panel anyway. You throw the stone a long way. The keeper tests it and says that it will still give plenty.',
    body: 'Quitting comes with no guarantee, and a diagnosis after all this effort would feel like being cheated. “What was the point?” is a natural thing to think. Put that very question to your clinician before acting on it, since nicotine and tobacco can matter to treatment.',
    action:
      'If there’s a symptom or a screening you’ve been putting off, make the call. Otherwise, note when your next check is due.',
  },
  {
    day: 319,
    technique: 'support',
    minutes: 3,
    title: 'If you fall for someone who uses',
    story:
      'The tune that the keeper hums on the steep parts came from a man on the carrier, the time she went back. He had a wonderful laugh. She never told him she’d been trying to leave.',
    body: 'One day you may be dazzled by a new friend or a new love who happens to use, and everything they do will look charming. Joining in feels like closeness. Mention your history early, while it’s only an interesting fact and before it has to be a request.',
    action:
      'Find a light way to say you’ve quit, such as “I was very good at that, so never give me any.”',
  },
  {
    day: 320,
    technique: 'planning',
    minutes: 3,
    title: 'Before a reunion',
    story:
      'The carrier passes so close to the ridge that you can see your old table, and everyone at it waving. You wave back with both arms, and go on climbing.',
    body: 'Friends you see every few years have you preserved as you were, and reunions run on doing what you always did. They may even have brought your brand. What they want is the evening back, and you can supply that with the stories and the terrible nicknames.',
    action:
      'Think of who still doesn’t know you’ve quit, and drop it into a message before you next meet.',
  },
  {
    day: 321,
    technique: 'planning',
    minutes: 5,
    story:
      '“It wasn’t going back that cost me three years,” the keeper says, over the stove. “I knew in a week that I wanted to come down. I was too ashamed to land.”',
    variants: {
      cigarette: {
        title: 'If you ever start smoking again',
        body: 'Should you ever find yourself buying packs again, the thing to shorten is the delay before you stop. Shame can stretch it into years. Set a date within two weeks. If you take regular medicines, tell your prescriber both when you start and when you quit.',
        action: 'Write a three-step restart note and store it with your important documents.',
        reflectionPrompt: 'What would get you back soonest?',
      },
      vape: {
        title: 'If you ever start vaping again',
        body: 'People who go back to vaping often know within days that they want to stop, and then wait years for the right moment. If it ever happens to you, skip the wait. You’d be starting with a method that has already worked for you once.',
        action:
          'Email yourself restart instructions, with a subject line you’d think to search for.',
        reflectionPrompt: 'What would you need to hear?',
      },
      oral: {
        title: 'If you ever start using again',
        body: 'It’s possible to buy one can at a time, each of them the last, and call it temporary for years. Decide now what would count as having started again. Then, if it ever happens, you’ll know it’s time to set a new date.',
        action:
          'Write down what would count as starting again, such as a second can, and the first thing you’d do then.',
        reflectionPrompt: 'Where’s the line, and what happens then?',
      },
    },
  },
  {
    day: 322,
    technique: 'support',
    minutes: 3,
    title: 'Ask someone to watch for signs',
    story:
      'You and the keeper make a pact. If either sees the other polishing a lander, they’re to ask, “How’s the pear tree?”',
    body: 'Other people can often see you drifting before you can, and say nothing because it isn’t their place. You can make it their place. Give them the exact words to use, since you’ll be in no mood to hear any others.',
    action:
      'Tell someone, “If I ever seem headed back to nicotine, ask me about it,” and agree on the words they’ll use.',
  },
  {
    day: 323,
    technique: 'reward',
    minutes: 4,
    title: 'Add up ten years of savings',
    story:
      'From this height the river is a thread, and you can see how far it goes. All of it starts up here, as drips off the ice.',
    body: 'A day’s nicotine money never looked like much, which is why it was so easy to keep spending. Over a decade, even before prices rise, it can come to the cost of a car or a good part of a down payment.',
    action:
      'Multiply your old weekly spending by 520 and find something real that costs that much.',
    feature: 'savingsGoal',
  },
  {
    day: 324,
    technique: 'review',
    minutes: 3,
    title: 'When nicotine gets good press',
    story:
      'The carrier announces new findings that thin air sharpens the mind. You feel a leap of interest, and then try to put your boot on the wrong foot.',
    body: 'Every so often a podcast or a headline will announce that nicotine sharpens the mind, and you’ll feel a leap of interest that other science news never gets. That leap is worth noticing. Whatever a study found, you’ve run a long trial of your own on whether you can take it or leave it.',
    action: 'Sum up what your own time with nicotine proved, in one sentence.',
    reflectionPrompt: 'What did your own trial show?',
  },
  {
    day: 325,
    technique: 'review',
    minutes: 5,
    title: 'See how your cravings changed',
    story:
      'You climb out of the cloud onto the pass. Behind you the whole year is laid out: the lake, the hut, the river and one tiny lamp. Even the new mail airship is below you.',
    body: 'From day to day, progress can feel like wandering, with good weeks followed by bad ones for no clear reason. Over many months it usually has a direction. Your own record is the best place to see it, even if you’ve only logged now and then.',
    action: 'Look over your craving history and find one thing that has clearly changed.',
    feature: 'insights',
  },
  {
    day: 326,
    technique: 'planning',
    minutes: 4,
    title: 'The situation you still avoid',
    story:
      'The relay is bolted down, with its panel facing the sun. One small peak is left, which you’ve been walking around for days. You take a good look at it and decide that it can stay unclimbed.',
    body: 'There may be a single situation you’ve never faced since quitting, and have arranged your life to miss. That’s a legitimate choice if you don’t want it back. If you do, it’s better met on a day you pick, with company, than whenever it happens to find you.',
    action: 'Name it, then either retire it for good or set a date and a companion.',
    reflectionPrompt: 'What’s left, and do you want it back?',
  },
  {
    day: 327,
    technique: 'review',
    minutes: 4,
    title: 'When luck saved your quit',
    story:
      'With the cloud gone, you can see the snow bridge that you strolled across on the way up, and what’s under it. You’ll be roping up for that on the way back.',
    body: 'Some of your escapes this year were your own doing, and some were because the store was closed. It’s no disgrace to have been lucky. Over enough years, though, every situation comes around again with the store open, so those are the ones to think through.',
    action: 'Recall a time chance saved you, and write an if-then plan for the rerun.',
    feature: 'ifThenPlans',
  },
  {
    day: 328,
    technique: 'acceptance',
    minutes: 5,
    title: 'Look at something vast',
    story:
      'On the far side of the pass there’s an ocean. Nobody had any idea. You and the keeper stand there for a long time, and even Spare stops fidgeting.',
    body: 'Quitting keeps your attention on yourself, on what you feel and what you want. Standing in front of something enormous is a rest from all that. For a few minutes you feel small, in a good way, and don’t want anything at all.',
    action:
      'Spend five minutes with the biggest thing available: the sky, an old tree or pictures from a space telescope.',
  },
  {
    day: 329,
    technique: 'planning',
    minutes: 3,
    title: 'Plan beyond the one-year mark',
    story:
      'You make the whole climb without a scratch, and twist your ankle on the way down, thinking about pancakes.',
    body: 'Your one-year mark is five weeks off, and it has been pulling you along for some time. People often relax just after reaching a goal, and feel oddly flat. It helps to have something waiting on the other side of it.',
    action: 'Schedule something you’ll look forward to for about a month after Day 365.',
  },
  {
    day: 330,
    technique: 'review',
    minutes: 4,
    title: 'Add a reason for the long run',
    story:
      'You limp into Landfall behind the last of the cable, past a windmill that wasn’t there when you left. The cook plugs in the relay, and out comes static from the other half of the world. “Distant Applause,” says the keeper.',
    body: 'The reasons you started with were probably about getting away from something. A reason set in the future works differently, because it can’t be used up. Think of something you want to be doing, or someone you want to be there for, years from now.',
    action: 'Add a reason that’s about something at least five years away.',
    feature: 'reasons',
  },
];
