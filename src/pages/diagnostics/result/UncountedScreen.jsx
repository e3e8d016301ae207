import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';

/** Explains why a run has no result. */
export function UncountedScreen({ icon, title, message, onRestart }) {
  useAnnouncement(title);

  return (
    <Screen
      glow="blue"
      header={<ScreenHeader leadingButton="close" />}
      footer={<Button label="Start again" onPress={onRestart} />}
    >
      <EmptyState icon={icon} color="blue" title={title} message={message} />
    </Screen>
  );
}
