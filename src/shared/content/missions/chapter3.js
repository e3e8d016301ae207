import { SOURCES } from '../sources';

export const CHAPTER_3_MISSIONS = [
  {
    day: 61,
    technique: 'acceptance',
    minutes: 3,
    title: 'A more exact word',
    body: 'With nothing left rattling, you notice that the radio’s static has different textures. Feelings may be coming in more clearly too, now that each one isn’t interrupted by a dose. “Stressed” covers a lot of stations. Embarrassed, rushed and overlooked each call for something different.',
    action:
      'Find the most precise word you can for how you feel right now, rejecting your first two tries.',
    reflectionPrompt: 'What’s the word, and what does that feeling need?',
  },
  {
    day: 62,
    technique: 'acceptance',
    minutes: 2,
    title: 'Five extra words',
    body: '“I need one” arrives sounding like a fact. Put “I’m having the thought that” in front and it becomes an event, something that happened in your head at ten past four. Therapists teach this because it opens a little room without requiring you to win a debate.',
    action:
      'Say your most convincing craving thought aloud, then say it again with the five words in front.',
  },
  {
    day: 63,
    technique: 'review',
    minutes: 5,
    title: 'Time the pass',
    body: 'You would have sworn the recall signal lasted an hour. Timed against the galley clock, it’s gone before your tea is cool. Research on tobacco cravings suggests people overestimate how much an urge will grow, and the surest way to believe that is to measure your own.',
    action:
      'Guess how long your next urge will last, time it, then log it while the details are fresh.',
    feature: 'logCraving',
    source: SOURCES.urgeForecast,
  },
  {
    day: 64,
    technique: 'review',
    minutes: 4,
    variants: {
      cigarette: {
        title: 'The balcony and the alley',
        body: 'Memory keeps the cigarette on the warm balcony and discards the thousands smoked in drizzle next to the trash cans. After two months the edit is getting very flattering. Restore some of the deleted footage while you still have it.',
        action:
          'Describe a completely average cigarette from an average day, including the taste afterward.',
        reflectionPrompt: 'What was an ordinary one really like?',
      },
      vape: {
        title: 'Remember the burnt ones',
        body: 'When you miss vaping, the memory that turns up is the first pull on a fresh device. There was also the scorched coil you kept using anyway, the leak in your pocket and the hit that did nothing because you’d just had twelve.',
        action: 'Write down your three least glamorous vaping memories.',
        reflectionPrompt: 'What does nostalgia leave out?',
      },
      oral: {
        title: 'The ones you didn’t feel',
        body: 'Perhaps one or two a day were really enjoyable. The others went in because the last had come out, on a gum that was already sore, with the occasional bout of hiccups. It’s the whole can you’d be going back to.',
        action: 'Estimate how many from a typical can you actually enjoyed, and describe the rest.',
        reflectionPrompt: 'How many were good, and what were the others for?',
      },
    },
  },
  {
    day: 65,
    technique: 'acceptance',
    minutes: 4,
    title: 'Be bored on purpose',
    body: 'You may not have been properly bored in years, since there was always something to do with a spare minute. It’s an itchy sensation and easily mistaken for craving. Left alone, it tends to turn into daydreaming, or into remembering something you wanted to look up.',
    action:
      'Sit for four minutes with no phone and nothing in your hands, and see where your mind ends up.',
    reflectionPrompt: 'Where did your mind go?',
  },
  {
    day: 66,
    technique: 'planning',
    minutes: 5,
    title: 'Office hours for worry',
    body: 'Nicotine breaks were often worry breaks, and they at least had an end. Without them, fretting can spread over the whole day. Give it an appointment. When a worry turns up early, jot it down and tell it when you’ll be available.',
    action:
      'Worry on paper for five timed minutes, then circle anything you can act on and close the page.',
  },
  {
    day: 67,
    technique: 'identity',
    minutes: 4,
    title: 'Mind your tone',
    body: 'When Spare gets stuck on the same doorsill for the ninth time, you say “come on, you’ll get it” and give it a nudge. Compare that with how you address yourself after a shaky day. You’ll want your confidence the next morning, and being scolded rarely builds any.',
    action:
      'Write down the last harsh thing you told yourself, then reword it for someone you like.',
    reflectionPrompt: 'What’s the fair version?',
  },
  {
    day: 68,
    technique: 'body',
    minutes: 3,
    title: 'Come back to the room',
    body: 'A craving is mostly a little film, with a close-up of the thing and a preview of the relief. It needs your attention to keep running. Your actual surroundings compete for the same attention, and they have the advantage of being in three dimensions.',
    action:
      'Find five things you can see, four you can hear and three you can feel, naming each slowly.',
  },
  {
    day: 69,
    technique: 'acceptance',
    minutes: 2,
    title: 'Don’t think of a walrus',
    body: 'Try it for thirty seconds and you’ll have a colony. Checking whether a thought has gone is a way of having it again. So if nicotine still crosses your mind daily, there’s no need to chase it out. It can lie around on the rocks while you do other things.',
    action:
      'Spend one minute banning the walrus and one minute letting it stay. Compare the effort.',
  },
  {
    day: 70,
    technique: 'identity',
    minutes: 2,
    title: 'Nobody is stopping you',
    body: '“I can’t have any” makes you a prisoner, and prisoners think about escape all day. The truth is that you could, this afternoon, and again and again for ten weeks you’ve preferred something else. Let yourself hear that, particularly if you hate being told what to do.',
    action: 'Say aloud, “I could, and I’d rather…” and finish the sentence three different ways.',
    reflectionPrompt: 'What would you rather?',
  },
  {
    day: 71,
    technique: 'reward',
    minutes: 5,
    title: 'When everything is a bit gray',
    body: 'Some people hit a flat stretch after the drama of the first weeks. Waiting until you feel like doing things can keep it going, because the feeling often comes second. Start something you used to enjoy, without enthusiasm if need be, and let your mood catch up. If the gray has lasted two weeks, tell a clinician too.',
    action:
      'Predict out of ten how much you’ll enjoy a small activity, do it for five minutes and score it again.',
  },
  {
    day: 72,
    technique: 'review',
    minutes: 4,
    variants: {
      cigarette: {
        title: 'Did it calm you down?',
        body: 'A cigarette reliably relieved one kind of tension, the kind that built up since the previous cigarette. In a review of studies, people who had stopped for six weeks or more reported less anxiety, on average, than those still smoking. See whether that matches your own experience.',
        action: 'Compare an ordinary afternoon now with one when you were overdue for a cigarette.',
        reflectionPrompt: 'Which stresses left with the smoking?',
        source: SOURCES.mood,
      },
      vape: {
        title: 'The stress it supplied',
        body: 'The vape felt like a treatment for anxiety, and it also came with its own: the blinking battery, the hunt through the couch, the long class or meeting. Some of the relief it delivered was from trouble it had caused.',
        action: 'List every worry that existed only because you vaped.',
        reflectionPrompt: 'Which of those worries are you gladest to lose?',
      },
      oral: {
        title: 'Topping up to normal',
        body: 'Nicotine in the blood halves about every two hours, so each fresh one under the lip was partly repairing the dip from the last. That can feel a lot like being steadied. The evenness you have on a good day now doesn’t come out of a can.',
        action:
          'Recall a time you ran out unexpectedly, and compare that feeling with this minute.',
        reflectionPrompt: 'How steady are you now, without the can?',
        source: SOURCES.nicotineClearance,
      },
    },
  },
  {
    day: 73,
    technique: 'support',
    minutes: 4,
    title: 'Company of a sort',
    body: '“Said good night to the rover,” reads the logbook. “Should probably call someone.” Nicotine could make being alone feel like an activity, and without it an empty hour may sound emptier. That’s a real signal about wanting people, and it can be answered quite cheaply.',
    action: 'Send someone a photo or a voice note about nothing important.',
  },
  {
    day: 74,
    technique: 'planning',
    minutes: 3,
    title: 'Crowd out the picture',
    body: 'A craving likes to work in pictures, and the mind’s eye has only the one screen. Try booking it for something else. While it’s busy tracking shapes, you may find it has trouble also showing you a commercial.',
    action:
      'Play a quick visual game for three minutes and decide whether it belongs in your toolkit.',
    feature: 'games',
  },
  {
    day: 75,
    technique: 'review',
    minutes: 4,
    title: 'Switches that do nothing now',
    body: 'On the Neural Deck you find a row of switches that once summoned the carrier’s supply pod. You’ve flipped some so often with no result that you’ve stopped expecting one. Cues fade through repetition, which is why daily ones go quiet first and rare ones can still surprise you.',
    action:
      'Name two cues that have gone dead, and one rare one that hasn’t had much practice yet.',
    feature: 'base',
  },
  {
    day: 76,
    technique: 'acceptance',
    minutes: 3,
    title: 'Cast the voice',
    body: 'The part of you that wants nicotine has a recognizable style. For some it’s a wheedling salesman, for others a lawyer or a fun friend from years ago. It also has only about four lines. Once you can do the impression, it’s harder to mistake for your own judgment.',
    action: 'Give the voice a name, and perform its favorite line in a suitable accent.',
    reflectionPrompt: 'Who is it, and what does it always say?',
  },
  {
    day: 77,
    technique: 'medication',
    minutes: 4,
    title: 'When it isn’t withdrawal',
    body: 'Withdrawal generally fades within a month. If you’re still low or anxious most days, or little interests you, something else may need attention, and it can be treated. Tell a clinician. If you ever have thoughts of harming yourself, contact a crisis line right away.',
    action:
      'Count the mostly bad days in the past two weeks. If the number gives you pause, book an appointment.',
    feature: 'helplines',
    source: SOURCES.withdrawalCourse,
  },
  {
    day: 78,
    technique: 'planning',
    minutes: 3,
    title: 'Ambushed by a good mood',
    body: 'You’ve been guarding against bad days. Then the sun comes out, the work is done, your song comes on, and something whispers that one thing would make this perfect. Happy cravings get past people because they don’t feel like danger.',
    action:
      'Make an if-then plan for topping off a great moment, like taking a photo or calling someone.',
    feature: 'ifThenPlans',
  },
  {
    day: 79,
    technique: 'acceptance',
    minutes: 2,
    title: 'The trouble with forever',
    body: '“Never again” can bring on a kind of vertigo, as though you had to resist decades of cravings this afternoon. Those will be handled by later versions of you, who will have more practice and far fewer to deal with. Your own shift is short.',
    action: 'Work out how many hours remain until you go to bed, and sign up for those.',
  },
  {
    day: 80,
    technique: 'body',
    minutes: 5,
    title: 'Where you keep it',
    body: 'Everyone stores tension somewhere, in the shoulders or the stomach or a tongue pressed to the roof of the mouth. It usually collects there well before you’d call yourself stressed. Learn your spot and you get several minutes’ notice of a craving.',
    action:
      'Tighten and release your feet, hands, shoulders and face in turn. Note which was already tight.',
  },
  {
    day: 81,
    technique: 'acceptance',
    minutes: 3,
    title: 'Envy at the bus stop',
    body: 'You see a stranger using, and they look so contented. You’re seeing one moment out of their whole day, without the cost or the running low or the promises to stop. There’s a fair chance they would swap places with someone eighty days out.',
    action:
      'Picture the last person you envied, then follow them in your mind through to tomorrow morning.',
    reflectionPrompt: 'What was the rest of their day like?',
  },
  {
    day: 82,
    technique: 'planning',
    minutes: 4,
    title: 'Watch past the trailer',
    body: 'An urge shows you ten seconds and cuts to black. In a laboratory study, thinking about long-term consequences lowered tobacco cravings. So keep the film rolling: the purchase, the second one, the explaining, the choosing of another quit date. Then screen the version where you didn’t.',
    action: 'Narrate both versions up to one week later, in plain, unexcited detail.',
    reflectionPrompt: 'How does each version end?',
    source: SOURCES.reappraisal,
  },
  {
    day: 83,
    technique: 'acceptance',
    minutes: 4,
    variants: {
      cigarette: {
        title: 'The years you smoked',
        body: 'Once it’s clear you can stop, regret may ask why you didn’t sooner. You were up against a highly addictive product, with what you knew at the time. The risks from smoking keep falling for years after quitting, and that clock is already running.',
        action: 'Write two kind sentences to the person who lit your first cigarette, meaning you.',
        reflectionPrompt: 'What was that person looking for?',
        source: SOURCES.acsTimeline,
      },
      vape: {
        title: 'You didn’t sign up for that',
        body: 'Maybe you started because it seemed harmless, or because it got you off something worse. Either way, you never agreed to needing it every twenty minutes. If you feel foolish about it now, remember how much design went into making it easy.',
        action:
          'Write down what you believed about vaping when you began, and forgive yourself for believing it.',
        reflectionPrompt: 'What did you think you were getting?',
      },
      oral: {
        title: 'It seemed sensible at the time',
        body: 'The first one probably came from a teammate, a coworker or a plan to cut down on something else. It was tidy and bothered no one. Nothing about it announced that it would take up every waking hour, so go easy on whoever said yes.',
        action: 'Recall where you were for your first one, and what you’d gently tell that person.',
        reflectionPrompt: 'What do you know now that you couldn’t have known then?',
      },
    },
  },
  {
    day: 84,
    technique: 'medication',
    minutes: 4,
    title: 'The twelve-week handover',
    body: 'Many treatments and coaching programs wrap up at about this point. Losing a support can unsettle you even when it’s planned, so it’s better done in a quiet week. If you take anything, a pharmacist or clinician can advise on whether and how to stop.',
    action:
      'Note any support that’s about to end and who you’ll ask about it. If none is, name who you’d call to start one.',
  },
  {
    day: 85,
    technique: 'acceptance',
    minutes: 3,
    title: 'Trade “but” for “and”',
    body: '“I’d go, but I might get a craving” makes the craving a locked gate. Change one word and it becomes luggage: I’m going, and I might get a craving. Check whether you’ve been postponing anything until you feel completely safe, because you could probably carry it now.',
    action:
      'Write one sentence about something you’re putting off, swap the word and take the first step.',
  },
  {
    day: 86,
    technique: 'reward',
    minutes: 5,
    title: 'Three songs long',
    body: 'A hair to the left of the recall signal, the radio picks up music from who knows where. You used to change your mood on demand, and it’s reasonable to still want to. Try starting with a song that matches how you feel, then stepping toward how you’d like to.',
    action: 'Build a three-song playlist that goes from wound up to all right.',
  },
  {
    day: 87,
    technique: 'reward',
    minutes: 3,
    title: 'What went right, and why',
    body: 'Three months of watching for threats trains a person to see mostly threats. The easy hours leave no record. Going back to collect a few, along with your own part in them, gives you a more accurate idea of how this is going.',
    action:
      'Find one thing that went well in the past day and log it, including what you did to cause it.',
    feature: 'logWin',
  },
  {
    day: 88,
    technique: 'review',
    minutes: 3,
    title: 'The usual suspect',
    body: 'Tired? Must be the quitting. Snapped at someone, lost your keys? Quitting again. It’s a handy explanation with a dangerous implication, namely that nicotine would fix things. You had foul moods and foggy days back then too, and blamed the weather.',
    action:
      'Take one thing you’ve pinned on quitting this week and come up with two other explanations.',
    reflectionPrompt: 'What else could explain it?',
  },
  {
    day: 89,
    technique: 'review',
    minutes: 4,
    title: 'Why not lower?',
    body: 'Counselors like to ask how confident you are, from zero to ten, of staying off nicotine. Then they ask an odd second question: why didn’t you pick a lower number? Answering makes you list your own evidence, which is more persuasive than anyone’s encouragement.',
    action: 'Choose your number and defend it against one that’s three points lower.',
    reflectionPrompt: 'What’s your number, and what has earned it?',
  },
  {
    day: 90,
    technique: 'reward',
    minutes: 5,
    title: 'A line along the ridge',
    body: 'You switch off the radio room lamp and can still see your hands. Outside, a gray band has separated the ridge from the sky, and below it lies a whole valley you didn’t know was there. Sunrise is months away. Ninety days deserves marking all the same.',
    action: 'Go to the best view within easy reach and take a picture to stand for today.',
    reflectionPrompt: 'What can you see from here that you couldn’t on Day 0?',
  },
];
