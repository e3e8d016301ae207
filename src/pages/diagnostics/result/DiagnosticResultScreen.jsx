import { useNavigation } from '@react-navigation/native';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectDiagnosticRuns } from '../../../services/store/slices/diagnosticSlice';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { DIAGNOSTICS_DISCLAIMER } from '../../../shared/content/diagnostics';
import { findRunByDate } from '../../../shared/domain/diagnostics/diagnostics';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { MetricCards } from './MetricCards';
import { VerdictHeading } from './StatusHeading';

export function DiagnosticResultScreen({ run, isSaving, onSave }) {
  const navigation = useNavigation();
  const countedRuns = useAppStore(selectDiagnosticRuns);
  const countedRun = findRunByDate(countedRuns, run.date);
  const isPractice = countedRun !== undefined && countedRun.id !== run.id;
  useAnnouncement('Check complete');

  return (
    <Screen
      glow="blue"
      header={<ScreenHeader title="Result" leadingButton="close" />}
      footer={
        countedRun ? (
          <Button label="Done" onPress={navigation.goBack} />
        ) : (
          <Button label="Save result" isLoading={isSaving} onPress={onSave} />
        )
      }
    >
      <VerdictHeading
        overline={isPractice ? 'Practice · not counted' : 'Today’s check'}
        run={run}
        countedRuns={countedRuns}
      />
      <MetricCards run={run} countedRuns={countedRuns} />
      <Notice message={DIAGNOSTICS_DISCLAIMER} />
    </Screen>
  );
}
