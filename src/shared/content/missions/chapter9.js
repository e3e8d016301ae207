import { SOURCES } from '../sources';

export const CHAPTER_9_MISSIONS = [
  {
    day: 241,
    technique: 'support',
    minutes: 4,
    title: 'Encourage a beginner',
    story:
      'The lander comes down crooked. Its pilot, a cook from the carrier, introduces himself to both suits in the yard before he finds you. He watched your mast lamp all through the storms, he says, and he steered by it.',
    body: 'By now you may have forgotten what the second day is like. Someone who’s in it needs very little from you, only a sign that a person got through. Hearing from them will also remind you why you don’t want to do it again.',
    action: 'Find the newest pilot you can on Beacon and send them support.',
    feature: 'beacon',
  },
  {
    day: 242,
    technique: 'support',
    minutes: 4,
    title: 'Loving someone who still uses',
    story:
      'The cook’s wife is still aboard. He calls her every night, and after a few bad starts they agree to talk about anything but when she’s coming down.',
    body: 'If a partner or someone else close to you hasn’t quit, each of you may feel silently judged by the other. Their timing belongs to them, as yours did to you. What you can ask for is practical, and it goes over better once you’ve stopped trying to get them to quit.',
    action: 'Thank someone who still uses for one thing they do that makes it easier for you.',
  },
  {
    day: 243,
    technique: 'environment',
    minutes: 4,
    story:
      'The delivery crew stays for dinner and sets a radio on the table, tuned to the carrier. You ask them to leave it in the airlock. “Sure,” they say, and that’s all.',
    variants: {
      cigarette: {
        title: 'Tell visitors where to smoke',
        body: 'People who used to light up with you may assume the old arrangements stand, in your kitchen or your car. Saying nothing and seething is hard on a friendship. Most smokers are entirely used to being pointed somewhere, and only want to know where.',
        action:
          'Choose a spot out of sight of your windows, and practice directing a guest to it warmly.',
      },
      vape: {
        title: '“Mind if I vape in here?”',
        body: 'Often they don’t even ask, because you never used to. It leaves no mess and the smell is gone in a minute, so objecting can feel fussy. You don’t need a scientific case. It’s your home, and you’d like one place where it doesn’t come up.',
        action:
          'Text your most frequent vaping visitor that your place is outside-only now, and invite them over.',
      },
      oral: {
        title: 'Keep others’ cans out of sight',
        body: 'No one thinks to make house rules about something with no fumes. So a guest’s can sits by the remote all evening, or a housemate’s lives in the fridge next to the butter. Asking for it to stay out of sight costs them almost nothing.',
        action:
          'Agree on one closed place for other people’s cans, where children and pets can’t get at them either.',
      },
    },
  },
  {
    day: 244,
    technique: 'support',
    minutes: 5,
    title: 'Ask before you advise',
    story:
      'You have eight months of excellent tips, and the cook wants none of them. At last you ask how he slept. He talks for an hour and works out most of the tips himself.',
    body: 'When someone close to you is struggling, it’s tempting to hand over everything you’ve learned. But people talk themselves into change far more readily than they’re talked into it. A good question gives them the chance, and your advice will keep.',
    action: 'When someone mentions a problem today, ask two questions before offering anything.',
  },
  {
    day: 245,
    technique: 'identity',
    minutes: 3,
    title: 'Resist the urge to lecture',
    story:
      'You explain to the delivery crew, with a diagram, what the carrier is doing to them. They have the polite, distant look that you used to wear.',
    body: 'It’s common to go through a phase of finding other people’s nicotine use revolting, and of wanting to mention it. Some of that is your own fear of going back. Think of how many lectures you sat through, and how many of them had anything to do with your quitting.',
    action:
      'Recall the least helpful thing anyone said about your habit, and resolve never to say it.',
    reflectionPrompt: 'What didn’t help, and what did?',
  },
  {
    day: 246,
    technique: 'acceptance',
    minutes: 4,
    title: 'Reconnect with a friend',
    story:
      'You call two old bunkmates. With one, you run out of things to say in a minute. The other wants to hear all about the turbine, and asks how cold it gets.',
    body: 'Some friendships turn out to have been mostly a shared habit and a shared schedule. Others were real and have simply lost their meeting place. You can’t tell which from a distance. One invitation to do something else will usually settle it, and either answer is all right.',
    action: 'Message someone you’ve drifted from since quitting, with a specific suggestion.',
  },
  {
    day: 247,
    technique: 'support',
    minutes: 5,
    title: 'Ask someone who quit years ago',
    story:
      'The woman at the flight desk mentions that she landed nineteen years ago. You ask how often she thinks about the carrier. “Only at work,” she says.',
    body: 'Former users are everywhere, unmarked. Someone you know stopped ten or twenty years ago and hasn’t mentioned it since. They can tell you what no app can, which is how often it crosses their mind now, and they’re usually pleased to be asked.',
    action: 'Ask someone who quit long ago what their second year was like.',
    reflectionPrompt: 'What did they tell you?',
  },
  {
    day: 248,
    technique: 'acceptance',
    minutes: 3,
    title: 'When someone still doubts you',
    story:
      'The purser writes to say that he’s holding your cabin, since he’s seen this sort of thing before. You use the letter to label the leeks.',
    body: 'There may be someone who still treats your quit as a phase. If they watched earlier attempts, they could be guarding their own hopes. Proving them wrong is decent fuel, but it leaves them holding the verdict, and some people never get around to delivering one.',
    action: 'Write the sentence you wish they’d say, and read it aloud yourself.',
    reflectionPrompt: 'What do you wish they’d say?',
  },
  {
    day: 249,
    technique: 'planning',
    minutes: 2,
    title: 'Don’t buy it for someone else',
    story:
      'Two sisters land, and one has left her good boots aboard. Would you mind flying up for them? You lend her yours.',
    body: 'Someone asks you to pick some up while you’re out, and refusing seems fussy. But the favor has you saying the old words at the old counter and walking home with it in your pocket. You can be an obliging person who doesn’t run this one errand.',
    action: 'Save your reply as an if-then plan. “Anything but that, want a snack?” will do.',
    feature: 'ifThenPlans',
  },
  {
    day: 250,
    technique: 'review',
    minutes: 4,
    title: 'Explain how you beat a craving',
    story:
      'The Neural Deck has the most chairs, so it becomes the classroom. Asked what you do when the signal comes, you have to act it out before you can find the words.',
    body: 'You’ve handled so many urges that you probably do it without thinking. Explaining a skill makes you notice its steps. Once they’re in words, you can pass them on, and they’ll be easier to find on a day when you’re too upset for instinct.',
    action: 'Explain aloud, in under a minute, exactly what you do when an urge comes.',
    reflectionPrompt: 'What are the steps, in your own words?',
  },
  {
    day: 251,
    technique: 'identity',
    minutes: 4,
    story:
      'The younger sister is barely twenty and was aboard only a year. She asks what it was like to stay so long. You tell her how much of it was standing in line.',
    variants: {
      cigarette: {
        title: 'If a child asks about smoking',
        body: 'One day a child will ask, having seen a photo or remembered a smell. They’ve already been told it’s deadly, and it sounded remote. What they haven’t heard is how boring it was to have to, every hour, in all weather, when you didn’t even want one.',
        action: 'Work out a truthful two-sentence answer for a twelve-year-old.',
      },
      vape: {
        title: 'What you’d tell a teenager',
        body: 'Young people mostly hear about vaping from adults who never tried it. You know why it appeals, and you also know about leaving a good movie to go and stand in a restroom stall. That makes you unusually believable, if you keep it short.',
        action:
          'Choose the one true story you’d tell a younger person who asked whether it’s a big deal.',
      },
      oral: {
        title: 'What you’d tell a new user',
        body: 'Somewhere a new teammate or a younger cousin is being told that it’s clean, it helps you focus and you can stop whenever. You may have said so yourself once. A warning would bounce off, but a plain account of your first week without it might stick.',
        action: 'Decide what you’d say, in twenty words or so, if a new user offered you one.',
      },
    },
  },
  {
    day: 252,
    technique: 'acceptance',
    minutes: 4,
    title: 'When someone else goes back',
    story:
      'A fiddler landed on Monday and played for you all on Tuesday. Tonight his lander lifts off for the carrier. You feel sorry and, for a second, jealous.',
    body: 'A friend’s relapse can feel like a prediction of yours, or like permission. It’s neither, since their circumstances are their own. They’re probably ashamed and expecting you to be disappointed. The most useful thing you can do is stay quit and stay in touch.',
    action: 'Draft the message you’d send a friend who had started again, with no advice in it.',
    reflectionPrompt: 'What would you want to hear in their place?',
  },
  {
    day: 253,
    technique: 'identity',
    minutes: 3,
    title: 'People who never saw you use',
    story:
      'A carpenter arrives and assumes that you were born here. You open your mouth to correct her, and decide it can wait until after lunch.',
    body: 'By now you’ve met people who have only ever seen you without nicotine, and who’d be surprised to hear about it. To them you aren’t abstaining from anything. It’s restful to borrow their view, and up to you whether they ever get the backstory.',
    action: 'Think of one such person and describe yourself in three words as they might.',
    reflectionPrompt: 'Who do they think you are?',
  },
  {
    day: 254,
    technique: 'support',
    minutes: 5,
    title: 'Ask how you’ve changed',
    story:
      'The cook remembers you from the carrier. “You used to eat facing the door,” he says. You had no idea.',
    body: 'You’ve been too close to see the change happen. Someone who knew you before may have noticed that you sit through dinner now, or fidget less, or were unbearable for three weeks and then nicer. They’re unlikely to bring it up unprompted.',
    action: 'Ask someone who knows you well what’s different since you quit.',
    reflectionPrompt: 'What did they say?',
  },
  {
    day: 255,
    technique: 'acceptance',
    minutes: 4,
    title: 'Let go of the small lies',
    story:
      'Over the dishes, everyone confesses what they used to tell the medic. The carpenter halved her number. The cook halved his and then rounded down.',
    body: 'Most habits come with some creative accounting: the number you gave the doctor, the errand that wasn’t one, the time you said you’d already stopped. It was ordinary behavior for a cornered person. Notice how much simpler it is to have just one version of your day.',
    action: 'Recall one fib you used to tell, and either own up to it or formally let it go.',
  },
  {
    day: 256,
    technique: 'identity',
    minutes: 4,
    title: 'No earlier try was wasted',
    story:
      'The latest arrival ducks under the low pipe without looking, and Spare races across the yard to her. You fetch the logbook. “Day 112,” she says. “Took me three years to come back down.” You tell her that her notes kept you alive.',
    body: 'It’s easy to file an attempt that ended under failure. But it showed you which days are worst, what helps and what catches you out, and you’ve been relying on that ever since. Many people who quit for good have several tries behind them.',
    action: 'Name something from an earlier try or a slip that you’re using in this quit.',
    reflectionPrompt: 'What did an unfinished attempt leave you?',
  },
  {
    day: 257,
    technique: 'support',
    minutes: 5,
    title: 'Help someone in a practical way',
    story:
      'The keeper is in the thick of her first week, and she knows all the theory. You leave soup outside her door and go away. The bowl comes back empty.',
    body: 'Think back to how little advice you could take in during your own worst week. The best help was probably somebody taking a chore off your hands without making a speech. You’re in a position to be that person now.',
    action: 'Do one practical thing for someone who’s having a hard time with anything.',
  },
  {
    day: 258,
    technique: 'routine',
    minutes: 4,
    title: 'Talk while doing something else',
    story:
      'The elder sister hasn’t said ten words since she landed. You ask her to hold the other end of a fence, and by the fourth post you know her life story.',
    body: 'Certain conversations only happen when two people are facing the same way with something in their hands. If nicotine used to provide that setting, there may be someone you haven’t really talked to since. Dishes, drives and dog walks all have the right geometry.',
    action: 'Ask someone to join you for a chore or an errand, with no agenda.',
  },
  {
    day: 259,
    technique: 'identity',
    minutes: 5,
    title: 'If it runs in the family',
    story:
      'The carpenter’s father lived his whole life aboard. She has his way of glancing at the sky, she says, and also his way with a chisel. She’s keeping the chisel.',
    body: 'You may have learned the gestures from someone you loved, long before you tried it. Stopping can feel faintly disloyal, like dropping an accent. You’re free to choose what you inherit, though, and that person surely had other things worth copying.',
    action:
      'Think of who you picked the habit up from, and choose a different trait of theirs to carry on.',
    reflectionPrompt: 'What do you want to keep from them?',
  },
  {
    day: 260,
    technique: 'support',
    minutes: 4,
    story:
      'One of the delivery crew hangs back while the others load up. He studies his boots. “So how bad is it,” he says, “the first week?”',
    variants: {
      cigarette: {
        title: 'When a smoker asks how',
        body: 'It’s usually said offhand, mid-cigarette, and it took some nerve. “I just decided” is tempting and leaves them thinking they lack something you have. Mention the help you used or wish you had, and that medication improves the odds.',
        action: 'Write three honest lines you could text to a smoker who asks.',
        source: SOURCES.quitMedicines,
      },
      vape: {
        title: 'When a friend asks how you quit',
        body: 'When you quit, you may not have known one person who had given up vaping. To your friends, you’re now that person, and some are watching more closely than they let on. What they most want to know is how bad it gets and for how long.',
        action: 'Write your own timeline in three lines, ready to send when a friend asks.',
      },
      oral: {
        title: 'When another user asks how',
        body: 'Sooner or later another user will ask what you do about your lip, because they can’t picture a drive or a workday with nothing there. You couldn’t either. Telling them which substitute worked, and roughly when you stopped needing it, makes the whole thing imaginable.',
        action: 'Jot down the shopping list you’d give someone for their first week without a can.',
      },
    },
  },
  {
    day: 261,
    technique: 'planning',
    minutes: 3,
    title: 'When someone keeps offering',
    story:
      'The crew’s foreman offers you a seat back up, as he does every single time. “No, thanks,” you say, as you do every single time. He seems to be tiring.',
    body: 'Most people took your no the first time. If one still waves it under your nose, your quitting has probably made them uneasy about themselves. Fresh reasons only give them something to argue with. The same few words in the same flat tone will eventually bore them.',
    action: 'Pick a reply of four words or fewer and say it three times without changing a thing.',
  },
  {
    day: 262,
    technique: 'routine',
    minutes: 5,
    title: 'When you need time alone',
    story:
      'There are eleven at dinner now. You slip off to the pump room for some quiet and find the keeper already there. You nod, and sit at opposite ends.',
    body: 'Wanting to get away from people you like is normal. Nicotine used to give you a way to do it without hurting anyone’s feelings, so the wish may still show up as a craving. Most people take it perfectly well if you just say so.',
    action: 'Say “I’m going to get five minutes of quiet” to someone today, and go.',
  },
  {
    day: 263,
    technique: 'acceptance',
    minutes: 3,
    title: 'If someone suspects you slipped',
    story:
      'You were out by the lander looking for a dropped glove, and the cook gives you a long look. You’re offended all afternoon. Then you realize he was frightened.',
    body: 'You come back from somewhere chewing gum and get a look. Being suspected after all this effort stings, and a voice says you might as well, since they think so anyway. Trust tends to run some months behind the facts. The question usually comes from worry.',
    action: 'Prepare a calm answer, such as “No, and I’d tell you. It’s fine to ask.”',
  },
  {
    day: 264,
    technique: 'acceptance',
    minutes: 4,
    title: 'Forgive whoever got you started',
    story:
      'The elder sister bought the younger her first ticket to the carrier, as a birthday present. Tonight she finally says so. “I know,” says the younger. “Pass the beans.”',
    body: 'Somebody gave you your first, and you may have given somebody theirs. Neither of you was plotting anything. If that second memory bothers you, guilt won’t get them to stop, but it could mean a lot to hear that you’re around should they ever want to.',
    action: 'Let one person off the hook today, whether it’s them or yourself.',
    reflectionPrompt: 'What would you say to them?',
  },
  {
    day: 265,
    technique: 'reward',
    minutes: 3,
    title: 'Carry something else to share',
    story:
      'On the carrier you were the one with a spare token for anyone who ran short. These days the overalls’ nine pockets hold string, toffee and everybody’s fuses.',
    body: 'Being able to rescue a friend who’d run out was a real pleasure. It made you generous several times a week at small expense, and quitting closed that shop. People who carry mints, a charger or a spare pen get to go on being a minor hero.',
    action: 'Put something in your bag purely for giving away or lending.',
  },
  {
    day: 266,
    technique: 'environment',
    minutes: 4,
    title: 'Who do you spend your time with?',
    story:
      'It strikes you at breakfast that nobody at the table has looked at the sky. You haven’t either.',
    body: 'What seems normal depends on the handful of people you see most. If nearly all of them use, you’re swimming against a current, and deserve to know that’s why it’s tiring. Nobody has to be dropped. A little more time with the others shifts the average.',
    action:
      'List the six people you see most, mark who uses, and make a plan with one who doesn’t.',
  },
  {
    day: 267,
    technique: 'identity',
    minutes: 5,
    title: 'Give someone your full attention',
    story:
      'The keeper tells you about her three years back on the carrier, and it takes most of a night. The ship passes over twice while she talks, and neither of you looks up.',
    body: 'When you used, part of your mind was always on the next dose, even in conversations that mattered. People can tell when a listener has nowhere else to be. You have that to give now, and it’s one of the less advertised benefits.',
    action: 'Give someone five minutes with your phone out of sight and no move to wrap up.',
  },
  {
    day: 268,
    technique: 'support',
    minutes: 3,
    title: 'Check on someone a month later',
    story:
      'The cook is four weeks down, and people have stopped asking. You’d written it on the calendar. When you ask, he puts down the ladle and tells you.',
    body: 'You know how it feels when the encouragement dries up in the second month. Someone around you is at that stage with something, whether it’s sobriety, a new job or a bereavement. Being the person who asks later on takes nothing more than a calendar entry.',
    action: 'Set a reminder to check on someone a month from today.',
  },
  {
    day: 269,
    technique: 'support',
    minutes: 3,
    title: 'Update your main supporter',
    story:
      'Your old friend, back in radio range, still avoids the word “carrier” for your sake. You say it’s all right now. What you’d like is a call on Sundays.',
    body: 'Whoever supports you is still working from instructions you gave in a very different state. They might be tiptoeing around things that no longer bother you, or assuming you’re past things that do. A short update lets them stand down from the right duties.',
    action: 'Tell your main ally one thing they can stop doing and one that still helps.',
  },
  {
    day: 270,
    technique: 'review',
    minutes: 5,
    title: 'Count everyone who helped',
    story:
      'The carpenter has made a table out of a cargo door, and everyone fits. The keeper, two weeks down and eating again, tells you that the seeds came from her mother’s garden.',
    body: 'Quitting can feel like something you did alone, since nobody else could sit through the cravings for you. Go back over it, though, and there was probably help at nearly every turn, some of it from people who never knew they were giving it.',
    action: 'Write the guest list for a dinner of everyone who has helped, knowingly or not.',
    reflectionPrompt: 'Who’s at your table?',
  },
];
