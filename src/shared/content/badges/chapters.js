export const CHAPTER_FAMILY = {
  id: 'chapters',
  title: 'The story',
  note: 'For completing a chapter, at your own pace.',
  series: [
    {
      metric: 'chapter-1',
      unit: 'missions',
      requirement: 'Complete every mission of chapter 1',
      badges: [
        {
          threshold: 30,
          name: 'Heat restored',
          iconName: 'thermometer-sun',
          description: 'The outpost was dark when you found it. It isn’t now.',
          tier: 0,
        },
      ],
    },
    {
      metric: 'chapter-2',
      unit: 'missions',
      requirement: 'Complete every mission of chapter 2',
      badges: [
        {
          threshold: 30,
          name: 'No more rattles',
          iconName: 'drill',
          description: 'Room by room, a shelter became somewhere to live.',
          tier: 0,
        },
      ],
    },
    {
      metric: 'chapter-3',
      unit: 'missions',
      requirement: 'Complete every mission of chapter 3',
      badges: [
        {
          threshold: 30,
          name: 'Let it ring',
          iconName: 'radio',
          description: 'You know the recall signal by heart, and you don’t have to answer.',
          tier: 0,
        },
      ],
    },
    {
      metric: 'chapter-4',
      unit: 'missions',
      requirement: 'Complete every mission of chapter 4',
      badges: [
        {
          threshold: 30,
          name: 'The whole map',
          iconName: 'map-pinned',
          description: 'The keeper drew the first mile. The rest is in your handwriting.',
          tier: 1,
        },
      ],
    },
    {
      metric: 'chapter-5',
      unit: 'missions',
      requirement: 'Complete every mission of chapter 5',
      badges: [
        {
          threshold: 30,
          name: 'Turbine turning',
          iconName: 'fan',
          description: 'A month of digging, and the river does the rest.',
          tier: 1,
        },
      ],
    },
    {
      metric: 'chapter-6',
      unit: 'missions',
      requirement: 'Complete every mission of chapter 6',
      badges: [
        {
          threshold: 30,
          name: 'Green thumb',
          iconName: 'sprout',
          description: 'The envelope is empty and the greenhouse is full.',
          tier: 1,
        },
      ],
    },
    {
      metric: 'chapter-7',
      unit: 'missions',
      requirement: 'Complete every mission of chapter 7',
      badges: [
        {
          threshold: 30,
          name: 'Still standing',
          iconName: 'tornado',
          description: 'Some things broke. The ones that mattered stayed lit.',
          tier: 2,
        },
      ],
    },
    {
      metric: 'chapter-8',
      unit: 'missions',
      requirement: 'Complete every mission of chapter 8',
      badges: [
        {
          threshold: 30,
          name: 'Seals checked',
          iconName: 'shield-check',
          description: 'You found the crack while it was still a two-minute job.',
          tier: 2,
        },
      ],
    },
    {
      metric: 'chapter-9',
      unit: 'missions',
      requirement: 'Complete every mission of chapter 9',
      badges: [
        {
          threshold: 30,
          name: 'Open door',
          iconName: 'door-open',
          description: 'They steered by your lamp, and you made room.',
          tier: 2,
        },
      ],
    },
    {
      metric: 'chapter-10',
      unit: 'missions',
      requirement: 'Complete every mission of chapter 10',
      badges: [
        {
          threshold: 30,
          name: 'Town founder',
          iconName: 'landmark',
          description: 'The place has a name, and you painted the sign.',
          tier: 3,
        },
      ],
    },
    {
      metric: 'chapter-11',
      unit: 'missions',
      requirement: 'Complete every mission of chapter 11',
      badges: [
        {
          threshold: 30,
          name: 'The long view',
          iconName: 'mountain-snow',
          description: 'You carried a relay up to the pass and found an ocean.',
          tier: 3,
        },
      ],
    },
    {
      metric: 'chapter-12',
      unit: 'missions',
      requirement: 'Complete every mission of chapter 12',
      badges: [
        {
          threshold: 35,
          name: 'The last page',
          iconName: 'book-check',
          description: 'You wrote down what you know. It’s morning.',
          tier: 3,
        },
      ],
    },
  ],
};
