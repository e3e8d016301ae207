import { Button } from '../../../shared/components/Button';
import { Stat } from '../../../shared/components/StatGroup';
import { findCourse } from '../../../shared/content/tracingCourses';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { GameResultScreen } from '../GameResultScreen';
import { NextButton } from '../NextButton';
import { CourseDrawing } from './CourseDrawing';
import { useOpenCourse } from './useOpenCourse';

function getAdvice({ starCount, nextStarPercentage }) {
  if (nextStarPercentage === undefined) {
    return 'Stay centered to score more.';
  }
  return `Reach ${nextStarPercentage}% on target for ${starCount === 0 ? 'a' : 'another'} star.`;
}

export function RunResultScreen({ level, result, saveState, onRestart }) {
  const { formatNumber } = useFormatters();
  const { openCourse, isCourseLocked } = useOpenCourse();
  const course = findCourse(level);
  const nextCourse = findCourse(level + 1);

  return (
    <GameResultScreen
      title={course.name}
      illustration={<CourseDrawing course={course} isPreview />}
      heading={result.starCount > 0 ? 'Course cleared' : 'The comet got away'}
      message={getAdvice(result)}
      result={result}
      saveState={saveState}
      actions={
        nextCourse && result.starCount > 0 ? (
          <>
            <NextButton
              label="Next course"
              isLocked={isCourseLocked(nextCourse)}
              onPress={() => openCourse(nextCourse)}
            />
            <Button label="Play again" variant="text" onPress={onRestart} />
          </>
        ) : (
          <Button label="Play again" onPress={onRestart} />
        )
      }
    >
      <Stat value={formatNumber(result.score)} label="score" color="primary" />
      <Stat value={`${result.onTargetPercentage}%`} label="on target" />
    </GameResultScreen>
  );
}
