import { SavingsGoalPage } from './SavingsGoalPage';

export const SAVINGS_GOAL_ROUTES = [{ name: 'SavingsGoal', getComponent: () => SavingsGoalPage }];
