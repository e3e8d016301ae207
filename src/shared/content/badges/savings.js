export const SAVINGS_FAMILY = {
  id: 'savings',
  title: 'The reserve',
  note: 'Measured against a year of your old spending. Slips aren’t deducted here.',
  series: [
    {
      metric: 'savingsGoals',
      requirement: 'Set a savings goal',
      badges: [
        {
          threshold: 1,
          name: 'Wish list',
          iconName: 'gift',
          description: 'Money is easier to keep when it has somewhere to go.',
        },
      ],
    },
    {
      metric: 'yearlyCostPercent',
      unit: 'percent',
      requirement: 'Save {count}% of what a year used to cost',
      badges: [
        {
          threshold: 1,
          name: 'Loose change',
          iconName: 'coins',
          description: 'A few days’ spending, still in your pocket.',
        },
        {
          threshold: 3,
          name: 'Heavier pocket',
          iconName: 'wallet',
          description: 'Small purchases are easy to miss until they stop.',
        },
        {
          threshold: 5,
          name: 'Piggy bank',
          iconName: 'piggy-bank',
          description: 'More than two weeks’ spending, saved a little at a time.',
        },
        {
          threshold: 10,
          name: 'Rainy day',
          iconName: 'cloud-drizzle',
          description: 'A tenth of the yearly bill, free for whatever comes up.',
        },
        {
          threshold: 20,
          name: 'Cargo hold',
          iconName: 'package',
          description: 'More than ten weeks’ spending, and it piles up by itself.',
        },
        {
          threshold: 40,
          name: 'Strongroom',
          iconName: 'vault',
          description: 'It’s getting hard to call this spare change.',
        },
        {
          threshold: 60,
          name: 'Pay raise',
          iconName: 'banknote',
          description: 'You gave yourself one, and you didn’t have to ask.',
        },
        {
          threshold: 150,
          name: 'Mother lode',
          iconName: 'gem',
          description: 'A year and a half of the old budget, with more to come.',
        },
      ],
    },
  ],
};
