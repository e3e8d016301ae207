import { SOURCES } from '../sources';

export const CHAPTER_7_MISSIONS = [
  {
    day: 181,
    technique: 'review',
    minutes: 4,
    title: 'Know your early warning signs',
    story:
      'The barometer drops all morning. There isn’t a breath of wind yet, but Spare has parked itself under the table.',
    body: 'Hard times are easier to prepare for before they come. Strain usually shows in small ways first, such as skipped meals, unanswered messages or a sink filling up. Those can appear days ahead of any craving, which gives you time to act.',
    action: 'Write down the first three things that slide when you’re under strain.',
    reflectionPrompt: 'How can you tell that a hard stretch is coming?',
  },
  {
    day: 182,
    technique: 'planning',
    minutes: 5,
    title: 'Write a card for a terrible day',
    story:
      'The outpost’s storm manual runs to ninety pages. Inside the cover the keeper has written, “Shutters. Cellar. Radio.”',
    body: 'In a real crisis you won’t be browsing for techniques. You’ll be able to follow about three short lines, if they’re somewhere obvious. Write them for a reader who’s shaking and can’t think straight: where to go, what to do with your body, whom to call.',
    action:
      'Write where to go, what to do and whom to call on a card. Keep it in front of whatever you pay with.',
  },
  {
    day: 183,
    technique: 'reward',
    minutes: 3,
    title: 'Celebrate, even in a bad week',
    story:
      'The sunrise is half over, and it marks the occasion with the first real gusts. The shutters bang and the lights dip. You open the good rations regardless.',
    body: 'There will always be some reason why this isn’t the week to celebrate. People who wait for everything to be fine go a long time between parties. You’re now closer to your first anniversary than to Day 0, whatever else is going on, and that deserves a toast.',
    action: 'Tell someone you’ve passed half a year, and raise a cup of whatever you’re having.',
  },
  {
    day: 184,
    technique: 'planning',
    minutes: 3,
    title: 'Plan for after an argument',
    story:
      'You quarrel with a card player over the radio and slam out into the wind. Your feet are halfway to the supply pad when you turn them toward the water tank.',
    body: 'Storming out of an argument puts you on the street, furious, with money in your pocket. It’s one of the classic routes back. Leaving to cool off is often a good idea, so keep that part and settle ahead of time which way you’ll turn.',
    action:
      'Save an angry walk as an if-then plan: a loop from your door that passes nowhere selling nicotine.',
    feature: 'ifThenPlans',
  },
  {
    day: 185,
    technique: 'acceptance',
    minutes: 3,
    story:
      'The storm takes the workshop roof. Within minutes the carrier is on the radio, very sorry to hear it, with a warm cabin ready. You call a friend instead.',
    variants: {
      cigarette: {
        title: 'Take the comfort, not the smoke',
        body: 'When something awful happens, a smoker who cares about you will offer the best comfort they know. Refusing can feel like turning down the kindness. You can take the company, the step to sit on and the silence, and leave the rest in the pack.',
        action: 'Rehearse your answer once: “I won’t, but will you sit with me?”',
      },
      vape: {
        title: 'Don’t buy a vape on a bad night',
        body: 'A vape bought to get through one dreadful evening will still be going long after the evening is over. That’s the catch with a product sold by the thousand puffs. And cigarettes are no answer to it. Most of what you need that night is a way to reach morning.',
        action:
          'Choose what you’ll go out and buy on such a night, like a milkshake or a magazine.',
      },
      oral: {
        title: 'You don’t have to hold it in',
        body: 'In a crisis, something under the lip promises to keep you composed while you make the calls and stay strong for everybody. No one would even see. The wish underneath is to get through it without needing anything from anyone, and that’s the part to question.',
        action:
          'Pick the one person in front of whom you wouldn’t have to be composed, and message them hello.',
      },
    },
  },
  {
    day: 186,
    technique: 'body',
    minutes: 3,
    title: 'When bad news lands',
    story:
      'A crash in the night, from the direction of the river. You have one boot on before you stop, sit down on the bunk and admit that nothing can be done until it’s calmer.',
    body: 'Shock makes the body want to do something at once, and it reaches for the oldest routine on file. You can find yourself halfway to a store with no memory of deciding. Very little news requires action in the first ten minutes, so have a drill that keeps you still.',
    action:
      'Practice for that moment now: sit down, press your feet into the floor and drink a glass of water slowly.',
  },
  {
    day: 187,
    technique: 'planning',
    minutes: 4,
    title: 'Plan for being sick',
    story:
      'You catch a cold, though there’s nobody to have caught it from. Spare brings you a wrench, a radish and, on the third try, a handkerchief.',
    body: 'Being sick is boring, and it suspends all the routines that keep you steady. The odd part is that the urge often waits until you’re on the mend, because using again may have been how you knew you were better. Plan a different way to mark your return to the living.',
    action:
      'Check that you have tea, soup and tissues, and decide on your first treat for getting well.',
  },
  {
    day: 188,
    technique: 'acceptance',
    minutes: 5,
    title: 'Staying quit through grief',
    story:
      'The oldest of the card players has died, in his sleep, at his own outpost. At game time the rest of you keep the channel open and say very little.',
    body: 'When someone dies, staying quit can seem trivial, and nicotine may be tangled up with your memories of them. It wouldn’t make you miss them less. If you’re grieving now, aim low: eat, sleep, let people come. If you use, you can stop again the same day.',
    action: 'Think of someone or something you’ve lost, and do one small thing in their honor.',
    reflectionPrompt: 'What has actually comforted you in a loss?',
  },
  {
    day: 189,
    technique: 'support',
    minutes: 4,
    title: 'Find a second person to call',
    story:
      'The wind takes the main antenna clean off, and for a whole day you can’t reach anyone. When you rig the new one, you rig two.',
    body: 'If all your support runs through one person, there will be a night when they’re asleep, away or the very one you’ve fallen out with. It’s much easier to ask someone else now, on an ordinary day, than in the middle of that night.',
    action: 'Ask a second person whether you could call them on a bad day.',
  },
  {
    day: 190,
    technique: 'medication',
    minutes: 4,
    title: 'When something hurts',
    story:
      'You wrenched your shoulder on a shutter and have been noble about it for three days. The medic, once you call her, sorts it out in five minutes.',
    body: 'A bad back or a throbbing tooth wears down patience by the hour, and any distraction starts to look good. It’s a lot to ask of yourself to put up with pain and turn down nicotine too. Getting it looked at is a more direct solution than being brave.',
    action:
      'If you’ve been ignoring an ache, ask a pharmacist or clinician about it. If not, save your clinic’s after-hours number.',
  },
  {
    day: 191,
    technique: 'acceptance',
    minutes: 5,
    title: 'Sort out what you can control',
    story:
      'You spend an hour glaring at the wind gauge before admitting that this has no effect. The shutters, on the other hand, have bolts.',
    body: 'Nicotine was something to do when nothing could be done. Most worries are a mix, though, with one part that’s out of your hands and another that isn’t. Once you’ve separated them and started on the second, the urge has less to feed on.',
    action:
      'Split a current worry into what you can affect and what you can’t, then do one item from the first list.',
    reflectionPrompt: 'Which part can you do something about?',
  },
  {
    day: 192,
    technique: 'environment',
    minutes: 3,
    title: 'When the news gets to you',
    story:
      'The weather channel reports on every storm on the planet, around the clock. You listen for five hours and learn that it’s windy.',
    body: 'An hour of alarming headlines leaves you keyed up, helpless and inclined to wonder why you’re bothering to look after yourself. You can be well informed on a fraction of that. Whatever is coming, you’d rather meet it without also needing to find a store.',
    action: 'Choose one time and one source for news tomorrow, and switch off breaking alerts.',
  },
  {
    day: 193,
    technique: 'body',
    minutes: 4,
    title: 'When fear spikes',
    story:
      'A gust hits so hard that the floor moves, and your heart takes off. You put one hand flat on Spare’s warm casing and count its fan going around.',
    body: 'A surge of anxiety can feel like a craving with the volume doubled, and a stimulant would only push your pulse higher. Slow breathing gives you something to hold while it passes. Tell a clinician if surges keep coming, and treat chest pain or trouble breathing as an emergency.',
    action:
      'Trace up and down each finger of one hand, breathing in on the way up and slowly out on the way down.',
    source: SOURCES.heartRate,
  },
  {
    day: 194,
    technique: 'support',
    minutes: 4,
    title: 'When everyone needs you',
    story:
      'The seedlings need covering, the pump needs priming and Spare is frightened of the thunder. You take your tea into the broom closet for ten minutes.',
    body: 'If you look after children, a parent or anyone else, nicotine may have been the only thing all day that was purely yours. In a hard stretch, that’s what you’ll miss. A few protected minutes are part of the job, the way fuel is part of driving.',
    action: 'Claim ten minutes a day that belong to you, and tell whoever needs to know.',
    reflectionPrompt: 'What is yours alone these days?',
  },
  {
    day: 195,
    technique: 'planning',
    minutes: 4,
    story:
      'Every door in the outpost is built to seal, so that one broken window can’t empty the whole place. You go around and test them all.',
    variants: {
      cigarette: {
        title: 'If you ever buy a pack',
        body: 'If a bad night ever ends with a cigarette, the rest of the pack is the real danger. It will argue that it’s paid for and that you can stop when it’s finished. The money is gone either way, and soaking them is the cheapest outcome left.',
        action: 'Save a plan: if I ever buy a pack, then it goes under the faucet before I sleep.',
        feature: 'ifThenPlans',
      },
      vape: {
        title: 'If you ever buy a vape',
        body: 'After a slip, the tempting plan is to quit again when this device runs out. That could be a couple of weeks, which is plenty of time for the habit to unpack. Stopping the same night costs you a nearly full vape and very little else.',
        action:
          'Save a plan naming who you’d hand a vape to, or where you’d drop it off, within twelve hours.',
        feature: 'ifThenPlans',
      },
      oral: {
        title: 'If you ever buy a can',
        body: 'You could be back to a can a day for a month before anyone noticed, and that privacy is what lets one slip grow. The countermeasure is to make it known quickly, while it’s still a short story with an easy ending.',
        action:
          'Save a plan: if I ever take one, then I empty the can into the trash and tell this person that day.',
        feature: 'ifThenPlans',
      },
    },
  },
  {
    day: 196,
    technique: 'acceptance',
    minutes: 3,
    title: 'When you just don’t care',
    story:
      'Two weeks of wind. Tonight you don’t care about the outpost, the pear tree or any of it. You do the rounds anyway, like someone minding a neighbor’s house.',
    body: 'Some urges skip the arguments. You know all your reasons and, for the moment, feel nothing about them. That mood often lifts after sleep, so all you have to do is put off deciding. If it stays for days or spreads to everything, tell a clinician or call a crisis line.',
    action: 'Add a reason written for that mood, such as “You don’t have to care. Just go to bed.”',
    feature: 'reasons',
  },
  {
    day: 197,
    technique: 'support',
    minutes: 4,
    title: 'Make one small apology',
    story:
      'Cooped up for days, you shout at Spare for being in the way. It reverses slowly into a closet. You sit down outside the door and apologize.',
    body: 'Strain makes everyone sharper than they mean to be. The guilt afterward is a trigger in itself, and it can keep you away from the very people you need. Most of these rifts take one sentence to mend if you get to them early.',
    action:
      'Make one small apology you owe, with no explanation attached, or thank someone who’s put up with you.',
  },
  {
    day: 198,
    technique: 'identity',
    minutes: 4,
    title: 'If a relationship ends',
    story:
      'The friend who listened in on your landing is moving out of radio range. After you sign off, you walk through the outpost. Every repair is still there.',
    body: 'The end of a relationship or a close friendship can make you want to be who you were before it, habits included. It’s sharper still if you quit partly for them. Whoever inspired it, you did the days, and they stay with you when things are divided up.',
    action: 'Check that at least one of your reasons depends on nobody else.',
    reflectionPrompt: 'What part of this is only for you?',
  },
  {
    day: 199,
    technique: 'body',
    minutes: 3,
    title: 'Running on no sleep',
    story:
      'The wind howled all night. This morning you find your gloves in the fridge, and decide that it isn’t the day to rewire anything.',
    body: 'After a bad night, urges can seem stronger and your reasons harder to remember. It can feel as though months of progress have vanished, when all you’ve lost is sleep. Do less today, and leave any big decisions until you’ve had some.',
    action:
      'Write your rules for an exhausted day, including what gets canceled and when you go to bed.',
    reflectionPrompt: 'What are your rules for a day without sleep?',
  },
  {
    day: 200,
    technique: 'support',
    minutes: 3,
    title: 'Tell others about Day 200',
    story:
      'Between squalls the sky is a clean early blue, and it seems silly to spend power on the mast lamp with nobody out there to see it. But more clouds are piling up behind the ridge. You leave it burning.',
    body: 'To a person on their third day, two hundred sounds like a myth. It helps to hear from somebody ordinary who got there, and who still has dull days and the odd craving. You don’t need to be inspiring for that to be useful.',
    action: 'Post a signal saying what Day 200 is like, including the unimpressive parts.',
    feature: 'beacon',
  },
  {
    day: 201,
    technique: 'planning',
    minutes: 4,
    title: 'Plan for a painful date',
    story:
      'The almanac says the worst gale comes in the same week every season. You circle the date and invite the card players to keep you company through it.',
    body: 'Some storms are on the calendar. An anniversary, a birthday with someone missing or a holiday you’ve always dreaded can darken the whole week before it, sometimes without your noticing why. This may be the first year you meet that date without nicotine.',
    action: 'Find your next difficult date and put some company or a gentle plan on it.',
  },
  {
    day: 202,
    technique: 'support',
    minutes: 3,
    title: 'Save a crisis line',
    story:
      'There’s a red channel on the radio that you’ve always assumed was for worse trouble than yours. Tonight you try it. “No,” says the voice, “this is what it’s for.”',
    body: 'There may be a night when nicotine is the least of it. Crisis lines are for anyone who’s overwhelmed, and you don’t have to prove it’s bad enough. “I’m not doing well and I don’t know where to start” is a perfectly good opening.',
    action: 'Find the crisis line for your country and save it, for yourself or for a friend.',
    feature: 'helplines',
  },
  {
    day: 203,
    technique: 'support',
    minutes: 3,
    title: 'Ask for one specific favor',
    story:
      '“Anything you need,” the flight desk keeps saying. For once you answer, “Forty feet of wire and some cocoa.” Both arrive on Thursday.',
    body: '“Let me know if you need anything” is sincerely meant and almost never taken up. People do much better with a job: bring dinner, take the kids for an hour, call at nine. Asking is a skill, and it’s best practiced on something that hardly matters.',
    action: 'Ask someone for one small, specific favor today.',
  },
  {
    day: 204,
    technique: 'review',
    minutes: 4,
    title: 'When small hassles pile up',
    story:
      'The pump came through the big gale without a scratch. Today it stops dead, choked by dust so fine that you never saw it coming in.',
    body: 'People often come through a catastrophe and then slip over a jammed printer, because it was the eleventh thing that day. No single small hassle seems to justify looking after yourself, so they pile up uncounted. Clearing even one makes room.',
    action: 'List every minor irritation you’re carrying and get rid of the easiest one.',
    reflectionPrompt: 'What has been piling up?',
  },
  {
    day: 205,
    technique: 'medication',
    minutes: 3,
    story:
      'You string a rope from the airlock to the medical hut, so that you could find it with your eyes shut. You hope never to need it, and you check the knots.',
    variants: {
      cigarette: {
        title: 'Try the pharmacy before the pack',
        body: 'If a crisis ever has you truly about to smoke, remember that nicotine replacement comes without the smoke and doesn’t count as a slip. Needing help again after months is common. A pharmacist can tell you whether it makes sense for you.',
        action: 'Find the pharmacy near you with the longest hours and save it in your map.',
      },
      vape: {
        title: 'If only cigarettes are around',
        body: 'On a desperate night, the nearest nicotine might be someone’s pack. Of all the outcomes, starting to smoke is the one to steer hardest away from. If you feel close to that, talk to a pharmacist about safer ways through, however long it’s been.',
        action:
          'Save the number of a late-night pharmacy, with “never cigarettes” in the contact’s notes.',
        source: SOURCES.vapingToSmoking,
      },
      oral: {
        title: 'If strong cravings come back',
        body: 'In a brutal month it may occur to you that a few mild ones would be practically medicine. Treatment comes with someone to check on you and a date for finishing. If cravings have come back that hard, you qualify for a real conversation.',
        action:
          'Write the sentence you’d say to a pharmacist, starting with “I quit months ago, and lately…”',
      },
    },
  },
  {
    day: 206,
    technique: 'acceptance',
    minutes: 5,
    title: 'Let a feeling run its course',
    story:
      'The river tops its banks, and you open every gate and let it go through. It’s loud for an hour. By evening it’s back in its bed, and nothing has broken.',
    body: 'Nicotine was good at stopping a feeling halfway up the throat. Without it, you may cry at commercials or feel things at a size you’d forgotten. An emotion that’s allowed to finish often takes less time than you feared, and leaves less behind.',
    action:
      'Somewhere private, play a piece of music that moves you and do nothing else until it ends.',
  },
  {
    day: 207,
    technique: 'routine',
    minutes: 4,
    title: 'Keep three daily routines',
    story:
      'Dust has blotted out the sun and stopped the galley clock. You make the bed, walk the corridor and cook dinner, and it adds up to a day.',
    body: 'Losing a job, or any upheaval that empties the calendar, takes away the routines that have been helping you stay quit. A few tiny fixed points, like getting dressed, a walk at noon and a proper dinner, can hold a day together until there’s more.',
    action: 'Choose three things you’d do at the same times daily, whatever had happened.',
    reflectionPrompt: 'What are your three?',
  },
  {
    day: 208,
    technique: 'review',
    minutes: 4,
    title: 'You’ve handled a bad day before',
    story:
      'The great gale comes, right on its date. You spend it in the cellar with Spare and the cocoa. It’s only afterward that you realize you never thought of the lander.',
    body: 'You may still believe that if something really bad happened, you’d need nicotine. Check the record. In nearly seven months, some things have surely gone wrong, and you dealt with at least one of them without it, perhaps without noticing that you had.',
    action: 'Recall the hardest thing you’ve faced without using, and log it as a win.',
    reflectionPrompt: 'What did you do to get through it?',
    feature: 'logWin',
  },
  {
    day: 209,
    technique: 'planning',
    minutes: 3,
    title: 'Watch out when the crisis ends',
    story:
      'The silence wakes you. It’s over. You walk out into the still air, weak with relief, and the carrier has never looked so inviting.',
    body: 'People often hold firm through the week at the hospital or the final push, then reach for nicotine in the parking lot once it’s over. You’re exhausted, your guard is down and you feel you’ve earned it. Count the three days after any ordeal as part of it.',
    action:
      'Decide how you’ll collapse after your next hard stretch: where, with what food and with whom.',
  },
  {
    day: 210,
    technique: 'review',
    minutes: 5,
    title: 'Decide what you’d protect first',
    story:
      'You’ve lost a roof, six panes of glass and all the tomatoes. In the wreck of the greenhouse you find Spare, dented, parked on the windward side of the pear tree. Both will be fine.',
    body: 'In a really bad month you won’t keep everything up. The exercise may go, and the cooking, and the tidy house. All of those can be started again. It helps to have decided beforehand which few things you’ll hold on to, with staying quit among them.',
    action:
      'Name what you would protect first in a bad month, and what you could let go for a while.',
    reflectionPrompt: 'What has to stay standing?',
    feature: 'base',
  },
];
