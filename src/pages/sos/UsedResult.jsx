import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useProgressValue } from '../../services/store/hooks/progressHooks';
import { useActiveTaper } from '../../services/store/hooks/useActiveTaper';
import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectProfile } from '../../services/store/slices/profileSlice';
import { selectSosSessions } from '../../services/store/slices/sosSlice';
import { CountdownScene } from '../../shared/components/scene/CountdownScene';
import { Screen } from '../../shared/components/Screen';
import { Stack } from '../../shared/components/Stack';
import { Stat, StatGroup } from '../../shared/components/StatGroup';
import { Text } from '../../shared/components/Text';
import { getBaseDayCount } from '../../shared/domain/baseModules';
import { DOSE_INCREMENTS } from '../../shared/domain/profile/units';
import { calculateQuitProgress } from '../../shared/domain/progress';
import { calculateSessionStatistics } from '../../shared/domain/sos/protocolStatistics';
import { getDefaultUsage } from '../../shared/domain/sos/sosSessions';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { useIsViewportShort } from '../../shared/hooks/useIsViewportShort';
import { sizes, spacing } from '../../shared/theme';
import { PlanPrompt } from '../common/ifThenPlans/PlanPrompt';
import { DoseCard } from '../common/taper/DoseCard';
import { OverLimitNotice } from '../common/taper/OverLimitNotice';
import { RatingsStat } from './RatingsStat';
import { ResultFooter } from './ResultFooter';

const SCENE_WITHOUT_PROFILE = { remainingDays: 7, dayCount: 0 };

function getSceneProps(records, now) {
  if (records.profile === null) {
    return SCENE_WITHOUT_PROFILE;
  }
  return {
    remainingDays: Math.max(0, -calculateQuitProgress(records, now).dayNumber),
    dayCount: getBaseDayCount(records, now),
  };
}

function CountdownHero({ title, message }) {
  const sceneProps = useProgressValue(getSceneProps);
  const isViewportShort = useIsViewportShort();
  const paddingTop = useSafeAreaInsets().top + (isViewportShort ? spacing.md : sizes.button);

  return (
    <View style={styles.hero}>
      <CountdownScene {...sceneProps}>
        <Stack gap="xs" style={[styles.heading, { paddingTop }]}>
          <Text role="heading" variant={isViewportShort ? 'subtitle' : 'title'}>
            {title}
          </Text>
          <Text>{message}</Text>
        </Stack>
      </CountdownScene>
    </View>
  );
}

function DoseHero() {
  const profile = useAppStore(selectProfile);
  const { formatAmount } = useFormatters();
  const { amount, unit } = getDefaultUsage(profile);

  // One puff is too little to change a total that is displayed in ml.
  function describeConversion() {
    const puffCount = Math.round(profile.puffsPerUnit * DOSE_INCREMENTS.ml);
    return `${formatAmount(DOSE_INCREMENTS.ml, 'ml')} is about ${formatAmount(puffCount, 'puff')}`;
  }
  const conversionText = profile.unit === 'ml' ? ` (${describeConversion()})` : '';

  return (
    <CountdownHero
      title="Added to today’s dose"
      message={`We counted ${formatAmount(amount, unit)}${conversionText}.\nIf you used more, adjust the total.`}
    />
  );
}

function PracticeResult({ session }) {
  const hasProfile = useAppStore(state => selectProfile(state) !== null);
  const { completedCount } = calculateSessionStatistics(useAppStore(selectSosSessions));
  const { formatNumber } = useFormatters();

  return (
    <Screen
      hero={
        <CountdownHero
          title="That was still practice"
          message="You noticed the urge and reached for help. Nothing is counted against you."
        />
      }
      footer={<ResultFooter />}
    >
      <StatGroup>
        <RatingsStat session={session} />
        <Stat
          value={formatNumber(completedCount)}
          label={completedCount === 1 ? 'craving faced' : 'cravings faced'}
          color="primary"
        />
      </StatGroup>
      {hasProfile && <PlanPrompt triggerIds={session.triggerIds} />}
    </Screen>
  );
}

/** The result of a `session` that ended in use before Day 0, which is not a slip. */
export function UsedResult({ session }) {
  const taper = useActiveTaper();

  if (taper === null) {
    return <PracticeResult session={session} />;
  }
  return (
    <Screen hero={<DoseHero />} footer={<ResultFooter />}>
      <DoseCard taper={taper} />
      <OverLimitNotice taper={taper} />
      <PlanPrompt triggerIds={session.triggerIds} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The first card overlaps the scene's shaded foreground.
  hero: { marginBottom: -spacing.xxl },
  heading: { paddingHorizontal: sizes.screenMargin },
});
