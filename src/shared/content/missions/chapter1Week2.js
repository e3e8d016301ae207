import { SOURCES } from '../sources';

export const CHAPTER_1_WEEK_2_MISSIONS = [
  {
    day: 8,
    technique: 'routine',
    minutes: 3,
    variants: {
      cigarette: {
        title: 'Your coffee got stronger',
        body: 'Smoking hurries caffeine out of the body. In one study, people who quit and still drank caffeine had twice as much of it in their system after three weeks. Some of the jitters and bad sleep you’re blaming on withdrawal could be coming from the cup.',
        action:
          'If you drink caffeine, make your next one smaller or decaf, and choose a cutoff time.',
        source: SOURCES.caffeine,
      },
      vape: {
        title: 'Sip, puff, sip',
        body: 'Drinks and vapes tend to take turns, one in each hand. Keep the drink exactly the same and every swallow leaves a gap where the puff went. Changing the flavor or even the cup can break the rhythm.',
        action:
          'Have the drink you most often vaped with in a different cup, held in your vape hand.',
      },
      oral: {
        title: 'The bottom of the cup',
        body: 'For many people, the last mouthful of coffee is the signal to reach for the can. The cue is so reliable that you can set an ambush for it. Have the next thing ready before you start drinking.',
        action: 'Put a mint or a piece of gum beside your next drink and take it as you finish.',
      },
    },
  },
  {
    day: 9,
    technique: 'body',
    minutes: 4,
    variants: {
      cigarette: {
        title: 'Keep the long exhale',
        body: 'Smoking had you stop, draw a slow breath and let it out at length, many times a day. That part was worth having. In one study, breathing exercises lowered cravings for a short while, and you’ve had years of rehearsal.',
        action: 'Breathe in for four and out for six through pursed lips, twenty times.',
        source: SOURCES.pacedBreathing,
      },
      vape: {
        title: 'The draw, minus the device',
        body: 'There’s a particular satisfaction in pulling air against a little resistance, and you may miss it as much as the nicotine. You can have that whenever you like. Keep it gentle, and go back to normal breathing if you feel lightheaded.',
        action:
          'Sip air slowly through a straw or narrowed lips, then let it out for twice as long. Do ten.',
      },
      oral: {
        title: 'Another way to settle',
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
    variants: {
      cigarette: {
        title: 'Is your support strong enough?',
        body: 'If cravings are still flattening you, ask about more help. For people quitting smoking, a patch combined with a fast-acting form works better than either alone, and technique matters too. It isn’t too late to start if you began with nothing.',
        action: 'Note when your worst cravings hit, and take that to a pharmacist or clinician.',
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
        title: 'Gum is a different tool',
        body: 'Medicinal nicotine gum and lozenges can look like cousins of what you quit, but they come with instructions and a plan for stopping. They’re easy to use wrongly out of habit. If having something in your mouth feels too familiar, other forms exist.',
        action:
          'Reread the directions for anything you’re taking, or write down one question for a pharmacist.',
      },
    },
  },
  {
    day: 11,
    technique: 'routine',
    minutes: 4,
    variants: {
      cigarette: {
        title: 'How a meal ends now',
        body: 'Without the cigarette, dinner can feel like a sentence with no period. Lingering over the empty plate only stretches the wait. Pick a new ending and use it every time, until your body accepts that the meal is over.',
        action: 'After your next meal, leave the table at once and brush your teeth.',
      },
      vape: {
        title: 'Dessert used to be vapor',
        body: 'A sweet cloud after eating did the work of a final course, so meals may now feel cut short. Something that takes a bit of handling helps most. Peeling an orange keeps both hands busy through the worst of the urge.',
        action:
          'Choose a hands-on last course, like fruit to peel or tea to brew, and set it out before you eat.',
      },
      oral: {
        title: 'No need to rush the plate',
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
    variants: {
      cigarette: {
        title: 'You can still step outside',
        body: 'When someone got on your nerves, a cigarette took you out of the room for five minutes. Now your temper is quicker and the exit seems to be gone. You’re still allowed to leave, and it helps to explain beforehand.',
        action:
          'Tell someone you see daily: “If I walk off for five minutes, I’m cooling down and I’ll be back.”',
      },
      vape: {
        title: 'Everyone is chewing too loudly',
        body: 'Irritability is among the most common withdrawal symptoms. You used to meet each small annoyance with a puff, which also delayed your reply by about three seconds. People around you may be missing those seconds as much as you are.',
        action:
          'Tell someone who’s caught your temper that it’s withdrawal, and agree on a word that means “give me a minute.”',
        source: SOURCES.withdrawalSymptoms,
      },
      oral: {
        title: 'Explain the short fuse',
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
    variants: {
      cigarette: {
        title: 'At the counter',
        body: 'You can say your brand and size without thinking, and the clerk may already be turning to fetch it. That’s a lot of momentum for a quick stop to buy milk. Go in with your line prepared, or shop elsewhere for now.',
        action: 'Choose a different store for this week and practice saying “Just this, thanks.”',
      },
      vape: {
        title: 'Route around the bright shelf',
        body: 'Vape displays are lit like candy stores for a reason. Going in to see what’s new, or only for a drink, puts you one tap from thousands of puffs. A detour of two minutes is cheap by comparison.',
        action: 'Open a map and find a way to your usual places that skips where you bought vapes.',
      },
      oral: {
        title: 'The can that came with the gas',
        body: 'A can was rarely its own errand. It rode along with fuel, lunch or the groceries, and those purchases still feel incomplete without it. Work out which one it traveled with most and do that errand another way.',
        action: 'Plan one swap, such as paying at the pump, using self-checkout or bringing lunch.',
      },
    },
  },
  {
    day: 14,
    technique: 'body',
    minutes: 4,
    variants: {
      cigarette: {
        title: 'The tip of your tongue',
        body: 'In one study, sensitivity at the tip of the tongue had recovered two weeks after people stopped smoking. The back took about nine. Your Taste Array is coming online from front to rear, so give it something to work on.',
        action: 'Eat a few bites of a favorite food with no screen on, before adding any salt.',
        reflectionPrompt: 'What tastes or smells different so far?',
        source: SOURCES.taste,
      },
      vape: {
        title: 'Meet the original flavor',
        body: 'No fruit has ever tasted like its vape. After two weeks away from the loud version, try the quiet one, with its texture and sour edges and juice. If yours was named after a color or a weather event, improvise.',
        action: 'Eat or drink the real thing closest to your old flavor, slowly.',
        reflectionPrompt: 'What has been better than you expected in these two weeks?',
      },
      snus: {
        title: 'Look where the snus sat',
        body: 'Snus can leave the lining of the lip wrinkled or white. In one study of young men who stopped smokeless tobacco, nearly all white patches healed within six weeks. Don’t wait that long to show a dentist a lump, a lasting sore or anything that worries you.',
        action: 'Lift your lip in good light and take a photo to compare at six weeks.',
        reflectionPrompt: 'How does your mouth feel compared with two weeks ago?',
        source: SOURCES.oralLesions,
      },
      pouch: {
        title: 'Check the pouch’s parking spot',
        body: 'Pouches can irritate the lining of the mouth where they rest. Healing after quitting hasn’t been studied much, so your own record is worth having. Any sore, lump or patch that lingers deserves a dentist’s opinion.',
        action:
          'Photograph the inside of your lip on the side you used most, and keep it for Day 42.',
        reflectionPrompt: 'What have you noticed about that spot since you stopped?',
        source: SOURCES.pouchLesions,
      },
    },
  },
];
