import { GameFlow } from '../GameFlow';
import { RunResultScreen } from './RunResultScreen';
import { TracingRunScreen } from './TracingRunScreen';

export function TracingPage({ route }) {
  return (
    <GameFlow
      game="tracing"
      level={route.params.level}
      PlayComponent={TracingRunScreen}
      ResultComponent={RunResultScreen}
    />
  );
}
