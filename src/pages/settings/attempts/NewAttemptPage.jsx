import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sunrise from 'lucide-react-native/icons/sunrise';

import { Button } from '../../../shared/components/Button';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { PageHeading } from '../../../shared/components/PageHeading';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Text } from '../../../shared/components/Text';
import { LifetimeSummary } from './LifetimeSummary';

export function NewAttemptPage({ navigation }) {
  return (
    <Screen
      glow="blue"
      header={<ScreenHeader title="Start again" />}
      footer={
        <Button
          label="Choose a new Day 0"
          onPress={() => navigation.navigate('NewAttemptSchedule')}
        />
      }
    >
      <PageHeading
        variant="subtitle"
        title="Your base is still standing"
        description="Quitting often takes more than one try. You start this one with everything you built."
      />
      <LifetimeSummary />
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
      <Text variant="caption" color="textSecondary" align="center">
        One slip doesn’t need a new date. Log it, and your days keep counting.
      </Text>
    </Screen>
  );
}
