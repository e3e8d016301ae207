// These texts appear on the lock screen, so none names a product, a craving or quitting.

/** The length is coprime with 2, 3, 4 and 7, so each daily or weekly check-in rotates through all. */
export const CHECK_IN_TEXTS = [
  { title: 'Time to check in', body: 'How is today going?' },
  { title: 'A minute for you', body: 'Take a breath and see where you are.' },
  { title: 'Status check', body: 'Your bridge is ready when you are.' },
  { title: 'One day at a time', body: 'See what today has in store.' },
  { title: 'A quick pause', body: 'Drop your shoulders and exhale.' },
  { title: 'Anything to note?', body: 'Small wins belong in your log too.' },
  { title: 'View from the bridge', body: 'Take a look at the route ahead.' },
  { title: 'Remember why', body: 'Think of one reason you started.' },
  { title: 'How are you feeling?', body: 'Any answer is fine.' },
  { title: 'One small step', body: 'What would make the next hour easier?' },
  { title: 'Your base is calling', body: 'Drop by when you have a moment.' },
];

export const FINAL_CHECK_IN_TEXT = {
  title: 'Check-ins are pausing',
  body: 'Open Landfall any time to start them again.',
};

export const FORECAST_WARNING_TEXTS = [
  { title: 'Weather ahead', body: 'A good moment to look over your plan.' },
  { title: 'A heads-up', body: 'The next stretch may be bumpy. Keep a plan close.' },
  { title: 'Before the next hour', body: 'Decide now what you’ll do if it gets tricky.' },
];

export const TAPER_STEP_TEXT = {
  title: 'A new step starts today',
  body: 'Take a look at today’s plan.',
};

export const TAPER_END_TEXT = {
  title: 'Landfall is tomorrow',
  body: 'A good evening to get ready.',
};

export function getMilestoneText(milestone) {
  return { title: `New milestone: ${milestone.name}`, body: 'See how far you’ve come.' };
}
