import { CommonActions, StackActions } from '@react-navigation/native';

function createPageLink(label, routeName, params) {
  return { label, navigationAction: CommonActions.navigate(routeName, params) };
}

// `navigate` would push a second tab navigator.
function createTabLink(label, screen, params) {
  return { label, navigationAction: StackActions.popTo('Tabs', { screen, params }) };
}

/** The button of a mission, by its `feature`. */
export const FEATURE_LINKS = {
  sos: createPageLink('Open SOS', 'Sos'),
  logCraving: createPageLink('Log a craving', 'LogEntry', { kind: 'craving' }),
  logWin: createPageLink('Log a win', 'LogEntry', { kind: 'win' }),
  reasons: createPageLink('Open your reasons', 'Reasons'),
  helplines: createPageLink('See helplines', 'Helplines'),
  base: createPageLink('Open your base', 'Base'),
  savingsGoal: createPageLink('Open savings goal', 'SavingsGoal'),
  ifThenPlans: createPageLink('Open if-then plans', 'IfThenPlans'),
  diagnostics: createPageLink('Open Diagnostics', 'Diagnostics'),
  games: createPageLink('Open Games', 'Games'),
  beacon: createPageLink('Open Beacon', 'Beacon'),
  insights: createTabLink('Open Insights', 'Insights'),
  badges: createTabLink('See your badges', 'Timeline', { section: 'badges' }),
  milestones: createTabLink('See your milestones', 'Timeline', { section: 'milestones' }),
};
