import { SOURCES } from '../sources';

export const CHAPTER_4_MISSIONS = [
  {
    day: 91,
    technique: 'planning',
    minutes: 5,
    title: 'The edge of the map',
    body: 'The keeper’s map stops a mile from the airlock. You pack lunch and whistle for Spare. Avoiding risky places was wise at first, and by now it may have left your own map rather small. Some of that ground can be taken back, easiest part first.',
    action:
      'List the places and occasions you’ve been avoiding, and rank them from mild to fierce.',
    reflectionPrompt: 'Which one do you want back first?',
  },
  {
    day: 92,
    technique: 'environment',
    minutes: 3,
    title: 'The table outside',
    body: 'A café table, a park bench or a friend’s porch can hold a craving in perfect condition for months. The first visit back is the strongest, and each one after it is duller. Make that first one short, early in the day and in safe company.',
    action: 'Choose one old spot and arrange a fifteen-minute visit with someone who doesn’t use.',
  },
  {
    day: 93,
    technique: 'planning',
    minutes: 3,
    title: 'Who’s flying at midnight?',
    body: 'The person who makes your plans is sober and rested. The one who has to carry them out at midnight may be neither. A drink can loosen a plan, and plain exhaustion does similar work, so leave that person very simple orders.',
    action:
      'Set a going-home time for your next evening out, and a limit if you drink. Put it in a phone reminder.',
    reflectionPrompt: 'At what point in an evening do your plans get shaky?',
  },
  {
    day: 94,
    technique: 'support',
    minutes: 3,
    variants: {
      cigarette: {
        title: 'The party outside the party',
        body: 'It always seemed the best conversations happened among the smokers. What they had was a small group, a quieter spot and a few minutes with a natural end. Kitchens and hallways offer the same terms, and people are usually glad to be invited.',
        action:
          'Prepare a line for drawing one person aside, such as “It’s loud in here, want to find the snacks?”',
      },
      vape: {
        title: 'Holding a friend’s vape',
        body: '“Can you hold this?” Someone with no pockets goes off to dance, and you’re alone with a working vape for the first time in months. They meant nothing by it. It’s a lot easier to decline the job than to do it well.',
        action:
          'Tell the friend most likely to ask that you’ll carry anything for them except that.',
      },
      oral: {
        title: 'The can goes around',
        body: 'At a cabin, in a locker room or over cards, passing the can is a way of saying you all belong. Waving it off can feel like stepping out of the circle. It helps to have something of your own to send around.',
        action: 'Decide what you’ll bring to share next time, and add it to your shopping list.',
      },
    },
  },
  {
    day: 95,
    technique: 'planning',
    minutes: 3,
    title: 'Know the way back',
    body: 'The first rule in the logbook’s travel section is underlined twice: “Turn around while it’s still easy.” You can go almost anywhere if you’re free to leave. Trouble starts when your ride wants to stay and your resolve went home an hour ago.',
    action: 'For your next event, work out your own way home and the sentence you’ll leave on.',
  },
  {
    day: 96,
    technique: 'planning',
    minutes: 4,
    title: 'Three hours of highway',
    body: 'Long road trips combine monotony with regular stops at places that sell nicotine. Whether you’re driving or riding, the risk gathers at the register, when you’re stiff and bored and want a treat. Arrive there already supplied and you can spend the stop stretching.',
    action:
      'Start a packing note called “Road” with two snacks, a drink and something long to listen to.',
  },
  {
    day: 97,
    technique: 'environment',
    minutes: 3,
    variants: {
      cigarette: {
        title: 'Straight through duty-free',
        body: 'Travel used to mean a last cigarette at the entrance, hours of endurance and a dash for the exit. That’s all gone. What remains is a wall of cartons at a price that feels like earning money, and the idea of bringing some back for a friend.',
        action:
          'Decide now what you’ll do with the spare half hour before your next flight or train.',
      },
      vape: {
        title: 'Nothing to declare',
        body: 'No leaking pod, no checking whether it’s legal where you’re going, no wondering about the detector in the restroom. Traveling without a vape is much simpler. The one tricky spot is the curb on arrival, where everybody else takes theirs out.',
        action:
          'Pick an arrival ritual for your next trip, such as messaging home while you walk on past the curb.',
      },
      oral: {
        title: 'Packing without the math',
        body: 'Days away times cans per day, plus one in case: you could do that math in your sleep. And since you could use in your seat, long flights and train rides are a cue for you in a way other quitters may not expect.',
        action:
          'Put gum and a refillable bottle in your travel bag now, in the pocket where the cans went.',
      },
    },
  },
  {
    day: 98,
    technique: 'acceptance',
    minutes: 3,
    title: 'Standing there with nothing',
    body: 'You’re early, your friend is late and you have no prop. It can feel as though the whole street is wondering what you’re doing. Try to recall a single person you saw waiting yesterday, and you’ll have a fair measure of how closely anyone is watching.',
    action:
      'Wait somewhere public for three minutes with empty hands, spot the best shoes going by and log it as a win.',
    feature: 'logWin',
  },
  {
    day: 99,
    technique: 'support',
    minutes: 3,
    title: 'A new opening line',
    body: 'Asking to borrow some, or comparing brands, was a way to talk to a stranger with no risk at all. If rooms of new people feel harder now, that’s a tool you’ve lost. Any small request or remark about the shared situation does the same work.',
    action:
      'Ask one person a low-stakes question today, such as what they ordered or what the dog is called.',
  },
  {
    day: 100,
    technique: 'reward',
    minutes: 5,
    title: 'Build a cairn',
    body: 'On a rise above the base you pile up a hundred stones, one for each day. It takes much longer than you expected, which is the point. Spare contributes a bolt. A number on a screen is easy to shrug at until you see it as a heap.',
    action: 'Count out a hundred of something, like rice grains or coins, and photograph the pile.',
    reflectionPrompt: 'Which of the hundred days was the heaviest?',
  },
  {
    day: 101,
    technique: 'routine',
    minutes: 3,
    title: 'Between courses',
    body: 'Meals out have gaps that meals at home don’t: after ordering, before dessert, the long wait for the check. You may have spent those half absent, working out when you could next use. Now you’re there for the part where people start saying interesting things.',
    action:
      'Think of one question you’d really like to ask the next person you eat with, and save it.',
  },
  {
    day: 102,
    technique: 'body',
    minutes: 3,
    title: 'The morning after',
    body: 'You got through the big night, and the next day you’re wrung out and off guard. A hangover or a short sleep can feel remarkably like withdrawal, with the same headache and the same sense that something would fix it. Food, water and an early night are the things to try.',
    action:
      'Set aside a recovery breakfast that keeps in the cupboard, and label it for that purpose.',
  },
  {
    day: 103,
    technique: 'planning',
    minutes: 3,
    title: 'Vacations count',
    body: 'Away from home, ordinary rules feel suspended, and it seems you could use for a week and leave it at the hotel. Dependence doesn’t know where it is. It will be on the same trip back as you, and it’ll want to stop at a store.',
    action: 'Write an if-then plan for the first evening of your next trip.',
    feature: 'ifThenPlans',
  },
  {
    day: 104,
    technique: 'acceptance',
    minutes: 4,
    title: 'Delayed until further notice',
    body: 'A rockfall blocks the track, and there’s nothing to do but sit while Spare looks for a way around. Waits of unknown length are their own kind of trigger, since using felt like doing something. It helps to stop checking and declare the time yours.',
    action:
      'Try one of the games for a few minutes, and appoint it your official pastime for delays.',
    feature: 'games',
  },
  {
    day: 105,
    technique: 'routine',
    minutes: 3,
    title: 'A bedtime that travels',
    body: 'Your first night in a tent makes you appreciate the Sleep Quarters. Many of your new habits are attached to your own rooms, and in a guest bed or a motel they can simply fail to load. One portable piece will bring the others to mind.',
    action:
      'Choose a part of your evening routine that fits in a toiletry bag, and put a spare in there.',
  },
  {
    day: 106,
    technique: 'body',
    minutes: 3,
    title: 'Tied, two minutes left',
    body: 'Suspense is hard on a quitter. Whether it’s a penalty kick, an election or a season finale, your body gears up for action and then has to sit there. The urge is mostly that surplus looking for an outlet. Spectators are allowed to pace and shout.',
    action:
      'Put something you can wring, like a scarf or a cushion, where you watch, and test it on a tense clip.',
  },
  {
    day: 107,
    technique: 'planning',
    minutes: 4,
    title: 'Seventeen again',
    body: 'Go back to where you grew up, or sit down with the people who raised you, and years can fall off in minutes. Old roles come with old escapes. Before the next visit, find a respectable reason to leave the house for a quarter of an hour.',
    action: 'Pick the errand you’ll volunteer for at family gatherings.',
    reflectionPrompt: 'Who or what makes you want to slip away?',
  },
  {
    day: 108,
    technique: 'planning',
    minutes: 3,
    variants: {
      cigarette: {
        title: 'Cigars and other cousins',
        body: 'A cigar at a celebration or a hookah on a night out can seem like a different category, since it isn’t a cigarette. It’s tobacco smoke with nicotine in it, and your brain will recognize the family at once. Settle the question before somebody’s proud uncle is asking.',
        action: 'Write down everything your quit covers, including the things you never used.',
      },
      vape: {
        title: '“It’s not a vape, though”',
        body: 'Sooner or later you’ll be offered a pouch, a hookah or a cigarette, with the argument that those weren’t what you quit. They all carry nicotine, and smoke is the one to stay farthest from. Treatment from a pharmacist is a separate matter.',
        action: 'Practice an answer that covers them all: “No thanks, I’m done with all of those.”',
        source: SOURCES.vapingToSmoking,
      },
      snus: {
        title: 'The all-white loophole',
        body: 'Tobacco-free pouches get pitched to former snus users as hardly the same thing. They go in the same place and deliver the same drug in a cleaner shirt. Your lip would pick up exactly where it left off.',
        action: 'Decide what you’ll say when someone tells you there’s no tobacco in theirs.',
      },
      pouch: {
        title: 'Someone else’s kind of can',
        body: 'On a trip or a job site you may meet snus, dip or a borrowed vape, and curiosity will point out that you never had a problem with those. Your problem was with the ingredient they share. The packaging was incidental.',
        action:
          'List the nicotine products you might be curious about, and cross each one out by hand.',
      },
    },
  },
  {
    day: 109,
    technique: 'reward',
    minutes: 5,
    title: 'What to do with a view',
    body: 'You come over a rise and there’s a lake, perfectly still, with the ringed planet lying in it. Your hand goes to your pocket. Beaches, summits and campfires used to get marked that way, and it gave you a reason to stay five minutes. Stay anyway.',
    action:
      'Find something worth looking at and keep looking until you’ve noticed three things you missed at first.',
    reflectionPrompt: 'What did you see by staying?',
  },
  {
    day: 110,
    technique: 'support',
    minutes: 3,
    title: 'Weddings are very long',
    body: 'Big occasions run for ten hours, with free drinks, high feeling and people you last saw when you all used. Even guests who quit years ago turn up outside at midnight. An ally who knows your situation is worth more there than any amount of resolve.',
    action:
      'Think of your next big event and pick the person you’ll ask to stick with you late in the evening.',
  },
  {
    day: 111,
    technique: 'reward',
    minutes: 5,
    title: 'Invent your usual',
    body: 'Whether you drink sometimes or never, it helps to have an alcohol-free order you’d choose on its merits. The good ones have some bite, from ginger, tonic, citrus or even a little chili, and that slows you down. They also give your hand something cold to hold all night.',
    action:
      'Mix a sharp alcohol-free drink from what you have, and give it a name you could order it by.',
  },
  {
    day: 112,
    technique: 'identity',
    minutes: 4,
    title: 'Nobody would know',
    body: 'In a survey hut at the valley’s far end you reach the logbook’s last entry. “Day 112. Doing fine. Might answer the carrier, just to say so.” The rest is blank. Being alone and far from home makes a slip seem free, as though only witnesses made it count.',
    action: 'Write down the reason you’d stay quit even if no one could ever find out.',
    reflectionPrompt: 'Which reason holds when nobody’s watching?',
  },
  {
    day: 113,
    technique: 'environment',
    minutes: 3,
    title: 'After the guests leave',
    body: 'When people come over, the risky moment is often the cleanup. You’re tired and pleased, the place is quiet, and somebody has left their nicotine on the arm of the couch. Keeping it safe for them until next week is a kindness you can skip.',
    action:
      'Make a house rule for anything left behind, and tell your most forgetful friend what it is.',
  },
  {
    day: 114,
    technique: 'body',
    minutes: 3,
    title: 'Too loud, too many',
    body: 'Concerts, markets and packed rooms can fill you to the brim. Nicotine used to give you a small private bubble in the middle of them. If you get a sudden urge in a crowd, see whether two minutes of quiet answers it.',
    action:
      'Put earplugs or earbuds in the jacket you go out in, and try two minutes of silence with them now.',
  },
  {
    day: 115,
    technique: 'planning',
    minutes: 3,
    title: 'Weather you haven’t met',
    body: 'You’ve only been quit for a season or so. Somewhere ahead is the first warm evening, the first frost or the first rain on hot pavement, with a craving folded inside like a receipt in last year’s coat. It’s much less alarming when you’ve seen it coming.',
    action:
      'Name the weather you most associate with using, and plan something else to greet it with.',
    reflectionPrompt: 'What kind of day still belongs to nicotine?',
  },
  {
    day: 116,
    technique: 'review',
    minutes: 3,
    title: 'What else lowers the shields',
    body: 'Alcohol gets the warnings, but anything that makes you care less for a few hours can do the same. That might be cannabis, which is sometimes mixed with tobacco, or a night of gambling, or one particular friend. You probably thought of yours while reading that.',
    action:
      'Name it, and set one condition for the next time, such as who’s there or when you leave.',
    reflectionPrompt: 'What lowers your guard, and what’s your condition?',
  },
  {
    day: 117,
    technique: 'reward',
    minutes: 3,
    title: 'Stay for the whole thing',
    body: 'Think of the movies, ceremonies and long conversations where part of you was counting down to the next dose, or wondering where to get rid of the last. That background timer took up room. You can now sit through three hours and be there for all of them.',
    action:
      'Choose something long you’d like to be absorbed in. If it needs a ticket, let your savings cover it.',
    feature: 'savingsGoal',
  },
  {
    day: 118,
    technique: 'environment',
    minutes: 10,
    title: 'A place with no history',
    body: 'Taking a new way home, you hear water, and follow it to a river nobody has named. There are spots like that within ten minutes of your door, where you have never once used nicotine. They’re restful in a way you have to feel to believe.',
    action:
      'Go down a street or into a building you’ve never tried, or find one on a map for tomorrow.',
  },
  {
    day: 119,
    technique: 'routine',
    minutes: 3,
    title: 'Reentry',
    body: 'Coming home has its own dip. The trip is over, the fridge is empty and you’ve been so good that surely you’re owed something. People who were careful all week can come undone between the station and the front door. Leave yourself a welcome.',
    action: 'Hide a small treat at home, to be opened only when you get back from somewhere.',
  },
  {
    day: 120,
    technique: 'review',
    minutes: 5,
    title: 'Ink in the map',
    body: 'Back at the base you spread out the map and draw in the lake, the hut and the river. The seedling has put out four leaves in your absence. Your own territory has grown this month as well, and it’s fine if a corner is still marked “not yet.”',
    action:
      'Sketch your world as a rough map, shading where you’re at ease and flagging where you aren’t.',
    reflectionPrompt: 'Where can you go now that you couldn’t a month ago?',
  },
];
