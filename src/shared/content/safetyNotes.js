import { NICOTINE_TYPES } from '../domain/units';

/** `color` is a key of the theme's `colors`. */
export const SAFETY_NOTES = [
  {
    id: 'vaping-to-smoking',
    nicotineTypes: ['vape'],
    iconName: 'cigarette-off',
    color: 'amber',
    title: 'Never trade vaping for cigarettes',
    text: 'Staying away from smoke matters more than stopping vaping. If you’re close to smoking, ask a pharmacist about nicotine replacement. Even going back to vaping is better than smoking.',
    source: { name: 'NCSCT', url: 'https://www.ncsct.co.uk/publications/Support_stop_vaping' },
  },
  {
    id: 'drug-interactions',
    nicotineTypes: ['cigarette'],
    iconName: 'pill-bottle',
    color: 'blue',
    title: 'If you take other medicines',
    text: 'Stopping smoking can raise the level of some medicines in your blood, even if you use nicotine replacement. They include clozapine, olanzapine, theophylline, warfarin and methadone. Tell your prescriber now, and don’t change a dose on your own.',
    source: {
      name: 'NHS Specialist Pharmacy Service',
      url: 'https://sps.nhs.uk/articles/managing-specific-interactions-with-smoking',
    },
  },
  {
    id: 'medication',
    nicotineTypes: ['cigarette', 'snus', 'pouch'],
    iconName: 'pill',
    color: 'primary',
    title: 'Medication isn’t a slip',
    text: 'In studies of people quitting smoking, a nicotine patch plus a fast-acting form, such as gum, worked better than one form alone. Ask a doctor or pharmacist what suits you.',
    source: {
      name: 'Cochrane',
      url: 'https://swiss.cochrane.org/news/new-cochrane-review-help-people-quit-smoking',
    },
  },
  {
    id: 'vaping-medication',
    nicotineTypes: ['vape'],
    iconName: 'pill',
    color: 'primary',
    title: 'Medication for quitting vaping',
    text: 'Early studies suggest that varenicline, a prescription medicine, may help people stop vaping. Ask a doctor what suits you. Medication and nicotine replacement aren’t slips.',
    source: {
      name: 'Cochrane',
      url: 'https://www.cochrane.org/evidence/CD016058_what-are-best-ways-help-people-stop-vaping-nicotine-and-do-they-have-any-unwanted-effects',
    },
  },
  {
    id: 'pregnancy',
    nicotineTypes: NICOTINE_TYPES,
    iconName: 'baby',
    color: 'violet',
    title: 'If you’re pregnant',
    text: 'Nicotine can harm a developing baby. If you’re pregnant or planning to be, talk to your doctor or midwife about quitting, and check with them before you use any medication.',
    source: {
      name: 'CDC',
      url: 'https://cdc.gov/maternal-infant-health/pregnancy-substance-abuse/e-cigarettes.html',
    },
  },
  {
    id: 'poisoning',
    nicotineTypes: NICOTINE_TYPES,
    iconName: 'triangle-alert',
    color: 'rose',
    title: 'Nicotine poisoning',
    text: 'Keep all nicotine away from children: a small amount can be dangerous. If a child swallows any, or it leaves anyone vomiting, sweating, dizzy or confused, call poison control right away. For a seizure, call your emergency number.',
    hasPoisonPhoneNumber: true,
    source: {
      name: 'Iowa Poison Control',
      url: 'https://www.iowapoison.org/prevention/common-types-of-poisoning/tobacco-nicotine',
    },
  },
];
