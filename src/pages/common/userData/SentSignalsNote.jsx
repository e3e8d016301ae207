import { Text } from '../../../shared/components/Text';

/** A backup omits `anonId`, without which the server refuses to delete a signal. */
export function SentSignalsNote({ beaconActivity }) {
  if (beaconActivity.postCount === 0) {
    return null;
  }
  return (
    <Text variant="caption" color="textSecondary">
      Beacon signals can only be deleted from the phone that sent them.
    </Text>
  );
}
