export const PULL_OVER_STEP = {
  type: 'action',
  isSafetyStep: true,
  seconds: 30,
  iconName: 'car',
  title: 'Pull over first',
  text: 'If you’re driving, put the phone down and park somewhere safe. You can start this again once you’ve stopped.',
};
