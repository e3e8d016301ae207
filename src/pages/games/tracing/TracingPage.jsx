import { GameFlow } from '../GameFlow';
import { RunResultScreen } from './RunResultScreen';
import { RunScreen } from './RunScreen';

export function TracingPage({ route }) {
  return (
    <GameFlow
      game="tracing"
      level={route.params.level}
      PlayComponent={RunScreen}
      ResultComponent={RunResultScreen}
    />
  );
}
