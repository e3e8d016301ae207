import { NICOTINE_TYPES } from '../domain/units';
import { SOURCES } from './sources';

/** `color` is a key of the theme's `colors`. */
export const SAFETY_NOTES = [
  {
    id: 'vaping-to-smoking',
    nicotineTypes: ['vape'],
    iconName: 'cigarette-off',
    color: 'amber',
    title: 'Never trade vaping for cigarettes',
    text: 'Staying away from smoke matters more than stopping vaping. If you’re close to smoking, ask a pharmacist about nicotine replacement. Even going back to vaping is better than smoking.',
    source: SOURCES.vapingToSmoking,
  },
  {
    id: 'drug-interactions',
    nicotineTypes: ['cigarette'],
    iconName: 'pill-bottle',
    color: 'blue',
    title: 'If you take other medicines',
    text: 'Stopping smoking can raise the level of some medicines in your blood, even if you use nicotine replacement. They include clozapine, olanzapine, theophylline, warfarin and methadone. Tell your prescriber now, and don’t change a dose on your own.',
    source: SOURCES.drugInteractions,
  },
  {
    id: 'medication',
    nicotineTypes: ['cigarette', 'snus', 'pouch'],
    iconName: 'pill',
    color: 'primary',
    title: 'Medication isn’t a slip',
    text: 'In studies of people quitting smoking, a nicotine patch plus a fast-acting form, such as gum, worked better than one form alone. Ask a doctor or pharmacist what suits you.',
    source: SOURCES.combinedReplacement,
  },
  {
    id: 'vaping-medication',
    nicotineTypes: ['vape'],
    iconName: 'pill',
    color: 'primary',
    title: 'Medication for quitting vaping',
    text: 'Early studies suggest that varenicline, a prescription medicine, may help people stop vaping. Ask a doctor what suits you. Medication and nicotine replacement aren’t slips.',
    source: SOURCES.vapingTreatment,
  },
  {
    id: 'pregnancy',
    nicotineTypes: NICOTINE_TYPES,
    iconName: 'baby',
    color: 'violet',
    title: 'If you’re pregnant',
    text: 'Nicotine can harm a developing baby. If you’re pregnant or planning to be, talk to your doctor or midwife about quitting, and check with them before you use any medication.',
    source: SOURCES.pregnancy,
  },
  {
    id: 'poisoning',
    nicotineTypes: NICOTINE_TYPES,
    iconName: 'triangle-alert',
    color: 'rose',
    title: 'Nicotine poisoning',
    text: 'Keep all nicotine away from children: a small amount can be dangerous. If a child swallows any, or it leaves anyone vomiting, sweating, dizzy or confused, call poison control right away. For a seizure, call your emergency number.',
    hasPoisonPhoneNumber: true,
    source: SOURCES.poisoning,
  },
];
