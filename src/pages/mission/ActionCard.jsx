import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { StyleSheet } from 'react-native';

import { Button } from '../../shared/components/Button';
import { Card } from '../../shared/components/Card';
import { Text } from '../../shared/components/Text';
import { fonts, gradients, spacing } from '../../shared/theme';
import { FEATURE_LINKS } from './missionFeatures';

export function ActionCard({ mission: { action, minutes, feature } }) {
  const navigation = useNavigation();
  const link = FEATURE_LINKS[feature];

  return (
    <Card gradient={gradients.mission} gap="sm" style={styles.card}>
      <Text role="heading" variant="label" color="textOnGradient">
        {`Your mission · ${minutes} min`}
      </Text>
      <Text variant="bodyLarge" style={styles.action}>
        {action}
      </Text>
      {link && (
        <Button
          label={link.label}
          icon={ArrowUpRight}
          variant="secondary"
          isCompact
          onPress={() => navigation.dispatch(link.navigationAction)}
          style={styles.link}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: spacing.sm },
  action: { fontFamily: fonts.semiBold },
  link: { marginTop: spacing.sm },
});
