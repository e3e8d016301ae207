import { NICOTINE_TYPES } from '../domain/profile/units';

const ORAL_TYPES = ['snus', 'pouch'];

// Stored records reference these IDs.
export const BUILT_IN_TRIGGERS = [
  { id: 'stress', label: 'Stress', nicotineTypes: NICOTINE_TYPES },
  { id: 'coffee', label: 'Coffee', nicotineTypes: NICOTINE_TYPES },
  { id: 'alcohol', label: 'Alcohol', nicotineTypes: NICOTINE_TYPES },
  { id: 'boredom', label: 'Boredom', nicotineTypes: NICOTINE_TYPES },
  { id: 'after-meal', label: 'After a meal', nicotineTypes: NICOTINE_TYPES },
  { id: 'work-pressure', label: 'Work pressure', nicotineTypes: NICOTINE_TYPES },
  { id: 'friends-smoking', label: 'Friends who smoke', nicotineTypes: ['cigarette'] },
  { id: 'friends-vaping', label: 'Friends who vape', nicotineTypes: ['vape'] },
  { id: 'empty-mouth', label: 'Empty mouth', nicotineTypes: ORAL_TYPES },
  { id: 'automatic-reach', label: 'Automatic reaching', nicotineTypes: NICOTINE_TYPES },
  { id: 'driving', label: 'Driving', nicotineTypes: NICOTINE_TYPES },
  { id: 'waking-up', label: 'Waking up', nicotineTypes: NICOTINE_TYPES },
  { id: 'anxiety', label: 'Anxiety', nicotineTypes: NICOTINE_TYPES },
  { id: 'low-mood', label: 'Low mood', nicotineTypes: NICOTINE_TYPES },
  { id: 'pain', label: 'Pain', nicotineTypes: NICOTINE_TYPES },
  { id: 'tiredness', label: 'Tiredness', nicotineTypes: NICOTINE_TYPES },
  { id: 'store', label: 'Passing a store', nicotineTypes: NICOTINE_TYPES },
  { id: 'work-break', label: 'Work break', nicotineTypes: ['cigarette', 'vape'] },
  { id: 'weekend', label: 'Weekend plans', nicotineTypes: NICOTINE_TYPES },
  { id: 'screens', label: 'Screen time', nicotineTypes: ['vape', ...ORAL_TYPES] },
  { id: 'friends-using', label: 'Being offered one', nicotineTypes: ORAL_TYPES },
  { id: 'brain-fog', label: 'Brain fog', nicotineTypes: ORAL_TYPES },
  { id: 'missing-buzz', label: 'Missing the buzz', nicotineTypes: ['vape', ...ORAL_TYPES] },
];
