import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Section } from '../../../shared/components/Section';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { evaluateRun } from '../../../shared/domain/diagnostics/diagnostics';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { describeEvaluation } from './describeEvaluation';
import { VERDICT_STYLES } from './verdictStyles';

const MAX_ROW_COUNT = 7;

function RunRow({ run, countedRuns, today }) {
  const { formatShortDate, formatNumber, formatPercent } = useFormatters();
  const { kind, title, deviationText } = describeEvaluation(evaluateRun(run, countedRuns));
  const { icon, color } = VERDICT_STYLES[kind];

  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={formatShortDate(run.date, today)}
      description={deviationText ? `${title}: ${deviationText}` : title}
    >
      <Stack accessible gap="none" align="flex-end">
        <Text variant="bodyStrong">{formatNumber(run.meanReactionMs)} ms</Text>
        <Text variant="caption" color="textSecondary">
          {formatPercent(run.accuracy)}
        </Text>
      </Stack>
    </ListRow>
  );
}

export function RecentRuns({ countedRuns, today }) {
  const recentRuns = countedRuns.slice(-MAX_ROW_COUNT).reverse();

  return (
    <Section title="Recent checks">
      <ListGroup>
        {recentRuns.map(run => (
          <RunRow key={run.id} run={run} countedRuns={countedRuns} today={today} />
        ))}
      </ListGroup>
    </Section>
  );
}
