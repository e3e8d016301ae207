import { useProgress, useProgressValue } from '../../services/store/hooks/progressHooks';
import { HeaderSpacer } from '../../shared/components/HeaderSpacer';
import { PageHeading } from '../../shared/components/PageHeading';
import { BaseScene } from '../../shared/components/scene/BaseScene';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Text } from '../../shared/components/Text';
import { MAX_MODULE_LEVEL } from '../../shared/content/baseModules';
import { getBaseDayCount, listBaseModules } from '../../shared/domain/baseModules';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { calculateMean } from '../../shared/utils/numbers';
import { BaseNotice } from './BaseNotice';
import { ModuleCard } from './ModuleCard';
import { ModuleTargets } from './ModuleTargets';

export function BasePage({ navigation }) {
  const { formatPercent } = useFormatters();
  const progress = useProgress();
  const dayCount = useProgressValue(getBaseDayCount);
  const baseModules = listBaseModules(dayCount);
  const builtFraction = calculateMean(baseModules.map(({ level }) => level)) / MAX_MODULE_LEVEL;
  const openModule = moduleId => navigation.navigate('BaseModule', { moduleId });

  return (
    <Screen
      header={<ScreenHeader title="Your base" />}
      hero={
        <BaseScene
          dayCount={dayCount}
          overlay={<ModuleTargets baseModules={baseModules} onOpen={openModule} />}
        >
          <HeaderSpacer />
        </BaseScene>
      }
    >
      <PageHeading
        title="Systems online"
        action={
          <Text variant="subtitle" color="primary">
            {formatPercent(builtFraction)}
          </Text>
        }
      />
      <BaseNotice dayCount={dayCount} progress={progress} isComplete={builtFraction === 1} />
      {baseModules.map(baseModule => (
        <ModuleCard
          key={baseModule.id}
          baseModule={baseModule}
          cleanDays={progress.cleanDays}
          onOpen={openModule}
        />
      ))}
    </Screen>
  );
}
