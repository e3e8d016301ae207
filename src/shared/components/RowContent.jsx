import { StyleSheet } from 'react-native';

import { colors, sizes } from '../theme';
import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** An optional icon tile, a title with an optional description, `children` and `trailingIcon`. */
export function RowContent({
  icon,
  iconColor,
  iconSize,
  title,
  titleVariant = 'bodyStrong',
  description,
  trailingIcon: TrailingIcon,
  children,
}) {
  return (
    <Row>
      {icon && <IconTile icon={icon} color={iconColor} size={iconSize} />}
      <Stack fill gap="none">
        <Text variant={titleVariant}>{title}</Text>
        {Boolean(description) && (
          <Text variant="caption" color="textSecondary" style={styles.description}>
            {description}
          </Text>
        )}
      </Stack>
      {children}
      {TrailingIcon && <TrailingIcon size={sizes.mediumIcon} color={colors.textSecondary} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  description: { marginTop: 2 },
});
