import { Card } from '../../shared/components/Card';
import { ProgressBar } from '../../shared/components/ProgressBar';
import { Row, Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { describeNextUnlock } from './moduleTexts';
import { ModuleThumbnail } from './ModuleThumbnail';

export function NextUnlockCard({ baseModule, cleanDays }) {
  const formatters = useFormatters();
  const { level, levelNames, unlockDays, color } = baseModule;

  return (
    <Card accessible>
      <Row>
        <ModuleThumbnail baseModule={baseModule} level={level + 1} size={76} />
        <Stack fill gap="sm">
          <Stack gap="xs">
            <Text variant="label" color={color}>
              Next unlock
            </Text>
            <Text variant="headline">{levelNames[level + 1]}</Text>
            <Text variant="caption" color="textSecondary">
              {describeNextUnlock(baseModule, cleanDays, formatters)}
            </Text>
          </Stack>
          <ProgressBar fraction={cleanDays / unlockDays[level]} color={color} />
        </Stack>
      </Row>
    </Card>
  );
}
