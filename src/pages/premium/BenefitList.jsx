import { Row, Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { PREMIUM_BENEFITS } from '../../shared/content/premium';
import { BenefitThumbnail } from './BenefitThumbnail';

export function BenefitList() {
  return PREMIUM_BENEFITS.map(({ id, color, title, description }) => (
    <Row key={id} accessible>
      <BenefitThumbnail benefitId={id} color={color} />
      <Stack fill gap="none">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </Stack>
    </Row>
  ));
}
