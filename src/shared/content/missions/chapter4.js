import { SOURCES } from '../sources';

export const CHAPTER_4_MISSIONS = [
  {
    day: 91,
    technique: 'planning',
    minutes: 5,
    title: 'List what you’ve been avoiding',
    story:
      'The keeper’s map stops a mile from the airlock. Beyond that she has written “probably more of this.” You pack lunch and whistle for Spare.',
    body: 'Staying away from risky places was wise at first. Kept up for too long, it can leave your life smaller than it was when you used, and that makes quitting feel like a loss. You can start taking those places back, easiest first.',
    action:
      'List the places and occasions you’ve been avoiding, and rank them from easiest to hardest.',
    reflectionPrompt: 'Which one do you want back first?',
  },
  {
    day: 92,
    technique: 'environment',
    minutes: 3,
    title: 'Revisit an old spot',
    story:
      'A mile out is a bench with a perfect view of the carrier. You sit on it for one minute with Spare beside you. On the way home you manage five.',
    body: 'A café table, a park bench or a friend’s porch can hold a craving in perfect condition for months. The first visit back is the strongest, and each one after it is duller. Make that first one short, early in the day and in safe company.',
    action: 'Choose one old spot and arrange a fifteen-minute visit with someone who doesn’t use.',
  },
  {
    day: 93,
    technique: 'planning',
    minutes: 3,
    title: 'Set your limits before going out',
    story:
      'You meant to turn back at six. At ten, worn out and far from home, you find yourself thinking that the ravine looks jumpable. Spare declines to follow.',
    body: 'The person who makes your plans is sober and rested. The one who has to carry them out at midnight may be neither. A drink can loosen a plan, and plain exhaustion does similar work, so leave that person very simple orders.',
    action:
      'Set a going-home time for your next evening out, and a limit if you drink. Put it in a phone reminder.',
    reflectionPrompt: 'At what point in an evening do your plans get shaky?',
  },
  {
    day: 94,
    technique: 'support',
    minutes: 3,
    story:
      'Three pilots from distant outposts hold a weekly card game by radio. They deal you in. You lose steadily and have a wonderful time.',
    variants: {
      cigarette: {
        title: 'Good talk without the smoke',
        body: 'It always seemed the best conversations happened among the smokers. What they had was a small group, a quieter spot and a few minutes with a natural end. Kitchens and hallways offer the same terms, and people are usually glad to be invited.',
        action:
          'Prepare a line for drawing one person aside, such as “It’s loud in here, want to find the snacks?”',
      },
      vape: {
        title: 'Don’t hold a friend’s vape',
        body: '“Can you hold this?” Someone with no pockets goes off to dance, and you’re alone with a working vape for the first time in months. They meant nothing by it. It’s a lot easier to decline the job than to do it well.',
        action:
          'Tell the friend most likely to ask that you’ll carry anything for them except a vape.',
      },
      oral: {
        title: 'When the can goes around',
        body: 'At a cabin, in a locker room or over cards, passing the can is a way of saying you all belong. Waving it off can feel like stepping out of the circle. It helps to have something of your own to send around.',
        action: 'Decide what you’ll bring to share next time, and add it to your shopping list.',
      },
    },
  },
  {
    day: 95,
    technique: 'planning',
    minutes: 3,
    title: 'Have your own way home',
    story:
      'The keeper wrote two rules on the back of her map. The first is underlined: “Turn around while it’s still easy.” The second is “Bring more socks.”',
    body: 'You can go almost anywhere if you’re free to leave. The trouble starts when you’ve had enough, your ride wants to stay, and there’s another hour to fill among people who are using. Sort out your exit before you arrive.',
    action: 'For your next event, work out your own way home and the sentence you’ll leave on.',
  },
  {
    day: 96,
    technique: 'planning',
    minutes: 4,
    title: 'Pack for a long drive',
    story:
      'The salt flat takes three hours to cross and looks the same throughout. By the middle you’d pay anything for anything. Luckily there’s no store.',
    body: 'Long road trips combine monotony with regular stops at places that sell nicotine. Whether you’re driving or riding, the risk gathers at the register, when you’re stiff and bored and want a treat. Arrive there already supplied and you can spend the stop stretching.',
    action:
      'Start a packing note called “Road” with two snacks, a drink and something long to listen to.',
  },
  {
    day: 97,
    technique: 'environment',
    minutes: 3,
    story:
      'You lay out your gear for a longer trip. It all fits in one bag, and you keep looking around for whatever used to take up the other one.',
    variants: {
      cigarette: {
        title: 'Walk past the duty-free',
        body: 'Travel used to mean a last cigarette at the entrance, hours of endurance and a dash for the exit. That’s all gone. What remains is a wall of cartons at a price that feels like earning money, and the idea of bringing some back for a friend.',
        action:
          'Decide now what you’ll do with the spare half hour before your next flight or train.',
      },
      vape: {
        title: 'Travel without a vape',
        body: 'No leaking pod, no checking whether it’s legal where you’re going, no wondering about the detector in the restroom. Traveling without a vape is much simpler. The one tricky spot is the curb on arrival, where everybody else takes theirs out.',
        action:
          'Pick an arrival ritual for your next trip, such as messaging home while you walk on past the curb.',
      },
      oral: {
        title: 'Pack without counting cans',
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
    title: 'Wait with empty hands',
    story:
      'Spare is late at the meeting rock. You stand there with your hands hanging, feeling conspicuous, on a plain where you’re the only person for a hundred miles.',
    body: 'You’re early, your friend is late and you have no prop. It can feel as though the whole street is wondering what you’re doing. Try to recall a single person you saw waiting yesterday, and you’ll have a fair measure of how closely anyone is watching.',
    action:
      'Wait somewhere public for three minutes with empty hands, spot the best shoes going by and log it as a win.',
    feature: 'logWin',
  },
  {
    day: 99,
    technique: 'support',
    minutes: 3,
    title: 'Break the ice without nicotine',
    story:
      'There’s a new voice on the radio, and you can’t think how to begin. In the end you ask what the weather’s like there. “Sunrise,” he says. You tell him it’s the same here, and after that it’s easy.',
    body: 'Asking to borrow some, or comparing brands, was a way to talk to a stranger with no risk at all. If rooms of new people feel harder now, that’s a tool you’ve lost. Any small request or remark about the shared situation does the same work.',
    action:
      'Ask one person a low-stakes question today, such as what they ordered or what the dog is called.',
  },
  {
    day: 100,
    technique: 'reward',
    minutes: 5,
    title: 'See what a hundred looks like',
    story:
      'On a rise above the base you pile up a hundred stones, one for each day. It takes much longer than you expected. Spare contributes a bolt, and the first three birds you’ve seen here come to inspect it.',
    body: 'A number on a screen is easy to shrug at. Each of these days had a morning, several meals and an evening in it, and some of them were very long. It’s worth seeing them all in one heap, at least once.',
    action: 'Count out a hundred of something, like rice grains or coins, and photograph the pile.',
    reflectionPrompt: 'Which of the hundred days was the heaviest?',
  },
  {
    day: 101,
    technique: 'routine',
    minutes: 3,
    title: 'Enjoy a whole meal out',
    story:
      'You cook your first meal on the camp stove, one pan at a time. In the long wait between the beans and the tea, you watch a herd of something small cross the valley behind its own long shadows.',
    body: 'Meals out have gaps that meals at home don’t: after ordering, before dessert, the long wait for the check. You may have spent those half absent, working out when you could next use. Now you’re there for the part where people start saying interesting things.',
    action:
      'Think of one question you’d really like to ask the next person you eat with, and save it.',
  },
  {
    day: 102,
    technique: 'body',
    minutes: 3,
    title: 'Plan for the morning after',
    story:
      'The card game ran until four. You wake with a head full of gravel and the conviction that only the carrier could fix it. Pancakes fix it.',
    body: 'You got through the big night, and the next day you’re wrung out and off guard. A hangover or a short sleep can feel remarkably like withdrawal, with the same headache and the same sense that something would fix it. Food, water and an early night are the things to try.',
    action:
      'Set aside a recovery breakfast that keeps in the cupboard, and label it for that purpose.',
  },
  {
    day: 103,
    technique: 'planning',
    minutes: 3,
    title: 'Stay quit on vacation',
    story:
      'You’re two days from the outpost, and surely its rules don’t reach this far. You look up. The carrier is exactly as close as it is at home.',
    body: 'Away from home, ordinary rules feel suspended, and it seems you could use for a week and leave it at the hotel. But a week is plenty of time to need it again. You’d come home with the habit, and with withdrawal to do over.',
    action: 'Write an if-then plan for the first evening of your next trip.',
    feature: 'ifThenPlans',
  },
  {
    day: 104,
    technique: 'acceptance',
    minutes: 4,
    title: 'When you’re stuck waiting',
    story:
      'A rockfall blocks the track, and there’s nothing to do but sit while Spare looks for a way around. You invent a game with pebbles. You’re sorry when it comes back.',
    body: 'A wait of unknown length is its own kind of trigger, because using felt like doing something. Checking the board or the clock every minute only winds you tighter. Assume it will be a while, and have something ready that you enjoy.',
    action:
      'Try one of the games for a few minutes, and appoint it your official pastime for delays.',
    feature: 'games',
  },
  {
    day: 105,
    technique: 'routine',
    minutes: 3,
    title: 'Take your bedtime routine along',
    story:
      'You can’t sleep in the tent until you get up and do your rounds. Zipper, stove, boots. It takes ten seconds, and you’re out at once.',
    body: 'Many of your new habits are tied to your own rooms, so in a guest bed or a motel you can simply forget them. Bring one small piece along, like your tea, your floss or your book, and it will remind you of the rest.',
    action:
      'Choose a part of your evening routine that fits in a toiletry bag, and put a spare in there.',
  },
  {
    day: 106,
    technique: 'body',
    minutes: 3,
    title: 'Get through a tense game',
    story:
      'Spare insists on crossing the gully by itself, on a plank. It takes four minutes. By the end you’ve wrung your hat into a new shape.',
    body: 'Suspense is hard on a quitter. Whether it’s a penalty kick, an election or a season finale, your body gears up for action and then has to sit there. The urge is mostly that surplus looking for an outlet. Spectators are allowed to pace and shout.',
    action:
      'Put something you can wring, like a scarf or a cushion, where you watch, and test it on a tense clip.',
  },
  {
    day: 107,
    technique: 'planning',
    minutes: 4,
    title: 'Plan for a family visit',
    story:
      'You come across a lander of the same old model you trained in. One breath of the cabin and you’re seventeen, and looking for a way to sneak out.',
    body: 'Go back to where you grew up, or sit down with the people who raised you, and years can fall off in minutes. Old roles come with old escapes. Before the next visit, find a respectable reason to leave the house for a quarter of an hour.',
    action: 'Pick the errand you’ll volunteer for at family gatherings.',
    reflectionPrompt: 'Who or what makes you want to slip away?',
  },
  {
    day: 108,
    technique: 'planning',
    minutes: 3,
    story:
      'A sleek little ship you’ve never seen offers you a lift. It’s nothing to do with the carrier, it says. You ask where it docks, and there’s a pause.',
    variants: {
      cigarette: {
        title: 'Cigars and hookahs count too',
        body: 'A cigar at a celebration or a hookah on a night out can seem like a different category, since it isn’t a cigarette. It’s tobacco smoke with nicotine in it, and your brain will recognize the family at once. Settle the question before somebody’s proud uncle is asking.',
        action: 'Write down everything your quit covers, including the things you never used.',
      },
      vape: {
        title: '“It’s not a vape, though”',
        body: 'Sooner or later you’ll be offered a pouch, a hookah or a cigarette, with the argument that those weren’t what you quit. They all carry nicotine, and smoke is the one to stay farthest from. Treatment from a pharmacist is a separate matter.',
        action:
          'Practice an answer that covers pouches, hookahs and cigarettes: “No thanks, I’m done with all of those.”',
        source: SOURCES.vapingToSmoking,
      },
      snus: {
        title: 'Tobacco-free still counts',
        body: 'Tobacco-free pouches get pitched to former snus users as hardly the same thing. They go in the same place and deliver the same drug, sometimes more of it. Your habit would pick up exactly where it left off.',
        action: 'Decide what you’ll say when someone tells you there’s no tobacco in theirs.',
      },
      pouch: {
        title: 'Other nicotine counts too',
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
    title: 'Enjoy a view without nicotine',
    story:
      'You come over a rise and there’s a lake, perfectly still, with the ringed planet lying in it. Your hand goes to your pocket, finds nothing and comes out again. You stay an hour.',
    body: 'Beaches, summits and campfires used to get marked with nicotine, and a beautiful moment can feel incomplete without it. Part of what it gave you was a reason to stop and stay for five minutes. You can stay without one.',
    action:
      'Find something worth looking at and keep looking until you’ve noticed three things you missed at first.',
    reflectionPrompt: 'What did you see by staying?',
  },
  {
    day: 110,
    technique: 'support',
    minutes: 3,
    title: 'Bring an ally to a big event',
    story:
      'Two of the card players are getting married, by radio. The speeches go on for six hours. Spare stays up with you to the end, wearing a ribbon.',
    body: 'Big occasions run for ten hours, with free drinks, high feeling and people you last saw when you all used. Even guests who quit years ago turn up outside at midnight. An ally who knows your situation is worth more there than any amount of resolve.',
    action:
      'Think of your next big event and pick the person you’ll ask to stick with you late in the evening.',
  },
  {
    day: 111,
    technique: 'reward',
    minutes: 5,
    title: 'Invent an alcohol-free drink',
    story:
      'Lake water, a ginger tablet and the sour powder from a ration pack. You call it a Hard Landing, and have a second.',
    body: 'Whether you drink sometimes or never, it helps to have an alcohol-free order you’d choose on its merits. The good ones have some bite, from ginger, tonic, citrus or even a little chili, and that slows you down. They also give your hand something cold to hold all night.',
    action:
      'Mix a sharp alcohol-free drink from what you have, and give it a name you could order it by.',
  },
  {
    day: 112,
    technique: 'identity',
    minutes: 4,
    title: 'When nobody would know',
    story:
      'In a survey hut at the valley’s far end, you open the logbook to today’s page. “Day 112. Doing fine. Might answer the carrier, just to say so.” The rest of the book is blank.',
    body: 'Being alone and far from home can make a slip seem free, as though only witnesses made it count. But the cravings that follow would be just as real. For those moments you need a reason that has nothing to do with what anyone thinks.',
    action: 'Write down the reason you’d stay quit even if no one could ever find out.',
    reflectionPrompt: 'Which reason holds when nobody’s watching?',
  },
  {
    day: 113,
    technique: 'environment',
    minutes: 3,
    title: 'If a guest leaves theirs behind',
    story:
      'On the hut’s table is the hand radio she must have used, still tuned to the carrier. You think about keeping it safe for her. You leave it there and shut the door.',
    body: 'When people come over, the risky moment is often the cleanup. You’re tired and pleased, the place is quiet, and somebody has left their nicotine on the arm of the couch. Keeping it safe for them until next week is a kindness you can skip.',
    action:
      'Make a house rule for anything left behind, and tell your most forgetful friend what it is.',
  },
  {
    day: 114,
    technique: 'body',
    minutes: 3,
    title: 'Cravings in a crowd',
    story:
      'The way back leads through a canyon where the wind howls from every side. You duck into a cave for two minutes, and come out able to think.',
    body: 'Concerts, markets and packed rooms can fill you to the brim. Nicotine used to give you a small private bubble in the middle of them. If you get a sudden urge in a crowd, see whether two minutes of quiet answers it.',
    action:
      'Put earplugs or earbuds in the jacket you go out in, and try two minutes of silence with them now.',
  },
  {
    day: 115,
    technique: 'planning',
    minutes: 3,
    title: 'When the season changes',
    story:
      'It rains for the first time, and the wet rock smells exactly like the carrier’s cargo deck. It stops you mid-stride. You hadn’t known that one was in there.',
    body: 'You’ve only been quit for a season or so. Somewhere ahead is the first warm evening, the first frost or the first rain on hot pavement, with a craving folded inside like a receipt in last year’s coat. It’s much less alarming when you’ve seen it coming.',
    action:
      'Name the weather you most associate with using, and plan something else to greet it with.',
    reflectionPrompt: 'What kind of day still belongs to nicotine?',
  },
  {
    day: 116,
    technique: 'review',
    minutes: 3,
    title: 'What lowers your guard?',
    story:
      'You keep going back to her last few entries, looking for the cause. There’s only a cold, two late nights and a line about toasting the finished roof with plum brandy.',
    body: 'Alcohol gets the warnings, but anything that makes you care less for a few hours can do the same. That might be cannabis, which is sometimes mixed with tobacco, or a night of gambling, or one particular friend. You probably thought of yours while reading that.',
    action:
      'Name what lowers your guard, and set one condition for the next time, such as who’s there or when you leave.',
    reflectionPrompt: 'What lowers your guard, and what’s your condition?',
  },
  {
    day: 117,
    technique: 'reward',
    minutes: 3,
    title: 'Get absorbed in something long',
    story:
      'The ringed planet passes in front of its own moon. It takes three hours, and you watch the whole thing without once checking the time.',
    body: 'Think of the movies, ceremonies and long conversations where part of you was counting down to the next dose, or wondering where to get rid of the last. That background timer took up room. You can now sit through three hours and be there for all of them.',
    action:
      'Choose something long you’d like to be absorbed in. If it needs a ticket, let your savings cover it.',
    feature: 'savingsGoal',
  },
  {
    day: 118,
    technique: 'environment',
    minutes: 10,
    title: 'Go somewhere you never used',
    story:
      'Taking a new way home, you hear water, and follow it to a river that the keeper never found. Nothing on its banks reminds you of anything.',
    body: 'Most of your usual places have some memory of nicotine attached. Within ten minutes of your door, though, there are streets, benches and rooms where you have never once used. Nothing there reminds you, and that can be surprisingly restful.',
    action:
      'Go down a street or into a building you’ve never tried, or find one on a map for tomorrow.',
  },
  {
    day: 119,
    technique: 'routine',
    minutes: 3,
    title: 'Plan for the trip home',
    story:
      'The outpost is cold and there’s nothing in the galley. You’re starting to feel sorry for yourself when you find the toffee you hid in the teapot before you left.',
    body: 'Coming home has its own dip. The trip is over, the fridge is empty and you’ve been so good that surely you’re owed something. People who were careful all week can come undone between the station and the front door. Leave yourself a welcome.',
    action: 'Hide a small treat at home, to be opened only when you get back from somewhere.',
  },
  {
    day: 120,
    technique: 'review',
    minutes: 5,
    title: 'Map the places you’ve won back',
    story:
      'You spread out the map and ink in the lake, the hut and the river. The seedling has put out four leaves while you were away.',
    body: 'Early on, whole parts of your life may have felt off-limits. Some of them are probably ordinary again, and you may not have noticed it happen. It’s fine if a few are still marked “not yet.” It helps to know which they are.',
    action:
      'Sketch your world as a rough map, shading where you’re at ease and flagging where you aren’t.',
    reflectionPrompt: 'Where can you go now that you couldn’t a month ago?',
  },
];
