import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState } from 'react';

import { useAttemptValue, useProgressValue } from '../../../services/store/hooks/progressHooks';
import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectProfile } from '../../../services/store/slices/profileSlice';
import { Button } from '../../../shared/components/Button';
import { DateField } from '../../../shared/components/DateTimeFields';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { PageHeading } from '../../../shared/components/PageHeading';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import {
  calculateRetainedTotals,
  getDefaultRelapseDate,
} from '../../../shared/domain/profile/quitAttempts';
import { useToday } from '../../../shared/hooks/clockHooks';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { toLocalDate } from '../../../shared/utils/calendar';
import { formatLifetimeTotals } from '../../common/progress/useLifetimeTexts';
import { LifetimeSummary } from './LifetimeSummary';

export function NewAttemptPage({ navigation }) {
  const { quitAt } = useAppStore(selectProfile);
  const today = useToday();
  const formatters = useFormatters();
  const defaultRelapseDate = useProgressValue(getDefaultRelapseDate);
  const [relapseDate, setRelapseDate] = useState(defaultRelapseDate);
  const retainedTexts = useAttemptValue((records, now) =>
    formatLifetimeTotals(calculateRetainedTotals(records, relapseDate, now), formatters),
  );

  return (
    <Screen
      glow="blue"
      header={<ScreenHeader title="Start again" />}
      footer={
        <Stack gap="sm">
          <Button
            label="Choose a new Day 0"
            onPress={() => navigation.navigate('NewAttemptSchedule', { relapseDate })}
          />
          <Text variant="caption" color="textSecondary" align="center">
            {'One slip doesn’t need a new date.\nLog it, and your days keep counting.'}
          </Text>
        </Stack>
      }
    >
      <PageHeading
        title="Your base is still standing"
        description="Quitting often takes more than one try."
      />
      <DateField
        label="When did you start using again?"
        hint="Savings and streaks count up to that day."
        value={relapseDate}
        minimumDate={toLocalDate(quitAt)}
        maximumDate={today}
        onChange={setRelapseDate}
      />
      <LifetimeSummary {...retainedTexts} />
      <ListGroup>
        <ListRow
          icon={ShieldCheck}
          title="What you keep"
          description="Your base, best streak and savings, every badge and your whole log."
        />
        <ListRow
          icon={Sunrise}
          iconColor="amber"
          title="What starts fresh"
          description="Day counters, milestones and missions."
        />
      </ListGroup>
    </Screen>
  );
}
