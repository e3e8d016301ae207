export const CHAPTER_8_MISSIONS = [
  {
    day: 211,
    technique: 'review',
    minutes: 3,
    title: 'When it starts to feel easy',
    story:
      'The glass is replaced, the air is still and for the first time nothing needs you. You skip the evening rounds, and nothing happens.',
    body: 'Easy stretches are what you worked for, so enjoy this one. They’re also when people drop the habits that made things easy, usually without deciding to. Some of those precautions really are finished with, and a few may still be doing a job.',
    action:
      'Name one precaution you’ve dropped, and decide on purpose whether it should stay dropped.',
  },
  {
    day: 212,
    technique: 'acceptance',
    minutes: 3,
    title: 'If you doubt you were hooked',
    story:
      'Looking up from a deck chair, you wonder whether you were ever really stuck on the carrier. Then you remember crawling through a duct at four in the morning to reach the supply deck.',
    body: 'It’s a thought that only occurs to people who are doing well: perhaps it wasn’t much of an addiction after all. Feeling free is the result of not using, in the way that being dry is the result of the umbrella. Consult the evidence before folding it.',
    action: 'Write down the most inconvenient thing you ever did to get nicotine.',
    reflectionPrompt: 'What did you do, and would a casual user have done it?',
  },
  {
    day: 213,
    technique: 'review',
    minutes: 4,
    story:
      'A person could live down here, you tell Spare, and just spend weekends aboard. Spare goes away and comes back with your first ticket. It’s a weekend pass.',
    variants: {
      cigarette: {
        title: 'The social smoker trap',
        body: 'Everyone knows someone who has three cigarettes a year. You very likely tried being that person, with rules about weekends or only when drinking. Even when the rules held, they meant thinking about smoking all week. Having none at all is far less work.',
        action: 'List the smoking rules you once made for yourself and how long each lasted.',
        reflectionPrompt: 'What happened to your rules?',
      },
      vape: {
        title: 'The borrowed vape trap',
        body: 'The plan sounds airtight: you won’t own a vape, you’ll only use other people’s. Then you find you’re going out more, and standing near certain friends, and feeling awkward about how much of theirs you’ve used. Buying your own starts to look like good manners.',
        action:
          'Write out the steps from one borrowed hit to owning a vape, with your honest guess at the dates.',
        reflectionPrompt: 'How long would it really take?',
      },
      oral: {
        title: 'The special occasion trap',
        body: 'You could keep a can just for fishing trips, long drives or the odd late night. But a can holds about twenty, they dry out once it’s open and there’s nowhere you can’t use one. Occasions have a way of getting less and less special.',
        action:
          'Recall which occasions you first reserved the can for, and list how the exceptions grew.',
        reflectionPrompt: 'How did sometimes become always?',
      },
    },
  },
  {
    day: 214,
    technique: 'review',
    minutes: 5,
    title: 'Reread your first week',
    story:
      'Looking for a fuse, you come across the notes you made in your first week. The pencil has gone through the paper in two places.',
    body: 'You’ve probably forgotten most of how the first week felt, which is mainly a mercy. The drawback is that going back starts to look cheap, since quitting again doesn’t seem so bad. What you wrote at the time will remind you what it cost.',
    action:
      'Look up your earliest log entries, or messages you sent in the first week, and read them slowly.',
  },
  {
    day: 215,
    technique: 'reward',
    minutes: 3,
    title: 'When nobody asks anymore',
    story:
      'The flight desk has moved you from daily calls to a card at the holidays. You fix a tricky valve, look around for someone to tell and award yourself a radish.',
    body: 'Nobody has asked about it in months. To everyone else your quit is finished business, which is a compliment, though it can be lonely on a day when it still took work. From here on, most of the recognition will have to be arranged in-house.',
    action: 'Log a win that nobody else would have noticed.',
    feature: 'logWin',
  },
  {
    day: 216,
    technique: 'review',
    minutes: 4,
    title: 'Spot the steps toward a slip',
    story:
      'You only polished the lander because it was dusty, and only fueled it to test the pump. Spare looks at the packed bag by the door, and then at you.',
    body: 'You happen to take the old route, happen to need something from that store, happen to have cash. Relapse counselors call these seemingly irrelevant decisions. Each has a good excuse, and together they deliver you to the counter looking surprised. They’re easiest to spot by the quality of the excuse.',
    action:
      'Invent three innocent steps that would end with you buying nicotine, so you’ll know the first on sight.',
    reflectionPrompt: 'What would your first innocent step be?',
  },
  {
    day: 217,
    technique: 'acceptance',
    minutes: 3,
    title: 'A craving out of nowhere',
    story:
      'After weeks of silence, the recall signal comes through at full strength in the middle of breakfast. You’re still holding the spoon when it stops.',
    body: 'A strong craving after a long quiet spell can be frightening. It doesn’t mean you’re back at the start. Usually you’ve run into a rare cue that you haven’t practiced, and it stands out because the rest of your days have become so calm.',
    action:
      'Log your last surprise urge and hunt for its cue, which could be as slight as a smell or a song.',
    feature: 'logCraving',
  },
  {
    day: 218,
    technique: 'identity',
    minutes: 4,
    title: 'Update your reasons',
    story:
      'You find your descent form. Under “Reason for leaving” you put the noise, the bills and the smell. There’s nothing about tomatoes, because you didn’t know.',
    body: 'The things that drove you to quit were mostly complaints, and quitting has fixed many of them. That leaves the list looking a bit historical. What keeps someone going at seven months tends to be what they now have and would hate to give back.',
    action: 'Reread your reasons and add one you could only have discovered by quitting.',
    feature: 'reasons',
  },
  {
    day: 219,
    technique: 'acceptance',
    minutes: 3,
    title: 'Don’t test yourself with one',
    story:
      'You wonder whether the call button on the supply pad even works anymore. It’s a purely scientific question. You put a bucket over it.',
    body: 'Curiosity suggests trying it once, just to confirm you don’t like it anymore. Consider the possible results. If it’s pleasant, you’re in trouble. If it’s horrible, you’ll conclude that you’re safe to have one whenever you want. Your very first was probably horrible too.',
    action:
      'Write down what you’d hope to learn from trying nicotine again, then answer from what you already know.',
  },
  {
    day: 220,
    technique: 'environment',
    minutes: 5,
    story:
      'Getting out your warm-weather gear, you find a carrier boarding token in a pocket. It skips five times on the lake, a personal best.',
    variants: {
      cigarette: {
        title: 'Check last season’s pockets',
        body: 'The weather has changed since you quit, and clothes are coming out that you last wore as a smoker. One of them may have half a pack in it. Found by accident, it feels like a gift from fate. Found on purpose, it’s just stale.',
        action: 'Go through the pockets of your off-season coats and your luggage.',
      },
      vape: {
        title: 'If you find an old vape',
        body: 'One day a vape will roll out from under a car seat or the back of a drawer, and you’ll wonder whether it still works. It feels like simple curiosity, but the only way to find out is to take a hit. Know beforehand where it’s going.',
        action: 'Look up your nearest battery drop-off, then check under one seat or bed.',
      },
      oral: {
        title: 'Find the cans you missed',
        body: 'Your clear-out covered the places you go every week. It may have missed the toolbox, the ski jacket, the freezer and the suit you wear to weddings. Those come out on exactly the sort of day when one would seem fitting.',
        action:
          'Search two things you use only once or twice a year, and toss any can without opening it.',
      },
    },
  },
  {
    day: 221,
    technique: 'planning',
    minutes: 4,
    title: 'Close your secret loophole',
    story:
      'Rereading your resident’s papers, you find a line in your own writing, very small: “unless the pear tree dies.” You don’t remember adding it. You cross it out.',
    body: 'Many people quit with a secret clause. I’m done, unless I get divorced, or go to that festival, or the world is ending. It sits there unexamined until the day it applies. You can find yours by imagining situations until one makes you think “well, then, obviously.”',
    action:
      'Finish the sentence “I’d probably use again if…” and write a different ending for that day.',
    reflectionPrompt: 'What’s your clause, and what replaces it?',
  },
  {
    day: 222,
    technique: 'reward',
    minutes: 5,
    title: 'If you miss the challenge',
    story:
      'You tap the barometer, half hoping for another storm. When it won’t budge, you announce to Spare that you’re going to learn to juggle.',
    body: 'Early quitting was miserable, but it was also a quest, with daily victories and people asking after you. When life goes level, blowing it up can hold a faint appeal. That appetite is better fed with a new difficulty.',
    action: 'Pick a thirty-day challenge that has nothing to do with health, and do day one.',
  },
  {
    day: 223,
    technique: 'environment',
    minutes: 3,
    title: 'When it looks good on screen',
    story:
      'You watch the outpost’s one movie again and notice that it’s set on a carrier. Nobody in it ever stands in line or gets a bill.',
    body: 'On screen, nicotine comes with cheekbones and good lighting. Nobody in the scene is checking how many are left or digging through the trash. Actors, athletes and streamers can set off an urge before you’ve registered what you saw, and it helps to catch them at it.',
    action:
      'Think of a scene or a person that makes nicotine look good, and script the dull next five minutes.',
  },
  {
    day: 224,
    technique: 'planning',
    minutes: 5,
    title: 'Practice SOS on a calm day',
    story:
      'Spare sets off the pressure alarm, apparently on purpose. It takes you an embarrassing while to remember where the masks are.',
    body: 'Skills you haven’t needed for a while get slow, and the next strong craving won’t wait for you to remember them. One run-through on a calm day brings them back. You may also find that a different protocol suits you better now.',
    action: 'Run an SOS session, choosing one you’ve never tried if you can.',
    feature: 'sos',
  },
  {
    day: 225,
    technique: 'identity',
    minutes: 3,
    title: 'You’re more than your day count',
    story:
      'A power blip resets the outpost’s day counter to zero. You stare at it in horror. Then you look around at the turbine, the greenhouse and the map, all still there.',
    body: 'A big number can start to feel like a vase you’re carrying, and people who drop one sometimes decide that nothing’s left. If you’ve slipped along the way, you already know better. The count is a record of practice, and what you learned doesn’t reset.',
    action: 'List three things you can do now that no slip could take away.',
    reflectionPrompt: 'What do you know how to do now?',
  },
  {
    day: 226,
    technique: 'environment',
    minutes: 3,
    story:
      'The carrier has been repainted and is now called a Sky Residence. Through the telescope you can see the same dent by the supply deck.',
    variants: {
      cigarette: {
        title: 'Smoke-free is still nicotine',
        body: 'Heated tobacco, sleek vapes and little white pouches are advertised as better than smoking. That comparison is addressed to someone who smokes. For you, the thing to compare them with is what you have now, which is free and never needs charging.',
        action:
          'Think of the product that has made you most curious, and say what it would add to your day.',
      },
      vape: {
        title: 'What about nicotine-free vapes?',
        body: 'A nicotine-free vape looks like a way to have the fun with no strings. It would also rehearse the exact movement you’ve spent months forgetting, and make you a customer again in a shop where the real ones are an inch to the left.',
        action: 'Decide your policy on nicotine-free vapes now, and put it in one sentence.',
      },
      oral: {
        title: 'When a new flavor tempts you',
        body: 'New cans keep appearing, and it’s strangely galling that they went on without you. Some contain caffeine in place of nicotine and keep your lip in training. Launches are partly aimed at former customers, and you already know how nearly all of them taste after five minutes.',
        action:
          'Pick a gum, tea or candy you’ve never had, and give your curiosity that to work on.',
      },
    },
  },
  {
    day: 227,
    technique: 'review',
    minutes: 5,
    title: 'Make room for something fun',
    story:
      'You look at the week’s list and find that every item begins with “clean” or “check.” At the bottom you add “build raft.”',
    body: 'When a week is all obligation, a feeling builds up that you’re owed something, and nicotine is the payment your brain remembers. This can happen with no crisis at all. The fun just gets crowded out, one sensible commitment at a time.',
    action:
      'Mark each thing you did yesterday as a should or a want, and add one want to tomorrow.',
    reflectionPrompt: 'What was the ratio?',
  },
  {
    day: 228,
    technique: 'planning',
    minutes: 4,
    title: 'Refresh your if-then plans',
    story:
      'The emergency chart by the airlock still shows a corridor you sealed months ago. It doesn’t show the river at all.',
    body: 'The plans you made early on were probably about mornings and mealtimes, which may have stopped being a problem long ago. The risks that remain are rarer and farther from home: a trip, a reunion, a piece of bad news. Those need plans more.',
    action: 'Review your if-then plans, and replace one you’ve outgrown with one you might need.',
    feature: 'ifThenPlans',
  },
  {
    day: 229,
    technique: 'acceptance',
    minutes: 3,
    title: 'Find a reason besides health',
    story:
      'The carrier broadcasts an interview with its oldest passenger, who is ninety-six and has never felt better. He has to leave halfway through for the supply deck.',
    body: 'Every family has heard of someone who used every day and lived to ninety-six, and he tends to come up when you’re wavering. The less lucky aren’t around to be cited. And even he had to pay for it, carry it everywhere and get twitchy when it ran out.',
    action: 'Add a reason you’d stay quit even with a guarantee of perfect health.',
    feature: 'reasons',
  },
  {
    day: 230,
    technique: 'reward',
    minutes: 4,
    title: 'Count the hassles you’ve lost',
    story:
      'The raft has acquired a sail. Becalmed on the pond that used to be a crater, you realize that you haven’t stood in a line since you landed. You drift until supper, thinking of what else has stopped.',
    body: 'It’s hard to feel grateful for an absence. Nobody wakes up delighted that they didn’t have to go out in the rain last night to restock. The benefits of quitting are largely of this invisible kind, and they need to be counted deliberately or they drop out of the calculation.',
    action: 'List five nuisances that haven’t happened to you in months.',
    reflectionPrompt: 'Which one do you miss least?',
  },
  {
    day: 231,
    technique: 'acceptance',
    minutes: 3,
    title: 'Don’t count on quitting again',
    story:
      'You know the way down now, so you could always go up and land again. The flight took forty minutes. Standing at the window, meaning to, took years.',
    body: 'Success produces its own argument for going back: now you know how it’s done. You probably could do it again. The part that gets left out is how long it took to become ready last time, all those Mondays and New Years, and readiness doesn’t come when called.',
    action: 'Work out the time between first thinking you should stop and your Day 0.',
    reflectionPrompt: 'How long did it take you to be ready?',
  },
  {
    day: 232,
    technique: 'body',
    minutes: 4,
    title: 'Has anything else crept up?',
    story:
      'You’ve been so pleased with the air gauge that you haven’t glanced at the others. The coffee gauge, if there were one, would be in the red.',
    body: 'With nicotine at zero, it’s easy not to look at anything else. Some people find that their drinking or caffeine has crept up since quitting, slowly enough to escape notice. If a number surprises you, talk to a clinician before making any sudden change.',
    action:
      'Count last week’s caffeinated drinks, and alcoholic ones if you have them, and compare with a year ago.',
  },
  {
    day: 233,
    technique: 'identity',
    minutes: 5,
    title: 'When you’re tired of being good',
    story:
      'You’ve been sensible for a very long time. Today you ride a cargo lid down the hill behind the base, twice, yelling.',
    body: 'Perhaps nicotine was your one bit of bad behavior, proof that you weren’t entirely sensible. After months of virtue, that side of you may be getting restless. Give it something else to do, so that it doesn’t go looking for the old thing.',
    action:
      'Do something harmless and unwise today, like dessert first, a ridiculous shirt or leaving early.',
  },
  {
    day: 234,
    technique: 'medication',
    minutes: 4,
    title: 'Review your quit medication',
    story:
      'You clean out the medical hut. Some of the landing kit is still in use, some expired long ago, and one bottle has been within Spare’s reach the whole time.',
    body: 'Some people are still using nicotine gum or lozenges at this stage and feel sheepish about it. That isn’t a slip, and a pharmacist can help you decide whether to continue or step down. Others have leftovers in a drawer, where a child or a pet could find them.',
    action:
      'Check any quit medication you have. Note a question about it, or bag what’s expired for the pharmacy.',
  },
  {
    day: 235,
    technique: 'planning',
    minutes: 5,
    title: 'Find your plan’s weak point',
    story:
      'You reread the keeper’s last entry. “Doing fine.” It used to baffle you that she could leave on a good day, and now it doesn’t.',
    body: 'Ask people what could go wrong, and they often can’t think of anything. Ask them to imagine that it already has, and they know exactly how it happened. Engineers use this trick on their projects, and it works just as well on a quit.',
    action:
      'Pretend you’re using again six months from now. Tell the story in three sentences, then change the first.',
    reflectionPrompt: 'How did it happen, and what would have stopped it?',
  },
  {
    day: 236,
    technique: 'acceptance',
    minutes: 2,
    title: 'Give your vigilance a rest',
    story:
      'You sit up half the night watching the door, in case you should try to leave. The door stays shut without any help. Around three, you leave it to get on with the job.',
    body: 'Being on guard is tiring, and some people go back simply to stop having to think about it. You can stay quit without watching yourself all day. The routines and rules you’ve set up keep working while your mind is on other things.',
    action:
      'Close this app and spend the next few minutes on something that improves you in no way.',
  },
  {
    day: 237,
    technique: 'reward',
    minutes: 5,
    title: 'Make your rewards a surprise',
    story:
      'The good rations have stopped tasting like an occasion. You soak the labels off six cans and let Spare choose. Peaches!',
    body: 'Predictable rewards go stale, which is why the monthly milestone no longer gives you much of a thrill. Surprise keeps its flavor far longer. Game designers and casinos know this, and there’s no rule against using it on yourself for a good cause.',
    action:
      'Write six small treats on scraps of paper, put them in a cup and draw one. Save the rest for dull days.',
  },
  {
    day: 238,
    technique: 'environment',
    minutes: 3,
    title: 'Are you drifting toward it?',
    story:
      'You’ve taken to leaving the radio on the carrier’s frequency in the evenings, only for background. Tonight you notice that you’ve moved your chair closer.',
    body: 'A return to nicotine often starts with getting nearer to it: standing by people who are using, reading the shelf behind the register, checking what it costs these days. None of that is a slip. Each makes the next step shorter, though, so it’s worth noticing.',
    action:
      'Name one way you’ve been hovering near nicotine, and choose where you’ll look or stand from now on.',
  },
  {
    day: 239,
    technique: 'support',
    minutes: 3,
    title: 'Say the tempting thought aloud',
    story:
      '“I’ve been thinking about popping up for a visit,” you tell the card players. It had sounded quite reasonable in your head. “Ah,” says one. “That one.”',
    body: 'An idea about using again grows best in private, where it never has to hear how it sounds. You may keep it to yourself so as not to worry anyone. Spoken aloud to a friend, in a tone of mild interest, it generally shrivels within the sentence.',
    action:
      'Tell someone, “My brain’s latest pitch is…” and give them the best one you’ve had lately.',
  },
  {
    day: 240,
    technique: 'routine',
    minutes: 3,
    title: 'Set up a weekly check-in',
    story:
      'Spare won’t leave the east door until you look. There’s a hairline split in the seal, a two-minute job. You fix it and resume your rounds. Overhead is a new light, descending.',
    body: 'Trouble in a settled quit starts small, with a thought you keep returning to or a routine that has lapsed. Caught early, it takes a few minutes to put right. You won’t notice it unless you look, and once a week is often enough.',
    action: 'Set a weekly reminder that asks “Is anything slipping?” and answer it for this week.',
    reflectionPrompt: 'What small thing is worth fixing now?',
  },
];
