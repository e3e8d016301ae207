import { StyleSheet } from 'react-native';

import { IconTile } from '../../../shared/components/IconTile';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { colors, spacing } from '../../../shared/theme';
import { PROTOCOL_ICONS } from '../../common/protocolIcons';

export function UntriedProtocols({ protocols }) {
  const titles = protocols.map(protocol => protocol.title);

  return (
    <Stack
      accessible
      aria-label={`Not tried yet: ${titles.join(', ')}`}
      gap="sm"
      style={styles.container}
    >
      <Text variant="captionStrong" color="textSecondary">
        Not tried yet
      </Text>
      <Row wrap gap="sm">
        {protocols.map(({ id, title }) => (
          <Row key={id} gap="sm" style={styles.protocol}>
            <IconTile {...PROTOCOL_ICONS[id]} size={26} />
            <Text fill variant="caption" color="textSecondary">
              {title}
            </Text>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  protocol: { width: '48%' },
});
