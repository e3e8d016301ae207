import Flag from 'lucide-react-native/icons/flag';
import Rocket from 'lucide-react-native/icons/rocket';

import { useProgress, useSavings } from '../../../services/store/hooks/progressHooks';
import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectProfile, selectQuitAttempts } from '../../../services/store/slices/profileSlice';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Section } from '../../../shared/components/Section';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useLifetimeTexts } from '../../common/progress/useLifetimeTexts';
import { LifetimeSummary } from './LifetimeSummary';
import { TaperSection } from './TaperSection';

function AttemptRow({ attempt }) {
  const { formatCount, formatDateAt, formatMoney } = useFormatters();
  const { quitAt, endedAt, bestStreakDays, savings, currency } = attempt;
  const [startText, endText] = [quitAt, endedAt].map(at =>
    formatDateAt(at, 'medium').replaceAll(' ', '\u00A0'),
  );

  return (
    <ListRow
      icon={Flag}
      iconColor="violet"
      title={startText === endText ? startText : `${startText} – ${endText}`}
      description={`Best streak ${formatCount(bestStreakDays, 'day')} · ${formatMoney(savings, currency)} saved`}
    />
  );
}

function CurrentAttemptRow() {
  const { quitAt, currency } = useAppStore(selectProfile);
  const { hasQuit, cleanDays } = useProgress();
  const savings = useSavings();
  const { formatCount, formatDateAt, formatMoney } = useFormatters();
  const dateText = formatDateAt(quitAt, 'medium');

  if (!hasQuit) {
    return <ListRow icon={Rocket} title={`Starts ${dateText}`} />;
  }
  return (
    <ListRow
      icon={Rocket}
      title={`Since ${dateText}`}
      description={`${formatCount(cleanDays, 'clean day')} · ${formatMoney(savings, currency)} saved`}
    />
  );
}

export function AttemptsPage() {
  const quitAttempts = useAppStore(selectQuitAttempts);
  const lifetimeTexts = useLifetimeTexts();

  return (
    <Screen glow="violet" header={<ScreenHeader title="Your record" />}>
      <LifetimeSummary {...lifetimeTexts} />
      <Section title="This attempt">
        <ListGroup>
          <CurrentAttemptRow />
        </ListGroup>
      </Section>
      <TaperSection />
      {quitAttempts.length > 0 && (
        <Section title="Earlier attempts">
          <ListGroup>
            {[...quitAttempts].reverse().map(attempt => (
              <AttemptRow key={attempt.id} attempt={attempt} />
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}
