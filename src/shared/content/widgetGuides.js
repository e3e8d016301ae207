export const IOS_WIDGET_GUIDES = [
  {
    title: 'Home Screen',
    steps: [
      'Touch and hold an empty spot on your Home Screen.',
      'Tap Edit, then Add Widget. On older iPhones, tap +.',
      'Search for Landfall and add a size. It needs iOS 16 or later.',
    ],
  },
  {
    title: 'Lock Screen',
    steps: [
      'Touch and hold your Lock Screen, then tap Customize.',
      'Choose Lock Screen if asked, tap Add Widgets and pick Landfall.',
    ],
  },
];

export const ANDROID_WIDGET_GUIDES = [
  {
    title: 'Home screen',
    steps: [
      'Touch and hold an empty spot on your home screen.',
      'Tap Widgets and find Landfall.',
      'Drag the widget into place. Touch and hold it to resize.',
    ],
  },
];
