import { Card } from '../../../shared/components/Card';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';

/** A card that states its finding in `title` and `detail`, above the chart in `children`. */
export function FindingCard({ title, detail, children }) {
  return (
    <Card>
      <Stack gap="xs">
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}
