import { SOURCES } from '../sources';

export const CHAPTER_6_MISSIONS = [
  {
    day: 151,
    technique: 'routine',
    minutes: 5,
    title: 'Start something growing',
    story:
      'The heat comes on under the greenhouse’s back benches, where nothing has grown yet. You carry in the seedling, which has outgrown its mug, and sow everything left in the envelope.',
    body: 'A plant asks for a minute of attention at regular intervals, and it gives you a reason to get up, wander over and check. If you miss having a small thing to go and do, this one costs almost nothing and has something to show for it.',
    action:
      'Stand a scallion root or a cutting in a glass of water, or adopt a plant you already own.',
  },
  {
    day: 152,
    technique: 'body',
    minutes: 5,
    title: 'Pick a scent for calm moments',
    story:
      'The first thing up is basil. You brush it with your sleeve by accident and stand there, breathing, with the watering can running onto the floor.',
    body: 'Smells keep their memories well, which is why a whiff of your old brand can still stop you in the street. The same wiring is available for better uses. A scent you keep for calm moments may, with repetition, start to bring a little of the calm along.',
    action:
      'Pick a soap, spice or leaf you love, and breathe it in during a peaceful minute today.',
  },
  {
    day: 153,
    technique: 'reward',
    minutes: 5,
    title: 'List twenty small pleasures',
    story:
      'Twenty kinds of seedling are showing, and you can name four. You label the others by what you hope they are.',
    body: 'Nicotine was so convenient that other enjoyments may have gone out of business around it. A life with only one treat is easy to tempt. The first five items on today’s list will be obvious, and the interesting ones start at around twelve, when you have to think.',
    action: 'List twenty things you enjoy that take under ten minutes, and do one.',
    reflectionPrompt: 'Which ones had you forgotten?',
  },
  {
    day: 154,
    technique: 'body',
    minutes: 5,
    story:
      'You carry sacks of river mud up to the greenhouse all morning. It’s only at lunch that you realize you were singing on the steep part.',
    variants: {
      cigarette: {
        title: 'Use the extra breath',
        body: 'Coughing tends to ease over the first nine months after smoking, and many people find they have breath to spare. Habits formed around the old limit, like always taking the elevator or mouthing the words, can outlast it. Find out where the edge is now.',
        action:
          'Sing a whole song at full volume, or take a hill you usually avoid at a comfortable pace.',
        source: SOURCES.nhsTimeline,
      },
      vape: {
        title: 'Enjoy the end of a workout',
        body: 'If you used to vape between sets or the second a workout ended, exercise can still feel unfinished without it. There’s a pleasant glow that comes a few minutes after effort, and you may have been crediting the vape for it. See what it’s like by itself.',
        action:
          'Move in any way that’s safe for you until you feel warm, then sit and pay attention until your pulse has settled.',
      },
      oral: {
        title: 'Get back to your sport',
        body: 'Golf, hockey, fishing, lifting: plenty of pastimes come with a can in the bag, and you may have been staying away from yours. It would be a shame to lose the sport along with the habit. Expect the first outing to feel odd and the third to feel normal.',
        action:
          'Get out the gear for an activity you’ve neglected, check its pockets and pick a day.',
      },
    },
  },
  {
    day: 155,
    technique: 'reward',
    minutes: 5,
    title: 'Get a kick from food',
    story:
      'Things grow absurdly fast in river mud, and the radishes are the first to be ready. After so many mild ration crops, the heat of one makes your eyes water. You have six.',
    body: 'Nicotine came with a small physical jolt, and a day without any can seem bland. The produce aisle and the spice rack are full of them: raw ginger, grapefruit, horseradish, chili. There are probably a few that you’ve never given a fair try.',
    action: 'Taste something sharp, bitter or fiery that you’d normally pass over.',
  },
  {
    day: 156,
    technique: 'routine',
    minutes: 8,
    title: 'Make something with your hands',
    story:
      'The beans need something to climb. You get out the keeper’s old fidgeting cord, and by bedtime you’ve knotted it into a net.',
    body: 'Clicking a pen got your hands through the emergency. They’re capable of more, and there’s a particular quiet that comes from work like kneading, knotting, mending or folding. It lasts longer than fidgeting does, and at the end there’s an object.',
    action: 'Learn one knot or fold one paper animal, and leave it where you’ll see it.',
  },
  {
    day: 157,
    technique: 'body',
    minutes: 4,
    title: 'Start tracking your strength',
    story:
      'You mark the tallest bean’s height on the doorframe every morning. Beside it, a bit shyly, you start recording how many sacks you can lift.',
    body: 'Quitting is measured in things not done, which can get unsatisfying. Strength is a nice contrast, since you do something and within weeks can do more of it. The starting figure doesn’t matter at all. A low one just makes for a better graph.',
    action:
      'Count how many chair rises, wall push-ups or arm raises you can do comfortably, and write it down with the date.',
    reflectionPrompt: 'Which movement, and how many?',
  },
  {
    day: 158,
    technique: 'planning',
    minutes: 4,
    title: 'Something to look forward to',
    story:
      'There’s a green tomato the size of a pea. You visit it four times a day, and you can’t remember when you last looked forward to anything so much.',
    body: 'Whatever else it did, nicotine meant there was always something coming in the next hour. People often miss the looking forward more than the thing. Anticipation is free and can be manufactured, provided you schedule the pleasure far enough ahead to enjoy the wait.',
    action: 'Arrange one small good thing for tonight and another for next week.',
  },
  {
    day: 159,
    technique: 'reward',
    minutes: 5,
    title: 'Find something funny',
    story:
      'Put in charge of irrigation, Spare has been faithfully watering your other boots for a week. You laugh until you have to sit down on a sack.',
    body: 'Self-improvement can make a person awfully solemn, and you’ve been at it for a while. It’s hard to crave anything in the middle of a real laugh. Know where to find one in a hurry, the same way you know where the gum is.',
    action: 'Find the clip, page or old message that always gets you, and send it to someone.',
  },
  {
    day: 160,
    technique: 'medication',
    minutes: 4,
    story:
      'You go down the benches turning over every leaf, though nothing looks wrong. Under one you find three aphids. Next week it would have been three hundred.',
    variants: {
      cigarette: {
        title: 'Book a routine checkup',
        body: 'If you used to put off the doctor to avoid the smoking conversation, it goes very differently now. Your history still matters, and depending on your age and how long you smoked, there may be checks worth having. Any regular medicines might be due for a review too.',
        action:
          'Write down how many years you smoked and how much, and request a routine appointment.',
      },
      vape: {
        title: 'Tell your doctor you vaped',
        body: 'Medical forms often ask only about smoking, so your clinician may never have known that you vaped. The long-term effects are still being studied, which is a good reason to have the dates in your file. Bring up any chest or throat symptom that has hung around.',
        action: 'Note when you started and stopped vaping, and save it for your next appointment.',
        source: SOURCES.vapingAirways,
      },
      oral: {
        title: 'Check your blood pressure',
        body: 'You might assume blood pressure drops after quitting. In one small study of people who stopped snus or pouches, it rose slightly, as did weight. That’s no reason to go back, and it is a good reason to know your own number.',
        action: 'Find a pharmacy or clinic where you can have your blood pressure taken this week.',
        source: SOURCES.bloodPressure,
      },
    },
  },
  {
    day: 161,
    technique: 'routine',
    minutes: 6,
    title: 'Give yourself a small ritual',
    story:
      'There’s enough mint for tea. You pick five leaves, warm the pot, time it to the second and become unbearable on the subject.',
    body: 'Using had its equipment, a right way to do it and a sequence your hands knew by heart. People like rituals, and gum never really offered one. Making tea properly, shining shoes or grinding coffee has the same pleasing fuss, with tools to get particular about.',
    action: 'Prepare one drink today as slowly and exactly as if you were being graded.',
  },
  {
    day: 162,
    technique: 'identity',
    minutes: 5,
    title: 'What did you love as a kid?',
    story:
      'Kneeling in the dirt, you remember being nine and running a hospital for snails. You hadn’t thought about it once in all your years aboard.',
    body: 'There was a time when you got through every day without nicotine and never gave it a thought. You were nine, say, and busy with something. Whatever absorbed you then is a decent clue to what would absorb you now, allowing for knees.',
    action: 'Spend five minutes on something you loved as a child, or find out where adults do it.',
    reflectionPrompt: 'What could you do for hours back then?',
  },
  {
    day: 163,
    technique: 'body',
    minutes: 4,
    title: 'Be kind to your body',
    story:
      'You oil the trowel and hang it up carefully, as always. Then you look at your cracked hands, and go back for a little of the oil.',
    body: 'Health advice tends to discuss your body as a list of things that might go wrong. Meanwhile it has carried you through withdrawal and kept everything running without being asked. People look after what they’re fond of, and fondness can start with simple maintenance.',
    action: 'Give your hands or feet four unhurried minutes with warm water or lotion.',
  },
  {
    day: 164,
    technique: 'reward',
    minutes: 3,
    title: 'Savor the first three bites',
    story:
      'One tomato has ripened. You cut it in quarters, get out the good plate and make it last a quarter of an hour.',
    body: 'Most of the pleasure in anything comes near the beginning. It’s easy to miss if you’re already thinking about the next one, and frequent doses of nicotine teach exactly that habit. Slowing down for the first few moments gets you more from the same treat.',
    action: 'Take something you love to eat and put it down between each of the first three bites.',
  },
  {
    day: 165,
    technique: 'environment',
    minutes: 5,
    title: 'Get to know a bird or a tree',
    story:
      'Something has come up between the benches that wasn’t in the envelope. It’s blue, it folds when you cough and the manual has never heard of it.',
    body: 'Some bird, tree or stubborn weed has been living alongside you for years without an introduction. Once you know a thing’s name you start seeing it everywhere, and idle minutes outdoors acquire a point. Those are the same minutes that used to need filling.',
    action: 'Identify one living thing near your door that you can’t currently name.',
    reflectionPrompt: 'Who did you meet?',
  },
  {
    day: 166,
    technique: 'review',
    minutes: 4,
    title: 'Wanting isn’t liking',
    story:
      'You never feel like going down to the lake, and you have never once been sorry you went. You write LAKE on the calendar, under Thursday.',
    body: 'Wanting something and liking it can come apart. By the end you may have wanted nicotine fiercely and liked it only a little. The reverse exists too: swims, early nights and certain friends that you never feel like and always enjoy. Those need to be put on the calendar.',
    action: 'Name one thing you like more than you want, and schedule it.',
    reflectionPrompt: 'What do you never crave and always enjoy?',
  },
  {
    day: 167,
    technique: 'routine',
    minutes: 6,
    title: 'Get back into a book',
    story:
      'A detective novel has been propping up the potting bench. You swap in a brick, read one page standing up and are still there when the lamps click off.',
    body: 'Reading is often a casualty of early quitting, when attention won’t stay on the line, and some people never check whether it came back. That fog has had months to lift. Choose something with a plot and no improving qualities whatsoever.',
    action: 'Read or listen to the first pages of a book, with your phone’s alerts off.',
  },
  {
    day: 168,
    technique: 'support',
    minutes: 3,
    title: 'Find someone to move with',
    story:
      'You’d have skipped your walk, but Spare is waiting at the airlock at eight, as it is every day, facing the door.',
    body: 'It’s easy to cancel on yourself and awkward to cancel on a person already standing outside in their sneakers. Moving with company also builds a friendship that has never had nicotine in it, and you may be a little short of those.',
    action: 'Invite someone for a walk, a swim or a class, and name the day.',
  },
  {
    day: 169,
    technique: 'body',
    minutes: 5,
    title: 'Comfort yourself with warmth',
    story:
      'You’ve started taking your breaks in the greenhouse, just for the heat of the lamps on the back of your neck.',
    body: 'Sometimes an urge is just a wish to be soothed, with no reason you could name. Arguing with it doesn’t get far, because comfort is physical before it’s anything else. Warmth or weight will often do what reasoning can’t.',
    action: 'Try a warm shower, a warm cloth over your eyes or the heaviest blanket you own.',
  },
  {
    day: 170,
    technique: 'reward',
    minutes: 4,
    story:
      'The mail rocket brings a seed catalog and a card from the flight desk’s dentist. You read the catalog twice before you get around to the card.',
    variants: {
      cigarette: {
        title: 'Get the smoke stains cleaned off',
        body: 'Having smoke stains cleaned off your teeth used to be like washing a car in a dust storm. Now the result would stay. A dental visit is also a chance to have your mouth and gums looked over by someone who knows you smoked.',
        action:
          'Book a cleaning, or look up a low-cost dental clinic and treat yourself to a new toothbrush.',
      },
      vape: {
        title: 'If you miss choosing flavors',
        body: 'Part of vaping was the browsing: a wall of colors, a small decision and something new to unwrap. That pleasure has nothing to do with nicotine, and you may have gone months without it. Libraries, seed racks and international grocery stores all have a wall like that.',
        action:
          'Find a shelf with too many cheap or free options, and pick one purely by its looks.',
      },
      snus: {
        title: 'Have your gumline checked',
        body: 'Where snus has pushed the gum back, it won’t regrow, but a dentist can record where it stands and help you protect what’s there. They can also take off old stains, which now have no way of returning. Tell them which side you used.',
        action: 'Book a dental visit, or find a low-cost clinic, and mention your years of snus.',
        source: SOURCES.gumRecession,
      },
      pouch: {
        title: 'Tell your dentist about pouches',
        body: 'Pouches don’t stain much, so a dentist may never have guessed, and they’re new enough that the forms rarely ask. Pointing out where yours sat gets that patch of gum a proper look and gives you a baseline for later years.',
        action:
          'Schedule a dental check, or add “used pouches, this side” to your notes for the next one.',
      },
    },
  },
  {
    day: 171,
    technique: 'acceptance',
    minutes: 5,
    title: 'Draw something badly',
    story:
      'Trying to identify your first seedling, you sit down to sketch it, and notice for the first time that the leaves have tiny teeth.',
    body: 'Drawing makes you look at a thing closely without judging it or wanting anything from it. That’s the same skill that gets you through an urge, and it’s more fun to practice on a mug or a houseplant. The drawing itself doesn’t matter at all.',
    action: 'Draw something in front of you for three minutes without looking at the paper.',
  },
  {
    day: 172,
    technique: 'review',
    minutes: 4,
    title: 'Trim a habit that has spread',
    story:
      'Everything you sowed came up, and the mint is making a bid for the whole bench. You give it a pot of its own, with walls.',
    body: 'Of the habits you took up in place of nicotine, one may have grown further than you meant, whether that’s caffeine, scrolling, shopping or a game. It did a useful job, and you don’t have to give it up. A limit is often enough.',
    action: 'Pick the substitute that has grown most and set it one boundary for this week.',
    reflectionPrompt: 'Which replacements do you want to keep?',
  },
  {
    day: 173,
    technique: 'support',
    minutes: 3,
    title: 'Get closer to someone',
    story:
      'Spare has taken to leaning against your leg while you read. In the old days you’d have had to get up by now. Your foot goes to sleep, and you let it.',
    body: 'Using often comes with small evasions, like turning your head, keeping a hug short or slipping off just when things got cozy. You may still be keeping that distance out of habit. There’s nothing to hide or go take care of now, so you can stay put.',
    action: 'Give a person or an animal who’d welcome it a longer hug or a closer seat than usual.',
  },
  {
    day: 174,
    technique: 'reward',
    minutes: 3,
    title: 'Invent your own badge',
    story:
      'You hold a produce show and win every class. The prize you’re proudest of goes to a bean that got stepped on and came back.',
    body: 'The app can count days and money, but it wasn’t there for the night you sat outside the store and then went home. Your hardest achievement is probably one that no rule could detect. It should have a name, at least.',
    action: 'Look through your badges, then invent the one that’s missing.',
    reflectionPrompt: 'What’s it called, and what did you do to earn it?',
    feature: 'badges',
  },
  {
    day: 175,
    technique: 'body',
    minutes: 4,
    title: 'Dance to one song',
    story:
      'Someone on the radio says that plants like music. You turn it up for their sake. Spare revolves slowly, and one thing leads to another.',
    body: 'Exercise has a way of turning into homework. Dancing in the kitchen counts all the same, needs no shoes and can be done from a chair. A song is also a handy length of time to keep a craving waiting.',
    action: 'Put on something you loved at fifteen and move until it ends.',
  },
  {
    day: 176,
    technique: 'reward',
    minutes: 4,
    title: 'Use the thing you’re saving',
    story:
      'You brought one bar of really good soap down from the carrier and have been saving it ever since. It’s an ordinary Wednesday. You unwrap it.',
    body: 'Most homes have a candle too nice to burn, a notebook too nice to write in or a shirt waiting for an occasion. You spent freely on nicotine every ordinary day without asking if the day deserved it. Extend the same generosity to things you actually like.',
    action: 'Get out something you’ve been saving for a special occasion and use it today.',
  },
  {
    day: 177,
    technique: 'identity',
    minutes: 2,
    title: 'Take the compliment',
    story:
      'The flight desk has seen your greenhouse from orbit and calls to say it’s a marvel. You start to explain about the aphids, then stop and say thank you.',
    body: 'When someone says well done, you may hear yourself reply that you should never have started, or that it’s too soon to say. It feels like modesty, or like not tempting fate. But you’re listening too, and you keep hearing that this doesn’t count.',
    action: 'Practice aloud: “Thanks. It was hard, and I’m pleased.” Then add nothing.',
    reflectionPrompt: 'What are you proud of, with no disclaimers?',
  },
  {
    day: 178,
    technique: 'environment',
    minutes: 5,
    title: 'Step out and look at the night',
    story:
      'The plants need a few hours of dark, so you climb onto the roof to unroll the shades. Straight overhead, where the blue is deepest, some stars are holding out. It takes you a while to find the carrier among them.',
    body: 'For many people, a last dose at the door or the window was the only time they stood still and looked at the night. It’s easy to lose that along with the habit. The cool air and the quiet are still out there.',
    action: 'After dark, step outside or open a window, and stay until your eyes adjust.',
  },
  {
    day: 179,
    technique: 'planning',
    minutes: 4,
    title: 'Plan your half-year celebration',
    story:
      'You count the heads of lettuce and circle tomorrow on the calendar. There’s no tablecloth, so you iron a piece of the lander’s parachute.',
    body: 'You’re almost at half a year. Milestones that aren’t planned for tend to pass in a blur of errands, leaving a faint feeling that all this effort goes unpaid. Yours doesn’t have to be grand, as long as it wouldn’t have happened otherwise.',
    action:
      'Look over your milestones, decide how you’ll mark half a year and make the first arrangement.',
    feature: 'milestones',
  },
  {
    day: 180,
    technique: 'reward',
    minutes: 5,
    title: 'Six months: what has grown?',
    story:
      'Everything in tonight’s salad came out of the envelope. Only the first seedling has produced nothing, and you finally match its leaf in the manual. It’s a pear tree, years from fruit. Apparently you’re staying.',
    body: 'Some rewards of quitting came quickly, like the money and not having to run out for more. Others are slow, and they only make sense if you expect to stay quit. If you’ve started making plans of that kind, you already believe it.',
    action:
      'Eat something fresh and think of one thing you’ve begun that will take years to pay off.',
    reflectionPrompt: 'What do you enjoy now that you didn’t six months ago?',
  },
];
