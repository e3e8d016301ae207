import Flag from 'lucide-react-native/icons/flag';
import Radar from 'lucide-react-native/icons/radar';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectReminderSettings } from '../../services/store/slices/reminderSlice';
import { ListGroup } from '../../shared/components/ListGroup';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Section } from '../../shared/components/Section';
import { SwitchRow } from '../../shared/components/SwitchRow';
import { WARNING_LEAD_MINUTES } from '../../shared/domain/reminders/notificationSchedule';
import { getActiveTaperPlan } from '../../shared/domain/taper';
import { CheckInTimes } from './CheckInTimes';
import { DeliveryStatus } from './DeliveryStatus';
import { NotificationPreview } from './NotificationPreview';

export function RemindersPage() {
  const { times, areMilestonesEnabled, areForecastWarningsEnabled } =
    useAppStore(selectReminderSettings);
  const isTapering = useAppStore(state => getActiveTaperPlan(state.records) !== null);
  const updateSettings = useAppStore(state => state.updateReminderSettings);

  return (
    <Screen glow="violet" header={<ScreenHeader title="Reminders" />}>
      <DeliveryStatus />
      <NotificationPreview />
      <Section title="Daily check-ins">
        <CheckInTimes times={times} />
      </Section>
      <Section title="Along the way">
        <ListGroup>
          <SwitchRow
            icon={Flag}
            iconColor="amber"
            title="Milestones"
            description={
              isTapering
                ? 'Each taper step and milestone, but never during the night.'
                : 'Each one as you reach it, but never during the night.'
            }
            value={areMilestonesEnabled}
            onChange={isEnabled => updateSettings({ areMilestonesEnabled: isEnabled })}
          />
          <SwitchRow
            icon={Radar}
            iconColor="violet"
            title="Forecast warnings"
            description={`${WARNING_LEAD_MINUTES} minutes before a likely craving, once your log shows a pattern.`}
            value={areForecastWarningsEnabled}
            onChange={isEnabled => updateSettings({ areForecastWarningsEnabled: isEnabled })}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
