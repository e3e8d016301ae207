import { RemindersPage } from './RemindersPage';

export const REMINDER_ROUTES = [{ name: 'Reminders', getComponent: () => RemindersPage }];
