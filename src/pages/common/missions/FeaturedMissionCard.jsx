import { useNavigation } from '@react-navigation/native';

import { Card } from '../../../shared/components/Card';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { gradients } from '../../../shared/theme';

/** Opens `mission`. `caption` is optional text below the title, and `accessory` ends the row. */
export function FeaturedMissionCard({ mission, overline, caption, accessory }) {
  const navigation = useNavigation();

  return (
    <Card
      gradient={gradients.mission}
      onPress={() => navigation.navigate('Mission', { day: mission.day })}
    >
      <Row>
        <Stack fill gap="xs">
          <Text variant="label" color="textOnGradient">
            {overline}
          </Text>
          <Text variant="headline">{mission.title}</Text>
          {caption && (
            <Text variant="caption" color="textOnGradient">
              {caption}
            </Text>
          )}
        </Stack>
        {accessory}
      </Row>
    </Card>
  );
}
