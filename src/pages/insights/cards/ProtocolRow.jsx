import { IconTile } from '../../../shared/components/IconTile';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { sizes } from '../../../shared/theme';
import { PROTOCOL_ICONS } from '../../common/protocolIcons';

function listFacts({ passedCount, completedCount, abandonedCount, meanDrop }, { formatNumber }) {
  return [
    completedCount > 0 && `${formatNumber(passedCount)} of ${formatNumber(completedCount)} passed`,
    meanDrop !== null &&
      `average\u00A0${meanDrop < 0 ? 'rise' : 'drop'}\u00A0${formatNumber(Math.abs(meanDrop))}`,
    abandonedCount > 0 && `${formatNumber(abandonedCount)} ended early`,
  ].filter(Boolean);
}

/** The results of a `protocol` that has at least one session. */
export function ProtocolRow({ protocol: { id, title, statistics } }) {
  const formatters = useFormatters();
  const { successRate } = statistics;
  const rateText = successRate === null ? 'No result' : formatters.formatPercent(successRate);
  const facts = listFacts(statistics, formatters);

  return (
    <Row accessible aria-label={[title, rateText, ...facts].join(', ')} align="flex-start">
      <IconTile {...PROTOCOL_ICONS[id]} size={sizes.smallIconTile} />
      <Stack fill gap="xs">
        <Row gap="sm">
          <Text fill>{title}</Text>
          <Text variant="bodyStrong" color={successRate === null ? 'textSecondary' : 'text'}>
            {rateText}
          </Text>
        </Row>
        {successRate !== null && <ProgressBar fraction={successRate} />}
        <Text variant="caption" color="textSecondary">
          {facts.join(' · ')}
        </Text>
      </Stack>
    </Row>
  );
}
