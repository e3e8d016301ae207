import { SOURCES } from '../sources';

export const CHAPTER_1_WEEK_2_MISSIONS = [
  {
    day: 8,
    technique: 'routine',
    minutes: 3,
    story:
      'A sliver of sun has come over the ridge, just enough to read by. You make a rule for the logbook: one entry a day, and no skipping ahead. Today’s says, “The coffee here is terrible. Third cup.”',
    variants: {
      cigarette: {
        title: 'Your coffee just got stronger',
        body: 'Smoking makes the body clear caffeine faster. Now that you’ve stopped, the same coffee, tea or cola stays with you for longer. Some of the jitters and bad sleep you’re blaming on withdrawal could be coming from the cup.',
        action:
          'If you drink caffeine, make your next one smaller or decaf, and choose a cutoff time.',
        source: SOURCES.caffeine,
      },
      vape: {
        title: 'Break the sip-and-puff habit',
        body: 'Drinks and vapes tend to take turns, one in each hand. Keep the drink exactly the same and every swallow leaves a gap where the puff went. Changing the flavor or even the cup can break the rhythm.',
        action:
          'Have the drink you most often vaped with in a different cup, held in your vape hand.',
      },
      oral: {
        title: 'Plan for the after-coffee urge',
        body: 'For many people, the last mouthful of coffee is the signal to reach for the can. A cue that reliable is easy to plan for, because you know exactly when it’s coming. Have something else ready before you start drinking.',
        action: 'Put a mint or a piece of gum beside your next drink and take it as you finish.',
      },
    },
  },
  {
    day: 9,
    technique: 'body',
    minutes: 4,
    story:
      'The filters in Lungs Bay are gray with dust. You knock them clean against the step, and the fans start up with a long, slow sigh that stirs the saplings.',
    variants: {
      cigarette: {
        title: 'Breathe through a craving',
        body: 'Smoking had you stop, draw a slow breath and let it out at length, many times a day. That part was worth having. In one study, breathing exercises lowered cravings for a short while, and you’ve had years of rehearsal.',
        action: 'Breathe in for four and out for six through pursed lips, twenty times.',
        source: SOURCES.pacedBreathing,
      },
      vape: {
        title: 'Slow breaths instead of puffs',
        body: 'There’s a particular satisfaction in pulling air against a little resistance, and you may miss it as much as the nicotine. You can have that whenever you like. Keep it gentle, and go back to normal breathing if you feel lightheaded.',
        action:
          'Sip air slowly through a straw or narrowed lips, then let it out for twice as long. Do ten.',
      },
      oral: {
        title: 'Settle yourself with breathing',
        body: 'Remember the minute after you tucked one in, when you leaned back and waited for it to arrive? Some of that relief came from the leaning back. Slow breathing can give you a similar pause, and nobody around you will notice.',
        action:
          'Sit back, rest a hand on your stomach and take six slow breaths a minute for three minutes.',
      },
    },
  },
  {
    day: 10,
    technique: 'medication',
    minutes: 5,
    story:
      '“Spent three days trying to lift the battery rack by myself,” says the logbook. “There is a hoist.” You go and look. There is a hoist.',
    variants: {
      cigarette: {
        title: 'Do you need more help?',
        body: 'If cravings are still flattening you, ask about more help. For people quitting smoking, a nicotine patch combined with a fast-acting form, such as gum or a lozenge, works better than either alone. It isn’t too late to start if you began with nothing.',
        action:
          'Note when your worst cravings hit. If they’re wearing you down, call a pharmacist or clinician and read them the list.',
        source: SOURCES.combinedReplacement,
      },
      vape: {
        title: 'If you’re barely hanging on',
        body: 'Ten days is long enough to know whether your plan is holding. If it’s a fight every hour, a pharmacist or clinician can talk through treatment. Never let a cigarette fill the gap. Staying away from smoke matters even more than quitting vaping.',
        action:
          'Score the last three days out of ten for difficulty. If the number worries you, call a pharmacy today.',
        source: SOURCES.vapingToSmoking,
      },
      oral: {
        title: 'Could quit medication help?',
        body: 'Medicinal nicotine gum and lozenges can look a lot like what you quit, but they come with a dose and a plan for stopping, and they don’t count as a slip. If having something in your mouth feels too familiar, ask a pharmacist about a patch.',
        action:
          'Reread the directions for anything you’re taking, or write down one question for a pharmacist.',
      },
    },
  },
  {
    day: 11,
    technique: 'routine',
    minutes: 4,
    story:
      'Your first hot meal on the planet is soup. Afterward you sit waiting for the carrier’s end-of-dinner chime, until you remember that you can just get up.',
    variants: {
      cigarette: {
        title: 'A new way to end a meal',
        body: 'Without the cigarette, dinner can feel like a sentence with no period. Lingering over the empty plate only stretches the wait. Pick a new ending and use it every time, until your body accepts that the meal is over.',
        action: 'After your next meal, leave the table at once and brush your teeth.',
      },
      vape: {
        title: 'Beat the after-meal urge',
        body: 'If you always vaped after eating, meals can feel unfinished now. The urge comes as soon as the plate is empty, so have something ready that takes a bit of handling. Peeling an orange keeps both hands busy through the worst of it.',
        action:
          'Choose a hands-on last course, like fruit to peel or tea to brew, and set it out before you eat.',
      },
      oral: {
        title: 'Slow down the end of a meal',
        body: 'Meals were among the few times your lip was empty, and you may have learned to hurry through them to get to what came after. Nothing is waiting now. Slowing down softens that sharp moment when the fork goes down.',
        action:
          'Make the last five bites of your next meal the slowest, then rinse your mouth and move on.',
      },
    },
  },
  {
    day: 12,
    technique: 'support',
    minutes: 3,
    story:
      'The storeroom door sticks. You say several things to it that you’d never say to a person, then go out and glare at the half-risen sun. When you come back, you notice that the door opens inward.',
    variants: {
      cigarette: {
        title: 'Step outside when you’re angry',
        body: 'When someone got on your nerves, a cigarette took you out of the room for five minutes. Now your temper is quicker and the exit seems to be gone. You’re still allowed to leave, and it helps to explain beforehand.',
        action:
          'Tell someone you see daily: “If I walk off for five minutes, I’m cooling down and I’ll be back.”',
      },
      vape: {
        title: 'When everyone is annoying',
        body: 'Irritability is among the most common withdrawal symptoms. You used to meet each small annoyance with a puff, which also delayed your reply by about three seconds. People around you may be missing those seconds as much as you are.',
        action:
          'Tell someone who’s caught your temper that it’s withdrawal, and agree on a word that means “give me a minute.”',
        source: SOURCES.withdrawalSymptoms,
      },
      oral: {
        title: 'Explain your short fuse',
        body: 'Some of the people around you never knew how much you used, so all they see is that you’ve turned prickly. Left to guess, they may assume it’s about them. One sentence can buy you a few weeks of slack.',
        action:
          'Tell one person: “I’ve quit nicotine. If I’m short with you, that’s why, and it should pass.”',
      },
    },
  },
  {
    day: 13,
    technique: 'environment',
    minutes: 4,
    story:
      'Behind the outpost is the pad where the carrier drops supplies, with a call button that glows all night. You start taking the other path to the water tank.',
    variants: {
      cigarette: {
        title: 'Get past the cigarette counter',
        body: 'You can say your brand and size without thinking, and the clerk may already be turning to fetch it. That’s a lot of momentum for a quick stop to buy milk. Go in with your line prepared, or shop elsewhere for now.',
        action: 'Choose a different store for this week and practice saying “Just this, thanks.”',
      },
      vape: {
        title: 'Steer clear of the vape shop',
        body: 'Vape displays are lit like candy stores for a reason. Even if you only went in for a drink, you’re one tap of a card away from weeks of vaping. For now, it’s easier to take a two-minute detour than to stand there deciding.',
        action: 'Open a map and find a way to your usual places that skips where you bought vapes.',
      },
      oral: {
        title: 'Shop without buying a can',
        body: 'You probably didn’t make many special trips for a can. You picked one up with gas, lunch or the groceries, and those errands still bring it to mind. Work out which errand it usually was, and do that one differently for a while.',
        action: 'Plan one swap, such as paying at the pump, using self-checkout or bringing lunch.',
      },
    },
  },
  {
    day: 14,
    technique: 'body',
    minutes: 4,
    story:
      'The Taste Array was built to grow ration crops, and today it drops its first fruit into the tray. You bite, expecting cardboard. It’s an apricot.',
    variants: {
      cigarette: {
        title: 'See how food tastes now',
        body: 'In one study, the tip of the tongue had recovered its sense of taste two weeks after people stopped smoking. The back of the tongue took about nine weeks, so there’s more to come. Today is a good day to check on yours.',
        action: 'Eat a few bites of a favorite food with no screen on, before adding any salt.',
        reflectionPrompt: 'What tastes or smells different so far?',
        source: SOURCES.taste,
      },
      vape: {
        title: 'Taste the real flavor',
        body: 'No fruit has ever tasted like its vape. After two weeks away from the candy version, try the real one, with its texture, sourness and juice. If your flavor was never a food, pick anything with a strong taste that you like.',
        action: 'Eat or drink the real thing closest to your old flavor, slowly.',
        reflectionPrompt: 'What has been better than you expected in these two weeks?',
      },
      snus: {
        title: 'Check where the snus sat',
        body: 'Snus can leave the lining of the lip wrinkled or white. In one study of young men who stopped smokeless tobacco, nearly all white patches healed within six weeks. Don’t wait that long to show a dentist a lump, a lasting sore or anything that worries you.',
        action: 'Lift your lip in good light and take a photo to compare at six weeks.',
        reflectionPrompt: 'How does your mouth feel compared with two weeks ago?',
        source: SOURCES.oralLesions,
      },
      pouch: {
        title: 'Check where the pouch sat',
        body: 'Pouches can irritate the lining of the mouth where they rest. Healing after quitting hasn’t been studied much, so your own record is worth having. Any sore, lump or patch that lingers deserves a dentist’s opinion.',
        action:
          'Photograph the inside of your lip on the side you used most, and keep it for Day 42.',
        reflectionPrompt: 'What have you noticed about that spot since you stopped?',
        source: SOURCES.pouchLesions,
      },
    },
  },
];
