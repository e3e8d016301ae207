import { AttemptsPage } from './attempts/AttemptsPage';
import { NewAttemptPage } from './attempts/NewAttemptPage';
import { NewAttemptSchedulePage } from './attempts/NewAttemptSchedulePage';
import { PriceEditPage } from './edit/PriceEditPage';
import { QuitDateEditPage } from './edit/QuitDateEditPage';
import { ReschedulePage } from './edit/ReschedulePage';
import { UsageEditPage } from './edit/UsageEditPage';
import { PinnedProtocolsPage } from './protocols/PinnedProtocolsPage';
import { SettingsPage } from './SettingsPage';
import { SourcesPage } from './SourcesPage';
import { CustomTriggersPage } from './triggers/CustomTriggersPage';

export const SETTINGS_ROUTES = [
  { name: 'Settings', getComponent: () => SettingsPage },
  { name: 'UsageEdit', getComponent: () => UsageEditPage },
  { name: 'PriceEdit', getComponent: () => PriceEditPage },
  { name: 'QuitDateEdit', getComponent: () => QuitDateEditPage },
  { name: 'Reschedule', getComponent: () => ReschedulePage },
  { name: 'NewAttempt', getComponent: () => NewAttemptPage },
  { name: 'NewAttemptSchedule', getComponent: () => NewAttemptSchedulePage },
  { name: 'Attempts', getComponent: () => AttemptsPage },
  { name: 'CustomTriggers', getComponent: () => CustomTriggersPage },
  { name: 'PinnedProtocols', getComponent: () => PinnedProtocolsPage },
  { name: 'Sources', getComponent: () => SourcesPage },
];
