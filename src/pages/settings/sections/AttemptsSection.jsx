import Sunrise from 'lucide-react-native/icons/sunrise';
import Trophy from 'lucide-react-native/icons/trophy';

import { useProgress } from '../../../services/store/hooks/progressHooks';
import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectQuitAttempts } from '../../../services/store/slices/profileSlice';
import { ListGroup } from '../../../shared/components/ListGroup';
import { Section } from '../../../shared/components/Section';
import { useLifetimeTexts } from '../../common/progress/useLifetimeTexts';
import { RouteRow } from '../RouteRow';

export function AttemptsSection() {
  const { hasQuit } = useProgress();
  const quitAttempts = useAppStore(selectQuitAttempts);
  const { bestStreakText, savingsText } = useLifetimeTexts();

  if (!hasQuit && quitAttempts.length === 0) {
    return null;
  }
  return (
    <Section title="Progress">
      <ListGroup>
        <RouteRow
          icon={Trophy}
          iconColor="violet"
          title="Your record"
          description={`Best streak ${bestStreakText} · ${savingsText} saved`}
          routeName="Attempts"
        />
        {hasQuit && (
          <RouteRow
            icon={Sunrise}
            iconColor="amber"
            title="Start again"
            description="A new quit date after a relapse"
            routeName="NewAttempt"
          />
        )}
      </ListGroup>
    </Section>
  );
}
