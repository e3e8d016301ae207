import { Screen } from '../../../shared/components/Screen';
import { findCourse } from '../../../shared/content/tracingCourses';
import { useKeepAwake } from '../../../shared/hooks/useKeepAwake';
import { GameHeader } from '../GameHeader';
import { PauseSheet } from '../PauseSheet';
import { useAutoPause } from '../useAutoPause';
import { RunStatus } from './RunStatus';
import { TracingField } from './TracingField';
import { useTracingRun } from './useTracingRun';

export function TracingRunScreen({ level, onFinish, onRestart }) {
  const course = findCourse(level);
  const { status, runStore, distance, setPointer, pauseRun, resumeRun } = useTracingRun(
    course,
    onFinish,
  );
  const isRunning = status === 'running';
  const isResuming = status === 'waiting' && runStore.getState().elapsedMs > 0;
  useAutoPause(isRunning || isResuming, pauseRun);
  useKeepAwake();

  return (
    <>
      <Screen
        glow="violet"
        isScrollEnabled={false}
        header={<GameHeader title={course.name} onPause={pauseRun} />}
      >
        <RunStatus course={course} runStore={runStore} isRunning={isRunning} />
        <TracingField
          course={course}
          distance={distance}
          runStore={runStore}
          onPointerChange={setPointer}
        />
      </Screen>
      {status === 'paused' && (
        <PauseSheet
          message="The comet waits until you touch it again."
          onResume={resumeRun}
          onRestart={onRestart}
        />
      )}
    </>
  );
}
