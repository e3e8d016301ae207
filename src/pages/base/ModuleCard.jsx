import { Card } from '../../shared/components/Card';
import { CardChevron } from '../../shared/components/CardChevron';
import { SegmentedProgressBar } from '../../shared/components/ProgressBar';
import { Row, Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { MAX_MODULE_LEVEL } from '../../shared/content/baseModules';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { useIsViewportShort } from '../../shared/hooks/useIsViewportShort';
import { describeModuleLevel, describeNextUnlock } from './moduleTexts';
import { ModuleThumbnail } from './ModuleThumbnail';

const THUMBNAIL_SIZE = 60;
const COMPACT_THUMBNAIL_SIZE = 44;

export function ModuleCard({ baseModule, cleanDays, onOpen }) {
  const { id, name, level, color } = baseModule;
  const nextUnlockText = describeNextUnlock(baseModule, cleanDays, useFormatters());
  const thumbnailSize = useIsViewportShort() ? COMPACT_THUMBNAIL_SIZE : THUMBNAIL_SIZE;

  return (
    <Card
      aria-label={`${describeModuleLevel(baseModule)}. ${nextUnlockText}`}
      onPress={() => onOpen(id)}
    >
      <Row>
        <ModuleThumbnail baseModule={baseModule} level={level} size={thumbnailSize} />
        <Stack fill gap="sm">
          <Row gap="xs">
            <Text fill variant="bodyStrong">
              {name}
            </Text>
            <Text variant="caption" color="textSecondary">
              Level {level}
            </Text>
          </Row>
          <SegmentedProgressBar filledCount={level} segmentCount={MAX_MODULE_LEVEL} color={color} />
          <Text variant="caption" color="textSecondary">
            {nextUnlockText}
          </Text>
        </Stack>
        <CardChevron />
      </Row>
    </Card>
  );
}
