export const REFLECTION_FAMILY = {
  id: 'reflections',
  title: 'In your words',
  note: 'For the reflections you write in missions.',
  series: [
    {
      metric: 'reflections',
      unit: 'written',
      requirement: 'Write {count} reflections',
      badges: [
        {
          threshold: 1,
          name: 'Penciled in',
          iconName: 'pencil',
          description: 'A sentence is enough to find out what you think.',
          requirement: 'Write a reflection',
        },
        {
          threshold: 5,
          name: 'Margin notes',
          iconName: 'highlighter',
          description: 'The missions are starting to sound like you.',
        },
        {
          threshold: 15,
          name: 'Letters home',
          iconName: 'mail-open',
          description: 'Someone will be glad to read these. Probably you.',
        },
        {
          threshold: 30,
          name: 'Inkwell',
          iconName: 'feather',
          description: 'Thirty reflections, and you haven’t run out of things to say.',
        },
        {
          threshold: 50,
          name: 'Storyteller',
          iconName: 'book-open-text',
          description: 'You get to say what all of this has meant.',
        },
        {
          threshold: 75,
          name: 'Collected works',
          iconName: 'library-big',
          description: 'The book you could have used on Day 0.',
        },
      ],
    },
  ],
};
