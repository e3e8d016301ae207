export const CHAPTER_10_MISSIONS = [
  {
    day: 271,
    technique: 'identity',
    minutes: 5,
    title: 'What are you heading toward?',
    story:
      'At the first town meeting, someone proposes the motto “Not the Carrier.” It’s accurate, and everyone feels that it won’t do for long.',
    body: 'Getting away from something gives you a direction only until you’re away. For months, not using has been a goal in itself. It will be easier to keep if it becomes part of something you want more, so it’s worth asking what that is.',
    action:
      'Choose three words for what you want your days to be about, without mentioning health or nicotine.',
    reflectionPrompt: 'What are your three words?',
  },
  {
    day: 272,
    technique: 'identity',
    minutes: 4,
    title: 'Who are you now?',
    story:
      'The younger sister is taking a census. Under “Occupation” you start to write “former passenger,” and then ask if you can have a bigger box.',
    body: 'There’s an old psychology exercise in which you answer “Who am I?” over and over, quickly, until the obvious replies run out. A year ago nicotine might have made your list. In your first month, quitting would have topped it. See how far down it comes today.',
    action: 'Finish “I am…” ten times without stopping to think.',
    reflectionPrompt: 'Which answer surprised you?',
  },
  {
    day: 273,
    technique: 'reward',
    minutes: 4,
    title: 'Mark nine months',
    story:
      'For your nine months, the carpenter makes you a mug to replace the one the pear tree grew up in. It leaks a little. You use it every day.',
    body: 'Nine months is long enough to make a person, or finish a school year. It tends to get skipped as a milestone, with the big one so near. Mark it with something that lasts and gets daily use, so you’ll run into the fact every morning.',
    action:
      'Choose a mug, key ring or other everyday thing, new or already yours, and declare it your nine-month prize.',
    feature: 'milestones',
  },
  {
    day: 274,
    technique: 'identity',
    minutes: 4,
    story:
      'On skit night the cook does an impression of you. You brace for the old glance at the sky, but it’s all about tomatoes.',
    variants: {
      cigarette: {
        title: 'If you miss being a smoker',
        body: 'Cigarettes came with a part to play: the thinker at the window, the tough one, the last to leave. You may miss the role more than the smoke. Whatever was true in it was yours to begin with, and still turns up in other scenes.',
        action:
          'Name the quality smoking seemed to give you, and find one recent moment when you had it anyway.',
        reflectionPrompt: 'What was the role, and what’s left of it?',
      },
      vape: {
        title: 'If vaping was your trademark',
        body: 'Maybe it was a running joke that you and your vape were never seen apart, or you were the one who knew every device. It’s odd to lose a trademark, even one you didn’t choose. By now your friends have had time to find you another.',
        action: 'Ask a friend what they’d include in an impression of you these days.',
        reflectionPrompt: 'What’s your trademark now?',
      },
      snus: {
        title: 'If snus was part of your roots',
        body: 'Snus can be bound up with where you’re from, the work you do or the people who taught you to fish. Giving it up may have felt like putting on airs. A tradition is a large thing, though, and the can was one small item in it.',
        action: 'Pick a food, phrase or pastime from your roots and make room for it this week.',
        reflectionPrompt: 'What did snus stand for, and what else stands for it?',
      },
      pouch: {
        title: 'If pouches were your edge',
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
    title: 'Spend the time you’ve saved',
    story:
      'You add up the hours you used to spend getting to and from the supply deck. It comes to about one turbine.',
    body: 'Using took time, and so did buying it, looking for it and thinking about when you next could. Even half an hour a day comes to well over a hundred hours by now. It arrived in crumbs, so you may not have noticed. Swept together, it would be enough for something.',
    action: 'Block out one unbroken hour this week and label it with what it’s for.',
  },
  {
    day: 276,
    technique: 'identity',
    minutes: 3,
    title: 'Keep one promise to yourself',
    story:
      'You tell the keeper that you’ll have the gate fixed by noon, and notice that you believe it. It’s fixed by noon.',
    body: 'Years of “this is the last one” can teach a person to ignore their own announcements. You’ve spent months repairing that credit. Protect it by promising yourself fewer things and treating those as you would a promise to anyone else.',
    action:
      'Make yourself one very small promise for today, with a time attached. Log a win when you’ve kept it.',
    feature: 'logWin',
  },
  {
    day: 277,
    technique: 'routine',
    minutes: 4,
    title: 'Become a regular somewhere',
    story:
      'The cook has started serving something like coffee from a hatch in his lander. By the third morning he has yours poured before you get there.',
    body: 'The clerk who sold you nicotine may have been one of the steadier faces in your week. It’s good to be expected somewhere, and to be known by your order. Any library, pool, café or market stall can give you that if you keep turning up.',
    action: 'Choose a place you like and a time you could turn up there every week.',
  },
  {
    day: 278,
    technique: 'acceptance',
    minutes: 4,
    title: 'Old photos with nicotine in them',
    story:
      'Someone has a picture of a party on the carrier, and there you are, laughing your head off. You remember the joke. It would have been as funny down here.',
    body: 'Scroll back far enough and there it is, in your hand or on the table, on some of the best days of your life. You don’t have to disown those days or pretend you were miserable. Look at what else is in the frame, and ask what was really making you smile.',
    action:
      'Find a happy picture from when you used, and list three things in it that made the day good.',
    reflectionPrompt: 'What made that day good?',
  },
  {
    day: 279,
    technique: 'identity',
    minutes: 5,
    title: 'Be a beginner at something',
    story:
      'The fiddler left his second-best fiddle behind. You take it out behind the water tank, where only Spare can hear. Spare leaves.',
    body: 'You have recent proof that you can feel awkward and uncomfortable for weeks and come out the other side. That’s the entire entry fee for a language, an instrument or a sport. Most adults won’t pay it, and you’ve just had the training.',
    action:
      'Take the first five minutes of a beginner’s lesson in something you’ve always ruled out, and log it, however it goes.',
    feature: 'logWin',
  },
  {
    day: 280,
    technique: 'environment',
    minutes: 6,
    title: 'Give your old spot a new use',
    story:
      'The pad where the supply pods used to land is being dug over for beans. The call button makes a good post to tie the string to.',
    body: 'You probably have a step, a balcony or a drawer that you cleared when you quit and have avoided since. As long as it stays empty, it’s still the place where the nicotine was. Put it to work, and it will start to mean something else.',
    action: 'Put one thing in that spot that gives you a new reason to go there.',
  },
  {
    day: 281,
    technique: 'support',
    minutes: 5,
    title: 'Volunteer an hour',
    story:
      'You’re on the roster to meet new landers on Tuesdays. This Tuesday you wake up out of sorts, but there’s a light coming down, so you get your boots on.',
    body: 'A good deal of this year has been spent monitoring yourself, necessarily. It’s a relief to point that attention elsewhere. People who are expected at the food bank or a kids’ soccer practice have a sturdy reason to be in working order, and less time to wonder how they’re doing.',
    action: 'Look up one local or online group that could use an hour of your help.',
  },
  {
    day: 282,
    technique: 'review',
    minutes: 4,
    story:
      'The carrier dumps its trash over the salt flat every week. You lead a few volunteers out to clear some, and work out how much of the heap would have been yours.',
    variants: {
      cigarette: {
        title: 'Count the butts you didn’t drop',
        body: 'Cigarette filters are made of plastic, and they’re among the most commonly collected litter on earth. Once you start noticing them along a curb, it’s hard to stop. The ones you’ve skipped in nine months might well fill a bucket by now.',
        action:
          'Multiply your old daily count by 282, then pick up one piece of litter in its honor.',
      },
      vape: {
        title: 'Count the vapes you didn’t toss',
        body: 'Every disposable held a lithium cell, and every pod or bottle was plastic with a residue nobody wants. There was never a good way to get rid of them, so they gathered in drawers. That small stream of awkward waste has dried up at the source.',
        action:
          'Estimate how many devices or pods you’ve skipped, and bag up any dead batteries at home for recycling.',
      },
      oral: {
        title: 'Stack the cans you didn’t buy',
        body: 'A can is about an inch tall. Stack up all the ones you’d have emptied since Day 0 and the result might well be through the ceiling, with a bucket of used ones beside it. None of that had to be made, shipped or fished out of the sink.',
        action:
          'At an inch a can, work out the height of your stack and find something nearby that’s as tall.',
      },
    },
  },
  {
    day: 283,
    technique: 'identity',
    minutes: 4,
    title: 'Drop an outdated label',
    story:
      '“I’ve never been practical,” you remark, and the whole table turns to look at you, and then out the window at the turbine.',
    body: '“I have no willpower.” “I’ve got an addictive personality.” You may have been saying something like that for so long that you haven’t checked it against recent events. Descriptions like these work as permissions, so it matters whether they’re still true.',
    action:
      'Write down one thing you always say about yourself, then revise it in light of the last nine months.',
    reflectionPrompt: 'What’s the accurate version?',
  },
  {
    day: 284,
    technique: 'identity',
    minutes: 4,
    title: 'Show up for a role you love',
    story:
      'The settlement’s roster lists you as Gardener. It’s the first time you’ve been anything here except the one who landed first.',
    body: 'For a while, being someone who was quitting took up most of the room. You’re also a friend, perhaps a parent or a neighbor, or the owner of a cat. You may have quit partly for the sake of one of those, and now you have more to give it.',
    action: 'Pick the role you care about most, and do one small thing today to be good at it.',
  },
  {
    day: 285,
    technique: 'support',
    minutes: 3,
    title: 'Learn a neighbor’s name',
    story:
      'You’ve been nodding to the man from the ninth lander for three weeks. Today you admit that you don’t know his name. He’s been calling you Tomatoes.',
    body: 'There’s someone you’ve nodded to for so long that asking their name has become impossible. They’ve almost certainly forgotten yours too. A few friendly faces make a day less lonely, and loneliness is one of the ways an old habit gets back in.',
    action:
      'Say, “I see you all the time and I don’t know your name,” and write it down afterward.',
  },
  {
    day: 286,
    technique: 'routine',
    minutes: 4,
    title: 'Start a weekly tradition',
    story: 'Somebody made pancakes two Sundays running, and now it’s the law.',
    body: 'Nicotine gave your time a beat, though it was too fast and too expensive. A weekly custom gives it a slower one that other people can join. It needn’t be much. Do something pleasant twice on the same day of the week, and you have a tradition.',
    action: 'Take something you enjoyed last week and announce that it happens every week now.',
  },
  {
    day: 287,
    technique: 'planning',
    minutes: 5,
    title: 'Try your skills on another habit',
    story:
      'The carpenter wants to stop biting her nails and asks if you know anything about that sort of thing. You tell her to pull up a chair.',
    body: 'Without meaning to, you’ve completed a practical course in changing behavior. You can spot a cue, put distance between yourself and a temptation, wait out an urge and recover from a bad day. None of that is specific to nicotine. Take on just one new thing, and keep it small.',
    action:
      'Choose another habit, identify its cue and move one object to make it easier or harder.',
    reflectionPrompt: 'What’s the habit, and what sets it off?',
  },
  {
    day: 288,
    technique: 'acceptance',
    minutes: 3,
    title: 'Leave one flaw alone',
    story:
      'The meeting hall’s north wall leans by a few degrees. After some debate, it’s left that way, and people start arranging to meet at it.',
    body: 'Having fixed one big thing, people sometimes turn on everything else about themselves with a clipboard. Constant self-improvement is its own kind of stress, and stress is an old trigger. You’re allowed to have quit nicotine and otherwise stay much as you are.',
    action: 'Name one harmless flaw that you’re officially not going to work on.',
    reflectionPrompt: 'What gets to stay as it is?',
  },
  {
    day: 289,
    technique: 'identity',
    minutes: 4,
    title: 'Watch someone who never used',
    story:
      'The mail pilot has never set foot on the carrier. You watch her wait for the sacks to be loaded, to see how it’s done. She just stands there, whistling.',
    body: 'Think of a person you admire who has never used nicotine. They get bad news, wait for trains and finish big jobs like anyone else, and at those moments they do something. It’s so slight that you’ve never noticed: a stretch, a whistle, a look out the window.',
    action: 'Watch or recall how that person spends a pause, and try it on.',
  },
  {
    day: 290,
    technique: 'body',
    minutes: 4,
    title: 'If you stay up for time alone',
    story:
      'The Sleep Quarters have real blankets now, and still you sit up late in the corridor, because it’s the only time when nobody wants you.',
    body: 'When the day belongs to other people, staying up late is an understandable way to get some of it back. You pay for it the next afternoon, though, when you’re frayed and easier to tempt. See if some of that time can come earlier.',
    action:
      'Think of what you stay up late to do, and find it a fifteen-minute slot earlier in the day.',
  },
  {
    day: 291,
    technique: 'environment',
    minutes: 4,
    title: 'Turn out your pockets',
    story:
      'The overalls go in the wash, and you empty all nine pockets onto the table. Seeds, string, chalk, a bolt from Spare. Nothing in the pile came from the carrier.',
    body: 'An archaeologist could tell a lot from what you carry. A year ago the finds would have pointed to one overriding concern, and your clothes may even have been chosen to hold it. Today’s collection describes somebody else, and you can edit the description.',
    action:
      'Empty your bag or pockets, take out what you no longer need and add one thing you’d enjoy, like a paperback.',
  },
  {
    day: 292,
    technique: 'reward',
    minutes: 4,
    story:
      'The sisters are planning six days in the far hills and ask you along. You start working out how you’d manage, and then find there’s nothing to manage.',
    variants: {
      cigarette: {
        title: 'Go where you couldn’t smoke',
        body: 'Without ever saying so, you may have ruled things out because you couldn’t smoke there: the long flight, the retreat, a weekend with those particular relatives. The restriction has been lifted, but old refusals tend to stay on the books until somebody reviews them.',
        action:
          'Think of one thing you avoided because you couldn’t smoke there, and look up what it would take to do it.',
      },
      vape: {
        title: 'Go out without a charger',
        body: 'Your range used to be one battery. Camping, a day on the water or just an unplanned night at a friend’s all needed thinking through. You could now walk out the door with nothing and stay gone as long as you liked.',
        action:
          'Go out for a few minutes carrying as little as you can, and think about where else you could go.',
      },
      oral: {
        title: 'Smile with your whole face',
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
    title: 'What were you putting up with?',
    story:
      'You’ve hated the pump room’s whine since you landed. On the carrier you’d have gone off to the supply deck until you could bear it. Here you raise it at the meeting.',
    body: 'Nicotine can make a bad arrangement just bearable, ten minutes at a time, for years. With it gone, you may have noticed that a job, a commute or a standing obligation really doesn’t suit you. That discomfort is information, and you don’t have to act on it all at once.',
    action:
      'Name one thing you used to endure with nicotine’s help, and one small change you could ask for.',
    reflectionPrompt: 'What would you change if you stopped putting up with it?',
  },
  {
    day: 294,
    technique: 'review',
    minutes: 5,
    title: 'See where your week really went',
    story:
      'The planners laid out neat walkways, and everyone cuts across the bean field anyway. In the end the walkways are moved.',
    body: 'How you spend a week shows what’s getting your attention more truthfully than any plan does. Now that nicotine isn’t setting the schedule, you have more say in it. The things you care about most are often the ones with no slot at all.',
    action:
      'Look back over the week, find something important that got no time and put it in next week’s calendar.',
  },
  {
    day: 295,
    technique: 'identity',
    minutes: 3,
    title: 'What quitting didn’t change',
    story:
      'An old bunkmate lands, and watches you restack the dishes that someone else has just stacked. “Well,” she says, “you haven’t changed.” It’s oddly good to hear.',
    body: 'Lots of people privately fear that quitting will make them dull, or that the wit and the ideas were somehow in the product. You’re in a position to report. The same things make you laugh, presumably, and you have the same opinions about how to load a dishwasher.',
    action: 'List three things about you that came through completely unchanged.',
    reflectionPrompt: 'What were you afraid of losing that you still have?',
  },
  {
    day: 296,
    technique: 'environment',
    minutes: 4,
    title: 'Put a good habit within reach',
    story:
      'You never practiced the fiddle while it lived in its case. Now it hangs where the carrier’s schedule used to, and the neighbors have noticed.',
    body: 'You once ran a flawless system for making sure one thing was always nearby, in every room and every coat. That’s a large part of why you did it so much. The method works equally well for a sketchbook, a harmonica or a bowl of fruit.',
    action: 'Take something you wish you did more, and put it where your nicotine used to live.',
  },
  {
    day: 297,
    technique: 'acceptance',
    minutes: 5,
    title: 'Sit quietly for five minutes',
    story:
      'By general agreement, one hut is left empty, with a bench and a window. People go in for a few minutes and come out looking better.',
    body: 'In the first weeks, five minutes with nothing to do was about the hardest thing anyone could ask of you. Try it again now. Whether you call it prayer, meditation or sitting down, you may find your own company easier than it was.',
    action:
      'Sit in silence for five minutes, returning to your breath or a phrase whenever you drift.',
  },
  {
    day: 298,
    technique: 'identity',
    minutes: 5,
    title: 'Imagine your eightieth birthday',
    story:
      'The man from the ninth lander turns seventy, and everyone makes a speech. He spent forty years on the carrier, and it doesn’t come up once.',
    body: 'Picture a big birthday, decades on, and someone who loves you tapping a glass. They’re unlikely to mention nicotine at all. Quitting will have been one of the things that made room for whatever they do talk about, and you get some say in what that is.',
    action: 'Write two sentences you’d like to hear in a toast on your eightieth birthday.',
    reflectionPrompt: 'What do you hope they say?',
  },
  {
    day: 299,
    technique: 'environment',
    minutes: 5,
    title: 'Improve one shared place',
    story:
      'Nobody asked the keeper to put a handrail by the river steps, and now everybody uses it.',
    body: 'Looking after a shared place, even slightly, turns you from someone passing through into someone who lives there. It gets you up and outside your own head for a bit, too. And it takes about as long as the breaks you used to take.',
    action: 'Tidy, mend or water one thing in a space you share with others.',
  },
  {
    day: 300,
    technique: 'identity',
    minutes: 4,
    title: 'Name your three hundred days',
    story:
      'The vote is held in the crooked hall. “Spareville” gets a worrying amount of support, but in the end the place is named what everyone already calls it: Landfall. You paint the sign.',
    body: 'Three hundred days is long enough to count as a period of your life, like a job or a place you lived. What you call it shapes how you’ll remember it. It could be the time you gave something up, or the time something else began.',
    action: 'Give these months a title, as if they were a chapter in your biography.',
    reflectionPrompt: 'What’s the title, and why?',
  },
];
