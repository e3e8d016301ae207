import { ActivityIndicator } from 'react-native';

import { ListRow } from '../../../shared/components/ListRow';
import { colors } from '../../../shared/theme';

/** A ListRow that opens a system file dialog, with a spinner while `isLoading`. */
export function FileActionRow({ isLoading, ...rowProps }) {
  return (
    <ListRow {...rowProps}>
      {isLoading && <ActivityIndicator color={colors.textSecondary} />}
    </ListRow>
  );
}
