import { useNavigation } from '@react-navigation/native';

import { Card } from '../../../shared/components/Card';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { gradients } from '../../../shared/theme';

/** Opens `mission`. `artwork` above the text and `caption` below the title are optional. */
export function FeaturedMissionCard({ mission, overline, caption, artwork, accessory }) {
  const navigation = useNavigation();

  return (
    <Card
      gradient={gradients.accent}
      onPress={() => navigation.navigate('Mission', { day: mission.day })}
    >
      {artwork}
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
