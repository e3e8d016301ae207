import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';

export function GamesPage() {
  return <Screen glow="violet" header={<ScreenHeader title="Games" />} />;
}
