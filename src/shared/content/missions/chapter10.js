export const CHAPTER_10_MISSIONS = [
  {
    day: 271,
    technique: 'identity',
    minutes: 5,
    title: 'What the place is for',
    body: 'At the first town meeting, someone proposes the motto “Not the Carrier.” It’s accurate, and everyone feels it won’t do for long. Getting away from something gives you a direction only until you’re away. After that you need some idea of what you’re heading toward.',
    action:
      'Choose three words for what you want your days to be about, without mentioning health or nicotine.',
    reflectionPrompt: 'What are your three words?',
  },
  {
    day: 272,
    technique: 'identity',
    minutes: 4,
    title: 'Ten answers',
    body: 'There’s an old psychology exercise in which you answer “Who am I?” over and over, quickly, until the obvious replies run out. A year ago nicotine might have made your list. In your first month, quitting would have topped it. See how far down it comes today.',
    action: 'Finish “I am…” ten times without stopping to think.',
    reflectionPrompt: 'Which answer surprised you?',
  },
  {
    day: 273,
    technique: 'reward',
    minutes: 4,
    title: 'Three quarters',
    body: 'Nine months is long enough to make a person, or finish a school year. It tends to get skipped as a milestone, with the big one so near. Mark it with something that lasts and gets daily use, so you’ll run into the fact every morning.',
    action:
      'Choose a mug, key ring or other everyday thing, new or already yours, and declare it your nine-month prize.',
    feature: 'milestones',
  },
  {
    day: 274,
    technique: 'identity',
    minutes: 4,
    variants: {
      cigarette: {
        title: 'The character who smoked',
        body: 'Cigarettes came with a part to play: the thinker at the window, the tough one, the last to leave. You may miss the role more than the smoke. Whatever was true in it was yours to begin with, and still turns up in other scenes.',
        action:
          'Name the quality smoking seemed to give you, and find one recent moment when you had it anyway.',
        reflectionPrompt: 'What was the role, and what’s left of it?',
      },
      vape: {
        title: 'The one who always had it',
        body: 'Maybe it was a running joke that you and your vape were never seen apart, or you were the one who knew every device. It’s odd to lose a trademark, even one you didn’t choose. By now your friends have had time to find you another.',
        action: 'Ask a friend what they’d include in an impression of you these days.',
        reflectionPrompt: 'What’s your trademark now?',
      },
      snus: {
        title: 'Still from the same place',
        body: 'Snus can be bound up with where you’re from, the work you do or the people who taught you to fish. Giving it up may have felt like putting on airs. A tradition is a large thing, though, and the can was one small item in it.',
        action:
          'Pick a food, phrase or pastime from that same world and make room for it this week.',
        reflectionPrompt: 'What did snus stand for, and what else stands for it?',
      },
      pouch: {
        title: 'Off the performance plan',
        body: 'Pouches are often sold as equipment for driven people, something to keep you locked in. Part of the appeal was being the type who needs an edge. Nine months on, you can judge how much of that ambition was yours and how much was the advertising.',
        action: 'Write your own definition of a good day’s work, in one sentence.',
        reflectionPrompt: 'What counts as enough?',
      },
    },
  },
  {
    day: 275,
    technique: 'reward',
    minutes: 4,
    title: 'The other savings account',
    body: 'Using took time, and so did buying it, looking for it and thinking about when you next could. Even half an hour a day comes to well over a hundred hours by now. It arrived in crumbs, so you may not have noticed. Swept together, it would be enough for something.',
    action: 'Block out one unbroken hour this week and label it with what it’s for.',
  },
  {
    day: 276,
    technique: 'identity',
    minutes: 3,
    title: 'Your word is good again',
    body: 'Years of “this is the last one” can teach a person to ignore their own announcements. You’ve spent months repairing that credit. Protect it by promising yourself fewer things and treating those as you would a promise to anyone else.',
    action:
      'Make yourself one very small promise for today, with a time attached. Log a win when you’ve kept it.',
    feature: 'logWin',
  },
  {
    day: 277,
    technique: 'routine',
    minutes: 4,
    title: 'Become a regular',
    body: 'One of the pilots has started serving something like coffee from a hatch, and already knows how you take it. The clerk who sold you nicotine may have been one of the steadier faces in your week. It’s good to be expected somewhere, and any library, pool or market stall can do it.',
    action: 'Choose a place you like and a time you could turn up there every week.',
  },
  {
    day: 278,
    technique: 'acceptance',
    minutes: 4,
    title: 'It’s in all the photos',
    body: 'Scroll back far enough and there it is, in your hand or on the table, on some of the best days of your life. You don’t have to disown those days or pretend you were miserable. Look at what else is in the frame, and ask what was really making you smile.',
    action:
      'Find a happy picture from when you used, and list three things in it that made the day good.',
    reflectionPrompt: 'What made that day good?',
  },
  {
    day: 279,
    technique: 'identity',
    minutes: 5,
    title: 'Be terrible at something',
    body: 'You have recent proof that you can feel awkward and uncomfortable for weeks and come out the other side. That’s the entire entry fee for a language, an instrument or a sport. Most adults won’t pay it, and you’ve just had the training.',
    action:
      'Take the first five minutes of a beginner’s lesson in something you’ve always ruled out, and log it, however it goes.',
    feature: 'logWin',
  },
  {
    day: 280,
    technique: 'environment',
    minutes: 6,
    title: 'Rezone the old spot',
    body: 'The pad where supply pods used to land is being dug over for beans. You probably have a patch like it, a step or a balcony or a drawer that you cleared months ago and have avoided since. Empty, it’s a memorial. It could be given a use.',
    action: 'Put one thing in that spot that gives you a new reason to go there.',
  },
  {
    day: 281,
    technique: 'support',
    minutes: 5,
    title: 'Be needed on a schedule',
    body: 'A good deal of this year has been spent monitoring yourself, necessarily. It’s a relief to point that attention elsewhere. People who are expected at the food bank or a kids’ soccer practice have a sturdy reason to be in working order, and less time to take their own temperature.',
    action: 'Look up one local or online group that could use an hour of your help.',
  },
  {
    day: 282,
    technique: 'review',
    minutes: 4,
    variants: {
      cigarette: {
        title: 'Butts that never landed',
        body: 'Cigarette filters are made of plastic, and they’re among the most commonly collected litter on earth. Once you start noticing them along a curb, it’s hard to stop. The ones you’ve skipped in nine months might well fill a bucket by now.',
        action:
          'Multiply your old daily count by 282, then pick up one piece of litter in its honor.',
      },
      vape: {
        title: 'A shoebox of batteries',
        body: 'Every disposable held a lithium cell, and every pod or bottle was plastic with a residue nobody wants. There was never a good way to get rid of them, so they gathered in drawers. That small stream of awkward waste has dried up at the source.',
        action:
          'Estimate how many devices or pods you’ve skipped, and bag up any dead batteries at home for recycling.',
      },
      oral: {
        title: 'The tower you didn’t build',
        body: 'A can is about an inch tall. Stack up all the ones you’d have emptied since Day 0 and the result might well be through the ceiling, with a bucket of used ones beside it. None of that had to be made, shipped or fished out of the sink.',
        action: 'Work out the height of your tower and find something nearby that’s as tall.',
      },
    },
  },
  {
    day: 283,
    technique: 'identity',
    minutes: 4,
    title: 'An out-of-date label',
    body: '“I have no willpower.” “I’ve got an addictive personality.” You may have been saying something like that for so long that you haven’t checked it against recent events. Descriptions like these work as permissions, so it matters whether they’re still true.',
    action:
      'Write down one thing you always say about yourself, then revise it in light of the last nine months.',
    reflectionPrompt: 'What’s the accurate version?',
  },
  {
    day: 284,
    technique: 'identity',
    minutes: 4,
    title: 'One of your other jobs',
    body: 'The settlement’s roster lists you as gardener, which is the first time you’ve been anything here except a survivor. You hold several posts yourself: friend, parent, sibling, neighbor, owner of a cat. Quitting may have been partly for the sake of one of them.',
    action: 'Pick the role you care about most and do one thing today that it would be proud of.',
  },
  {
    day: 285,
    technique: 'support',
    minutes: 3,
    title: 'Learn one name',
    body: 'There’s someone you’ve nodded to for so long that asking their name has become impossible. Slight acquaintances make a day feel inhabited, and days like that leave fewer hollows for an old habit to settle in. They’ve almost certainly forgotten yours too.',
    action:
      'Say, “I see you all the time and I don’t know your name,” and write it down afterward.',
  },
  {
    day: 286,
    technique: 'routine',
    minutes: 4,
    title: 'Found a tradition',
    body: 'Somebody made pancakes two weeks running, and now it’s the law. Traditions start that easily. Nicotine gave your time a beat, too fast and too expensive, and a weekly custom gives it a slower one that other people can join.',
    action: 'Take something you enjoyed last week and announce that it happens every week now.',
  },
  {
    day: 287,
    technique: 'planning',
    minutes: 5,
    title: 'The same tools fit',
    body: 'Without meaning to, you’ve completed a practical course in changing behavior. You can spot a cue, put distance between yourself and a temptation, wait out an urge and recover from a bad day. None of that is specific to nicotine. Take on just one new thing, and keep it small.',
    action:
      'Choose another habit, identify its cue and move one object to make it easier or harder.',
    reflectionPrompt: 'What’s the habit, and what sets it off?',
  },
  {
    day: 288,
    technique: 'acceptance',
    minutes: 3,
    title: 'The crooked wall',
    body: 'The meeting hall’s north wall leans a few degrees, and after some debate it’s left that way. Having fixed one big thing, people sometimes turn on everything else about themselves with a clipboard. Relentless renovation is its own kind of stress, and you know where stress likes to lead.',
    action: 'Name one harmless flaw that you’re officially not going to work on.',
    reflectionPrompt: 'What gets to stay crooked?',
  },
  {
    day: 289,
    technique: 'identity',
    minutes: 4,
    title: 'Study someone unhurried',
    body: 'Think of a person you admire who has never used nicotine. They get bad news, wait for trains and finish big jobs like anyone else, and at those moments they do something. It’s so slight that you’ve never noticed: a stretch, a whistle, a look out the window.',
    action: 'Watch or recall how that person spends a pause, and try it on.',
  },
  {
    day: 290,
    technique: 'body',
    minutes: 4,
    title: 'The hour you steal at night',
    body: 'The Sleep Quarters have real blankets now, and still you sit up late in the corridor because it’s the only time nobody wants you. Staying up to get some life back is understandable. It’s paid for the next afternoon, when you’re frayed and easier to tempt.',
    action:
      'Take the thing you stay up late to do, and give it fifteen minutes earlier in the day.',
  },
  {
    day: 291,
    technique: 'environment',
    minutes: 4,
    title: 'Turn out your pockets',
    body: 'An archaeologist could tell a lot from what you carry. A year ago the finds would have pointed to one overriding concern, and your clothes may even have been chosen to hold it. Today’s collection describes somebody else, and you can edit the description.',
    action:
      'Empty your bag or pockets, remove what’s obsolete and add one thing for a life you’d like more of.',
  },
  {
    day: 292,
    technique: 'reward',
    minutes: 4,
    variants: {
      cigarette: {
        title: 'Places that were off-limits',
        body: 'Without ever saying so, you may have ruled things out because you couldn’t smoke there: the long flight, the retreat, a weekend with those particular relatives. The restriction has been lifted, but old refusals tend to stay on the books until somebody reviews them.',
        action:
          'Think of one thing you avoided for that reason and look up what it would take to do it.',
      },
      vape: {
        title: 'Beyond the last outlet',
        body: 'Your range used to be one battery. Camping, a day on the water or just an unplanned night at a friend’s all needed thinking through. You could now walk out the door with nothing and stay gone as long as you liked.',
        action:
          'Go out for a few minutes carrying as little as you can, and think about where else you could go.',
      },
      oral: {
        title: 'Grin with the whole face',
        body: 'Keeping something tucked out of sight teaches a careful upper lip. People learn to smile small, angle away from cameras and turn down a snack because they’ve only just put one in. Your face may still be following rules that were repealed months ago.',
        action:
          'Take a photo of yourself really laughing, and say yes to the next bite you’re offered.',
      },
    },
  },
  {
    day: 293,
    technique: 'acceptance',
    minutes: 5,
    title: 'What it helped you put up with',
    body: 'Nicotine can make a bad arrangement just bearable, ten minutes at a time, for years. With it gone, you may have noticed that a job, a commute or a standing obligation really doesn’t suit you. That discomfort is information, and you don’t have to act on it all at once.',
    action:
      'Name one thing you used to endure with nicotine’s help, and one small change you could ask for.',
    reflectionPrompt: 'What would you change if you stopped putting up with it?',
  },
  {
    day: 294,
    technique: 'review',
    minutes: 5,
    title: 'Where the paths really go',
    body: 'The planners laid out neat walkways, and everyone cuts across the bean field anyway. Worn ground shows what people care about more truthfully than plans do. Your last seven days have tracks in them too, and they may or may not lead to the things you say matter.',
    action:
      'Look back over the week, find something important that got no time and give it twenty minutes in the next.',
  },
  {
    day: 295,
    technique: 'identity',
    minutes: 3,
    title: 'Still you',
    body: 'Lots of people privately fear that quitting will make them dull, or that the wit and the ideas were somehow in the product. You’re in a position to report. The same things make you laugh, presumably, and you have the same opinions about how to load a dishwasher.',
    action: 'List three things about you that came through completely unchanged.',
    reflectionPrompt: 'What were you afraid of losing that you still have?',
  },
  {
    day: 296,
    technique: 'environment',
    minutes: 4,
    title: 'Within arm’s reach',
    body: 'You once ran a flawless system for making sure one thing was always nearby, in every room and every coat. That’s a large part of why you did it so much. The method works equally well for a sketchbook, a harmonica or a bowl of fruit.',
    action: 'Take something you wish you did more, and put it where your nicotine used to live.',
  },
  {
    day: 297,
    technique: 'acceptance',
    minutes: 5,
    title: 'The room with nothing in it',
    body: 'By general agreement, one hut is left empty, with a bench and a window. People go in for a few minutes and come out looking better. Whether you’d call it prayer, meditation or sitting down, you may find that you can bear your own company more easily than you once could.',
    action:
      'Sit in silence for five minutes, returning to your breath or a phrase whenever you drift.',
  },
  {
    day: 298,
    technique: 'identity',
    minutes: 5,
    title: 'The toast at eighty',
    body: 'Picture a big birthday, decades on, and someone who loves you tapping a glass. They’re unlikely to mention nicotine at all. Quitting will have been one of the things that made room for whatever they do talk about, and you get some say in what that is.',
    action: 'Write two sentences you’d like to hear in that speech.',
    reflectionPrompt: 'What do you hope they say?',
  },
  {
    day: 299,
    technique: 'environment',
    minutes: 5,
    title: 'Leave a corner better',
    body: 'Nobody asked the keeper to put a handrail by the river steps, and now everybody uses it. Tending a shared place, even slightly, changes you from someone passing through into someone who lives there. It also takes about as long as the breaks you used to take.',
    action: 'Tidy, mend or water one thing in a space you share with others.',
  },
  {
    day: 300,
    technique: 'identity',
    minutes: 4,
    title: 'A name on the map',
    body: 'The vote is held in the crooked hall. “Spareville” gets a worrying amount of support, but in the end the place is called what everyone already calls it: Landfall. You paint the sign yourself. Three hundred days is a period of your life, and it could use a name as well.',
    action: 'Give these months a title, as if they were a chapter in your biography.',
    reflectionPrompt: 'What’s the title, and why?',
  },
];
