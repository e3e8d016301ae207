import { PageHeading } from '../../shared/components/PageHeading';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { TRACING_COURSES } from '../../shared/content/tracingCourses';
import { LEVEL_COUNT } from '../../shared/domain/games/mindClearLevels';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { GameCard } from './GameCard';
import { MindClearCover } from './mindClear/MindClearCover';
import { TracingCover } from './tracing/TracingCover';
import { useGameSummary } from './useGameSummary';

function TracingCard({ onPress }) {
  const { bestByLevel, starCount } = useGameSummary('tracing');
  const { formatNumber } = useFormatters();
  const bestScores = Object.values(bestByLevel).map(best => best.score);

  return (
    <GameCard
      title="Tracing"
      description="Keep a finger on the comet"
      status={
        bestScores.length > 0
          ? `Best ${formatNumber(Math.max(...bestScores))}`
          : `${TRACING_COURSES.length} courses`
      }
      starCount={starCount}
      levelCount={TRACING_COURSES.length}
      cover={<TracingCover />}
      onPress={onPress}
    />
  );
}

function MindClearCard({ onPress }) {
  const { clearedCount, starCount } = useGameSummary('mindclear');

  return (
    <GameCard
      title="Mind Clear"
      description="Turn tiles to light every lamp"
      status={
        clearedCount > 0 ? `${clearedCount} of ${LEVEL_COUNT} levels` : `${LEVEL_COUNT} levels`
      }
      starCount={starCount}
      levelCount={LEVEL_COUNT}
      cover={<MindClearCover />}
      onPress={onPress}
    />
  );
}

export function GamesPage({ navigation }) {
  return (
    <Screen glow="violet" header={<ScreenHeader title="Games" />}>
      <PageHeading title="Change your focus" description="Busy hands while a craving passes." />
      <TracingCard onPress={() => navigation.navigate('TracingCourses')} />
      <MindClearCard onPress={() => navigation.navigate('MindClearLevels')} />
    </Screen>
  );
}
