import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectProtocolCatalog } from '../../../services/store/slices/sosSlice';
import {
  findBestProtocol,
  MIN_COMPLETED_COUNT_FOR_BEST,
  rankProtocols,
} from '../../../shared/domain/sos/protocolStatistics';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { sumBy } from '../../../shared/utils/arrays';
import { FindingCard } from './FindingCard';
import { ProtocolRow } from './ProtocolRow';
import { UntriedProtocols } from './UntriedProtocols';

function hasSessions({ statistics }) {
  return statistics.completedCount + statistics.abandonedCount > 0;
}

function describeResults(protocols, { formatCount }) {
  const bestProtocol = findBestProtocol(protocols);
  if (bestProtocol) {
    return {
      title: `“${bestProtocol.title}” works best for you`,
      detail: 'Across all your SOS missions',
    };
  }
  const completedCount = sumBy(protocols, ({ statistics }) => statistics.completedCount);
  const passedCount = sumBy(protocols, ({ statistics }) => statistics.passedCount);
  return {
    title:
      completedCount === 0
        ? 'No SOS mission finished yet'
        : `${passedCount} of ${formatCount(completedCount, 'craving')} passed with SOS`,
    detail: `Finish a protocol ${MIN_COMPLETED_COUNT_FOR_BEST} times, and try others, to see which works best.`,
  };
}

export function ProtocolResultsCard() {
  const formatters = useFormatters();
  const { protocols } = useAppStore(selectProtocolCatalog);
  const untriedProtocols = protocols.filter(protocol => !hasSessions(protocol));

  return (
    <FindingCard {...describeResults(protocols, formatters)}>
      {rankProtocols(protocols.filter(hasSessions)).map(protocol => (
        <ProtocolRow key={protocol.id} protocol={protocol} />
      ))}
      {untriedProtocols.length > 0 && <UntriedProtocols protocols={untriedProtocols} />}
    </FindingCard>
  );
}
