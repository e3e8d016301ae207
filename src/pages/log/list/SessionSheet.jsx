import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { Landscape } from '../../../shared/components/landscape/Landscape';
import { Sheet } from '../../../shared/components/Sheet';
import { Row, Stack } from '../../../shared/components/Stack';
import { Stat } from '../../../shared/components/StatGroup';
import { Text } from '../../../shared/components/Text';
import { useToday } from '../../../shared/hooks/clockHooks';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { spacing } from '../../../shared/theme';
import { useItemDeletion } from '../useItemDeletion';
import { OUTCOME_LABELS } from './sessionTexts';
import { SkyHeading } from './SkyHeading';
import { useProtocolTitle } from './useProtocolTitle';
import { useTriggerText } from './useTriggerText';

function OutcomeCard({ session: { outcome, before, after, startedAt, utcOffsetMinutes } }) {
  const { formatRelativeDateTime } = useFormatters();
  const today = useToday();
  const ratings = [
    { label: 'before', intensity: before, xFraction: 0.25 },
    { label: 'after', intensity: after, xFraction: 0.75 },
  ];

  return (
    <Card gap="none" isPadded={false}>
      <Landscape peaks={ratings.filter(rating => rating.intensity !== null)} isHighlighted>
        <SkyHeading
          title={OUTCOME_LABELS[outcome]}
          details={[formatRelativeDateTime(startedAt, today, utcOffsetMinutes)]}
        />
      </Landscape>
      <Row gap="none" style={styles.ratings}>
        {ratings.map(({ label, intensity }) => (
          <Stat
            key={label}
            value={intensity ?? '–'}
            label={label}
            accessibilityLabel={`Intensity ${label}: ${intensity ?? 'not rated'}`}
          />
        ))}
      </Row>
    </Card>
  );
}

function SessionDetail({ label, text }) {
  return (
    <Stack accessible gap="none">
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="bodyStrong">{text}</Text>
    </Stack>
  );
}

/** The details of a completed SOS `session`, which can be deleted here. */
export function SessionSheet({ session, onClose }) {
  const protocolTitle = useProtocolTitle(session.protocolId);
  const triggerText = useTriggerText(session.triggerIds);
  const deleteItem = useItemDeletion({ label: 'SOS mission', onDeleted: onClose });
  const [handleDelete] = useAsyncAction(() => deleteItem(session.id));

  return (
    <Sheet
      title="SOS mission"
      action={<IconButton icon={Trash} label="Delete SOS mission" onPress={handleDelete} />}
      onClose={onClose}
    >
      <OutcomeCard session={session} />
      {protocolTitle !== undefined && <SessionDetail label="Protocol" text={protocolTitle} />}
      {triggerText !== '' && <SessionDetail label="What set it off" text={triggerText} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  ratings: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
