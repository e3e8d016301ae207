import Activity from 'lucide-react-native/icons/activity';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectDiagnosticRuns } from '../../services/store/slices/diagnosticSlice';
import { Button } from '../../shared/components/Button';
import { Notice } from '../../shared/components/Notice';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Section } from '../../shared/components/Section';
import { DIAGNOSTICS_DISCLAIMER } from '../../shared/content/diagnostics';
import { CALIBRATION_RUN_COUNT, findRunByDate } from '../../shared/domain/diagnostics/diagnostics';
import { useToday } from '../../shared/hooks/clockHooks';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { Instructions } from './Instructions';
import { MetricCards } from './result/MetricCards';
import { RecentRuns } from './result/RecentRuns';
import { StatusHeading, VerdictHeading } from './result/StatusHeading';

function PendingHeading({ runCount }) {
  const { formatCount } = useFormatters();
  const remainingCount = CALIBRATION_RUN_COUNT - runCount;
  const remainingText = formatCount(
    remainingCount,
    runCount > 0 ? 'more daily\u00A0check' : 'daily check',
  );

  return (
    <StatusHeading
      icon={Activity}
      color="blue"
      calibrationCount={runCount}
      overline="Today’s check is ready"
      title="How sharp are you?"
      message={
        remainingCount > 0
          ? `A minute of attention and reaction time. Learning your range takes ${remainingText}.`
          : 'A minute of attention and reaction time, compared with your own range.'
      }
    />
  );
}

export function DiagnosticsPage({ navigation }) {
  const countedRuns = useAppStore(selectDiagnosticRuns);
  const today = useToday();
  const todayRun = findRunByDate(countedRuns, today);

  return (
    <Screen
      glow="blue"
      header={<ScreenHeader title="Diagnostics" />}
      footer={
        <Button
          label={todayRun ? 'Start a practice run' : 'Start today’s check'}
          variant={todayRun ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('DiagnosticRun')}
        />
      }
    >
      {todayRun ? (
        <VerdictHeading overline="Done for today" run={todayRun} countedRuns={countedRuns} />
      ) : (
        <>
          <PendingHeading runCount={countedRuns.length} />
          <Instructions />
        </>
      )}
      {countedRuns.length > 0 && (
        <>
          <Section title="Latest check">
            <MetricCards run={todayRun ?? countedRuns.at(-1)} countedRuns={countedRuns} />
          </Section>
          <RecentRuns countedRuns={countedRuns} today={today} />
        </>
      )}
      <Notice message={DIAGNOSTICS_DISCLAIMER} />
    </Screen>
  );
}
