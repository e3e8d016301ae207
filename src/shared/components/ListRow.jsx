import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../theme';
import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LIST_ICON_SIZE = 36;

/** An optional icon tile, a title with an optional description, `children` and `trailingIcon`. */
export function RowContent({
  icon,
  iconColor,
  iconSize,
  title,
  titleVariant,
  description,
  trailingIcon: TrailingIcon,
  children,
}) {
  return (
    <Row>
      {icon && <IconTile icon={icon} color={iconColor} size={iconSize} />}
      <Stack fill gap="none">
        <Text variant={titleVariant ?? 'bodyStrong'}>{title}</Text>
        {Boolean(description) && (
          <Text variant="caption" color="textSecondary" style={styles.description}>
            {description}
          </Text>
        )}
      </Stack>
      {children}
      {TrailingIcon && <TrailingIcon size={18} color={colors.textSecondary} />}
    </Row>
  );
}

/** A row of a ListGroup. With `onPress` it is a button and ends in `trailingIcon`. */
export function ListRow({
  value,
  role,
  onPress,
  trailingIcon = ChevronRight,
  children,
  ...contentProps
}) {
  const content = (
    <RowContent iconSize={LIST_ICON_SIZE} trailingIcon={onPress && trailingIcon} {...contentProps}>
      {value !== undefined && (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {children}
    </RowContent>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable role={role} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, justifyContent: 'center', paddingVertical: spacing.md },
  description: { marginTop: 2 },
  value: { maxWidth: '45%' },
});
