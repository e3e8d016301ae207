import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '../../shared/components/Button';
import { Row } from '../../shared/components/Stack';
import { spacing } from '../../shared/theme';

export function ResultFooter() {
  const navigation = useNavigation();
  // SOS also runs during onboarding and recovery, which have no games.
  const hasGames = navigation.getState().routeNames.includes('Games');

  return (
    <>
      <Row align="stretch">
        {hasGames && (
          <Button
            label="Play a game"
            variant="secondary"
            onPress={() => navigation.replace('Games')}
            style={styles.action}
          />
        )}
        <Button label="Done" onPress={navigation.goBack} style={styles.action} />
      </Row>
      <Button
        label="Still craving? Run another"
        variant="text"
        onPress={() => navigation.popTo('Sos')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
