import { SOURCES } from '../sources';

export const CHAPTER_3_MISSIONS = [
  {
    day: 61,
    technique: 'acceptance',
    minutes: 3,
    title: 'Name exactly what you feel',
    story:
      'With nothing left rattling, you notice that the radio’s static comes in kinds. The keeper had names for them: Rain, Frying and Distant Applause.',
    body: 'Feelings can come through more clearly now that each one isn’t interrupted by a dose. “Stressed” covers a lot of them. Embarrassed, rushed and overlooked each call for something different, so the more exact the word, the easier it is to know what would help.',
    action:
      'Find the most precise word you can for how you feel right now, rejecting your first two tries.',
    reflectionPrompt: 'What’s the word, and what does that feeling need?',
  },
  {
    day: 62,
    technique: 'acceptance',
    minutes: 2,
    title: 'Step back from a craving thought',
    story:
      '“You need to come back,” says the radio. You write in the radio record, “The signal says I need to come back,” and add the time. It looks much smaller in pencil.',
    body: '“I need one” arrives sounding like a fact. Put “I’m having the thought that” in front and it becomes an event, something that happened in your head at ten past four. Therapists teach this because it opens a little room without requiring you to win a debate.',
    action:
      'Say your most convincing craving thought aloud, then say it again starting with “I’m having the thought that…”',
  },
  {
    day: 63,
    technique: 'review',
    minutes: 5,
    title: 'Time your next craving',
    story:
      'You’d have sworn that the recall signal lasted an hour. Timed against the galley clock, it’s over before your tea is cool enough to drink.',
    body: 'In the middle of an urge, it seems as though it will keep building until you give in. Research on tobacco cravings suggests that people overestimate how much an urge will grow. The surest way to believe that is to measure one of your own.',
    action:
      'Guess how long your next urge will last, time it, then log it while the details are fresh.',
    feature: 'logCraving',
    source: SOURCES.urgeForecast,
  },
  {
    day: 64,
    technique: 'review',
    minutes: 4,
    story:
      'You miss the carrier’s observation lounge terribly. You went there twice. The rest of those years you spent in line on the supply deck.',
    variants: {
      cigarette: {
        title: 'Remember an average cigarette',
        body: 'Memory keeps the cigarette on the warm balcony and discards the thousands smoked in drizzle next to the trash cans. After two months the edit is getting very flattering. Restore some of the deleted footage while you still have it.',
        action:
          'Describe a completely average cigarette from an average day, including the taste afterward.',
        reflectionPrompt: 'What was an ordinary one really like?',
      },
      vape: {
        title: 'Remember the burnt hits',
        body: 'When you miss vaping, the memory that turns up is the first pull on a fresh device. There was also the scorched coil you kept using anyway, the leak in your pocket and the hit that did nothing because you’d just had twelve.',
        action: 'Write down your three least glamorous vaping memories.',
        reflectionPrompt: 'What does nostalgia leave out?',
      },
      oral: {
        title: 'How many did you really enjoy?',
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
    story:
      'Nothing needs fixing. You watch Spare drive slowly around the table, and on the fortieth lap you remember that you always wanted to learn the stars. You’d better start, since the sunrise has already taken half of them.',
    body: 'You may not have been truly bored in years, since there was always something to do with a spare minute. It’s an itchy sensation and easily mistaken for craving. Left alone, it tends to turn into daydreaming, or into remembering something you wanted to look up.',
    action:
      'Sit for four minutes with no phone and nothing in your hands, and see where your mind ends up.',
    reflectionPrompt: 'Where did your mind go?',
  },
  {
    day: 66,
    technique: 'planning',
    minutes: 5,
    title: 'Set a time for worrying',
    story:
      'The keeper kept a tin marked WORRIES, OPEN AT FIVE. It’s full of folded slips of paper. Most of them are about a roof that is still up.',
    body: 'Nicotine breaks were often worry breaks, and they at least had an end. Without them, fretting can spread over the whole day. Give it an appointment. When a worry turns up early, jot it down and tell it when you’ll be available.',
    action:
      'Worry on paper for five timed minutes, then circle anything you can act on and close the page.',
  },
  {
    day: 67,
    technique: 'identity',
    minutes: 4,
    title: 'Talk to yourself like a friend',
    story:
      'Spare gets stuck on the same doorsill for the ninth time. “Come on, you’ll get it,” you say. An hour later you drop a wrench and call yourself an idiot.',
    body: 'After a shaky day, many people speak to themselves in a way they’d never speak to anyone else. It can feel like keeping yourself in line. But you’ll need your confidence the next morning, and being scolded rarely builds any.',
    action:
      'Write down the last harsh thing you told yourself, then reword it for someone you like.',
    reflectionPrompt: 'What’s the fair version?',
  },
  {
    day: 68,
    technique: 'body',
    minutes: 3,
    title: 'Ground yourself in a craving',
    story:
      'You’re standing an empty suit in the yard to air when the signal comes, and for a moment you’re back aboard. Then you notice the cold buckle, the dripping eaves and a rover parked on your foot.',
    body: 'A craving pulls your attention inward, to the thing you want and the relief it promises. It needs that attention to keep going. Turn to what’s really around you, one detail at a time, and there’s less left over for the craving.',
    action:
      'Find five things you can see, four you can hear and three you can feel, naming each slowly.',
  },
  {
    day: 69,
    technique: 'acceptance',
    minutes: 2,
    title: 'Stop fighting the thought',
    story:
      'You stuff a pillow over the radio so as not to hear the signal, and spend the whole evening listening for whether you can still hear it.',
    body: 'Try not to think of a walrus, and soon you’ll have a colony. Checking whether a thought has gone is a way of having it again. So if nicotine still crosses your mind daily, there’s no need to chase it out. Let it be there while you do other things.',
    action:
      'Spend one minute banning the walrus and one minute letting it stay. Compare the effort.',
  },
  {
    day: 70,
    technique: 'identity',
    minutes: 2,
    title: 'Say “I could, and I’d rather”',
    story:
      'The lander still has fuel in it. You go out and check, sit for a minute where the seat used to be, and come in because the bread is ready.',
    body: '“I can’t have any” makes you a prisoner, and prisoners think about escape all day. The truth is that you could, this afternoon, and again and again for ten weeks you’ve preferred something else. Let yourself hear that, particularly if you hate being told what to do.',
    action: 'Say aloud, “I could, and I’d rather…” and finish the sentence three different ways.',
    reflectionPrompt: 'What would you rather?',
  },
  {
    day: 71,
    technique: 'reward',
    minutes: 5,
    title: 'When everything feels flat',
    story:
      'Pink sky outside, soup inside, same as yesterday. You get out the star chart without the least desire to, and the next time you look up it’s midnight.',
    body: 'Some people hit a flat stretch after the drama of the first weeks. Waiting until you feel like doing things can keep it going, because the feeling often comes second. Start something you used to enjoy, and let your mood catch up. If you’ve felt flat for two weeks, tell a clinician too.',
    action:
      'Predict out of ten how much you’ll enjoy a small activity, do it for five minutes and score it again.',
  },
  {
    day: 72,
    technique: 'review',
    minutes: 4,
    story:
      'The carrier used to sound an alarm every hour and then send someone around to switch it off. You remember being grateful to that person.',
    variants: {
      cigarette: {
        title: 'Did smoking calm you down?',
        body: 'A cigarette reliably relieved one kind of tension, the kind that built up since the previous cigarette. In a review of studies, people who had stopped for six weeks or more reported less anxiety, on average, than those still smoking. See whether that matches your own experience.',
        action: 'Compare an ordinary afternoon now with one when you were overdue for a cigarette.',
        reflectionPrompt: 'Which stresses left with the smoking?',
        source: SOURCES.mood,
      },
      vape: {
        title: 'The stress that vaping caused',
        body: 'The vape felt like a treatment for anxiety, and it also came with its own: the blinking battery, the hunt through the couch, the long class or meeting. Some of the relief it delivered was from trouble it had caused.',
        action: 'List every worry that existed only because you vaped.',
        reflectionPrompt: 'Which of those worries are you gladest to lose?',
      },
      oral: {
        title: 'Did it really steady you?',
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
    title: 'When you’re lonely',
    story:
      '“Said good night to the rover,” reads the logbook. “Should probably call someone.” You’ve been doing that for weeks, and lately you’ve included the suit in the yard.',
    body: 'Nicotine could make being alone feel like doing something, and without it an empty hour can seem emptier. What feels like a craving then may be a wish for company. It doesn’t take a long talk or a night out to answer that.',
    action: 'Send someone a photo or a voice note about nothing important.',
  },
  {
    day: 74,
    technique: 'planning',
    minutes: 3,
    title: 'Play through a craving',
    story:
      'The outpost’s computer has a game in which you chase a comet. You’re so close to the keeper’s high score that you miss an entire pass of the carrier.',
    body: 'A craving often comes as a picture in your mind, and it’s hard to hold that picture while your eyes are following something else. A few minutes of a fast visual game can be enough to loosen its grip. Find out now whether it suits you.',
    action:
      'Play a quick visual game for three minutes and decide whether it belongs in your toolkit.',
    feature: 'games',
  },
  {
    day: 75,
    technique: 'review',
    minutes: 4,
    title: 'Which triggers have faded?',
    story:
      'On the Neural Deck is a row of switches that once called down the carrier’s supply pod. You used to eye them every time you passed. Today you hang a towel on one.',
    body: 'Each time you meet a trigger and don’t use, it gets a little weaker. That’s why the daily ones, like waking up or finishing lunch, go quiet first. The rare ones have had less practice, and they can still take you by surprise.',
    action:
      'Name two triggers that no longer bother you, and one rare one that you haven’t practiced yet.',
  },
  {
    day: 76,
    technique: 'acceptance',
    minutes: 3,
    title: 'Give your craving a voice',
    story:
      'You’ve heard the recording so often that you can do the voice. You perform it for Spare, with gestures, and when the real one comes on you get the giggles.',
    body: 'The part of you that wants nicotine has a recognizable style. For some it’s a wheedling salesman, for others a lawyer or a fun friend from years ago. It also has only about four lines. Once you can do the impression, it’s harder to mistake for your own judgment.',
    action: 'Give the voice a name, and perform its favorite line in a suitable accent.',
    reflectionPrompt: 'Who is it, and what does it always say?',
  },
  {
    day: 77,
    technique: 'medication',
    minutes: 4,
    title: 'When it isn’t withdrawal',
    story:
      '“Blamed the landing for the flicker in the hall for eleven weeks,” the keeper writes. “Called the flight desk. It was a separate fault, and they knew the fix.”',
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
    title: 'Cravings on a good day',
    story:
      'The bread rises, the heater purrs and you beat the keeper’s score. It’s your best day yet, and you find your hand resting on the transmit key.',
    body: 'You’ve been guarding against bad days. Then the sun comes out, the work is done, your song comes on, and something whispers that one thing would make this perfect. Happy cravings get past people because they don’t feel like danger.',
    action:
      'Make an if-then plan for topping off a great moment, like taking a photo or calling someone.',
    feature: 'ifThenPlans',
  },
  {
    day: 79,
    technique: 'acceptance',
    minutes: 2,
    title: 'When “never again” is too much',
    story:
      'You make the mistake of working out how many hours this sunrise has left to run. Then you work out how many until bed, which is five, and go and do those.',
    body: '“Never again” can bring on a kind of vertigo, as though you had to resist decades of cravings this afternoon. Those will be handled by later versions of you, who will have more practice and far fewer to deal with. Your own shift is short.',
    action: 'Work out how many hours remain until you go to bed, and sign up for those.',
  },
  {
    day: 80,
    technique: 'body',
    minutes: 5,
    title: 'Find where you hold tension',
    story:
      'One cable on the mast always hums before the others when the wind gets up. You’ve learned to hear it from the galley, and to go and close the vents.',
    body: 'Everyone stores tension somewhere, in the shoulders or the stomach or a tongue pressed to the roof of the mouth. It usually collects there well before you’d call yourself stressed. Learn your spot and you get several minutes’ notice of a craving.',
    action:
      'Tighten and release your feet, hands, shoulders and face in turn. Note which was already tight.',
  },
  {
    day: 81,
    technique: 'acceptance',
    minutes: 3,
    title: 'When you envy someone using',
    story:
      'Through the telescope you see someone at a carrier window, warm and idle, and you envy them. Then you notice that they have a telescope too, and it’s pointed at your lamp.',
    body: 'You see a stranger using, and they look so contented. You’re seeing one moment out of their whole day, without the cost or the running low or the promises to stop. There’s a fair chance they would swap places with someone eighty days out.',
    action:
      'Picture the last person you envied, then follow them in your mind through to tomorrow morning.',
    reflectionPrompt: 'What was the rest of their day like?',
  },
  {
    day: 82,
    technique: 'planning',
    minutes: 4,
    title: 'Think past the first one',
    story:
      'You listen to the recall message all the way through for the first time. After the warm welcome comes a quarter of an hour of terms and conditions.',
    body: 'An urge shows you ten seconds and cuts to black. In a laboratory study, thinking about long-term consequences lowered tobacco cravings. So keep the film rolling: the purchase, the second one, the explaining, the choosing of another quit date. Then screen the version where you didn’t.',
    action:
      'Narrate the week after having one, then the week after passing it up, in plain, unexcited detail.',
    reflectionPrompt: 'How does each version end?',
    source: SOURCES.reappraisal,
  },
  {
    day: 83,
    technique: 'acceptance',
    minutes: 4,
    story:
      'You find the date on your first carrier ticket and do the subtraction. The face in the photo is very young, and only meant to stay the weekend.',
    variants: {
      cigarette: {
        title: 'If you regret the smoking years',
        body: 'Once it’s clear you can stop, regret may ask why you didn’t sooner. You were up against a highly addictive product, with what you knew at the time. The risks from smoking keep falling for years after quitting, and that clock is already running.',
        action: 'Write two kind sentences to the person who lit your first cigarette, meaning you.',
        reflectionPrompt: 'What was that person looking for?',
        source: SOURCES.acsTimeline,
      },
      vape: {
        title: 'If you regret ever starting',
        body: 'Maybe you started because it seemed harmless, or because it got you off something worse. Either way, you never agreed to needing it every twenty minutes. If you feel foolish about it now, remember how much design went into making it easy.',
        action:
          'Write down what you believed about vaping when you began, and forgive yourself for believing it.',
        reflectionPrompt: 'What did you think you were getting?',
      },
      oral: {
        title: 'Go easy on your younger self',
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
    title: 'Before your treatment ends',
    story:
      'The brace you put on the water tank in your first week is ready to come off. You pick a still day, read the instructions and loosen it a turn at a time.',
    body: 'Many treatments and coaching programs wrap up at about this point. Losing a support can unsettle you even when it’s planned, so it’s better done in a quiet week. If you take anything, a pharmacist or clinician can advise on whether and how to stop.',
    action:
      'Note any support that’s about to end and who you’ll ask about it. If none is, name who you’d call to start one.',
  },
  {
    day: 85,
    technique: 'acceptance',
    minutes: 3,
    title: 'Stop waiting to feel ready',
    story:
      'You’ve been meaning to climb the knoll, but the carrier might come over. Today you climb it, and the carrier comes over. You still get your view: three empty towers beyond the hills, built for settlers who never came.',
    body: '“I’d go, but I might get a craving” makes the craving a reason to stay home. Try it with one word changed: “I’ll go, and I might get a craving.” If you’ve been postponing something until you feel completely safe, you can probably handle it now.',
    action:
      'Write one sentence about something you’re putting off, change its “but” to “and” and take the first step.',
  },
  {
    day: 86,
    technique: 'reward',
    minutes: 5,
    title: 'Make a three-song playlist',
    story:
      'A hair to the left of the recall signal, the radio picks up music from who knows where. You mark the spot on the dial with a dab of paint.',
    body: 'You used to be able to change your mood on demand, and it’s reasonable to still want that. Music can do some of it. Start with a song that matches how you feel, then move a step at a time toward how you’d like to feel.',
    action: 'Build a three-song playlist that goes from wound up to all right.',
  },
  {
    day: 87,
    technique: 'reward',
    minutes: 3,
    title: 'What went right, and why',
    story:
      'Reading back through the radio record, you find it lists only the times the signal came. You add a column for the hours when it didn’t, and run out of page.',
    body: 'Three months of watching for threats trains a person to see mostly threats. The easy hours leave no record. Going back to collect a few, along with your own part in them, gives you a more accurate idea of how this is going.',
    action:
      'Find one thing that went well in the past day and log it, including what you did to cause it.',
    feature: 'logWin',
  },
  {
    day: 88,
    technique: 'review',
    minutes: 3,
    title: 'Is quitting really to blame?',
    story:
      'The toast burns, and you blame the planet. Later you recall that you burned the toast on the carrier most mornings, and blamed the carrier.',
    body: 'Tired? Must be the quitting. Snapped at someone, lost your keys? Quitting again. It’s a handy explanation with a dangerous implication, namely that nicotine would fix things. You had foul moods and foggy days back then too, and blamed the weather.',
    action:
      'Take one thing you’ve pinned on quitting this week and come up with two other explanations.',
    reflectionPrompt: 'What else could explain it?',
  },
  {
    day: 89,
    technique: 'review',
    minutes: 4,
    title: 'Rate your confidence',
    story:
      'The flight desk calls for a routine check and asks how likely you are to stay. “Seven,” you say. “Why not four?” she asks, and you talk for twenty minutes.',
    body: 'Counselors like to ask how confident you are, from zero to ten, of staying off nicotine. Then they ask an odd second question: why didn’t you pick a lower number? Answering makes you list your own evidence, which is more persuasive than anyone’s encouragement.',
    action:
      'Rate your confidence in staying quit from zero to ten, then explain why it isn’t lower.',
    reflectionPrompt: 'What’s your number, and what has earned it?',
  },
  {
    day: 90,
    technique: 'reward',
    minutes: 5,
    title: 'Mark ninety days',
    story:
      'You look up from the radio, and the wall has turned gold. The sun is finally high enough to reach the low ground and burn off the fog. Under it lies a whole valley that you didn’t know was there.',
    body: 'For three months, most of your attention has gone to the next few hours. That was the right way to do it, and it has brought you a long way. Take a few minutes today to look further, both back at where you started and ahead.',
    action: 'Go to the best view within easy reach and take a picture to stand for today.',
    reflectionPrompt: 'What can you see from here that you couldn’t on Day 0?',
  },
];
