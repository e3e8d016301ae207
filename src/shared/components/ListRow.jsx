import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { RowContent } from './RowContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row of a ListGroup. With `onPress` it is a button and ends in `trailingIcon`. */
export function ListRow({
  icon,
  iconColor,
  title,
  titleVariant,
  description,
  value,
  onPress,
  trailingIcon = ChevronRight,
  children,
  ...touchableProps
}) {
  const content = (
    <RowContent
      icon={icon}
      iconColor={iconColor}
      iconSize={sizes.smallIconTile}
      title={title}
      titleVariant={titleVariant}
      description={description}
      trailingIcon={onPress && trailingIcon}
    >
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
    <Touchable onPress={() => onPress()} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, justifyContent: 'center', paddingVertical: spacing.md },
  value: { maxWidth: '45%' },
});
