import { useProgress, useProgressValue } from '../../services/store/hooks/progressHooks';
import { HeaderSpacer } from '../../shared/components/HeaderSpacer';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { MAX_MODULE_LEVEL } from '../../shared/content/baseModules';
import { getBaseDayCount, listBaseModules } from '../../shared/domain/baseModules';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { LevelHistory } from './LevelHistory';
import { ModuleScene } from './ModuleScene';
import { NextUnlockCard } from './NextUnlockCard';
import { RecoveryCaption } from './RecoveryCaption';

function formatOverline({ level, unlockDays }, { formatCount }) {
  const levelText = `Level ${level} of ${MAX_MODULE_LEVEL}`;
  return level === 0
    ? levelText
    : `${levelText} · At ${formatCount(unlockDays[level - 1], 'clean day')}`;
}

export function BaseModulePage({ route }) {
  const formatters = useFormatters();
  const { cleanDays, progressDays } = useProgress();
  const dayCount = useProgressValue(getBaseDayCount);
  const baseModule = listBaseModules(dayCount).find(({ id }) => id === route.params.moduleId);
  const { name, level, levelNames, color } = baseModule;
  const isComplete = level === MAX_MODULE_LEVEL;

  return (
    <Screen
      header={<ScreenHeader title={name} />}
      hero={
        <ModuleScene baseModule={baseModule} dayCount={dayCount}>
          <HeaderSpacer />
        </ModuleScene>
      }
    >
      <Stack gap="xs">
        <Text variant="label" color={color}>
          {formatOverline(baseModule, formatters)}
        </Text>
        <Text role="heading" variant="title">
          {levelNames[level]}
        </Text>
      </Stack>
      <RecoveryCaption baseModule={baseModule} progressDays={progressDays} />
      {!isComplete && <NextUnlockCard baseModule={baseModule} cleanDays={cleanDays} />}
      <LevelHistory baseModule={baseModule} />
    </Screen>
  );
}
