import { Card } from '../../shared/components/Card';
import { SegmentedProgressBar } from '../../shared/components/ProgressBar';
import { Row, Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { MAX_MODULE_LEVEL } from '../../shared/content/baseModules';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { describeModuleLevel, describeNextUnlock } from './moduleTexts';
import { ModuleThumbnail } from './ModuleThumbnail';

export function ModuleCard({ baseModule, cleanDays, onOpen }) {
  const { id, name, level, color } = baseModule;
  const nextUnlockText = describeNextUnlock(baseModule, cleanDays, useFormatters());

  return (
    <Card
      aria-label={`${describeModuleLevel(baseModule)}. ${nextUnlockText}`}
      onPress={() => onOpen(id)}
    >
      <Row>
        <ModuleThumbnail baseModule={baseModule} level={level} size={60} />
        <Stack fill gap="sm">
          <Row>
            <Stack fill>
              <Text variant="bodyStrong">{name}</Text>
            </Stack>
            <Text variant="caption" color="textSecondary">
              Level {level}
            </Text>
          </Row>
          <SegmentedProgressBar filledCount={level} segmentCount={MAX_MODULE_LEVEL} color={color} />
          <Text variant="caption" color="textSecondary">
            {nextUnlockText}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
