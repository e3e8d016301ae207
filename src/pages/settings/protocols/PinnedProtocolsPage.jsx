import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pin from 'lucide-react-native/icons/pin';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { IconButton } from '../../../shared/components/IconButton';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { PageHeading } from '../../../shared/components/PageHeading';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Section } from '../../../shared/components/Section';
import { Row } from '../../../shared/components/Stack';
import { getTotalDurationMs } from '../../../shared/domain/sos/sosTimeline';
import { formatDuration } from '../../../shared/format/durations';
import { colors } from '../../../shared/theme';
import { PROTOCOL_ICONS } from '../../common/protocolIcons';
import { PinIllustration } from '../illustrations';
import { usePinnedProtocols } from './usePinnedProtocols';

function PinnedIcon({ size }) {
  return <Pin size={size} color={colors.primary} fill={colors.primary} />;
}

function PinnableProtocolRow({ protocol, children }) {
  const { icon, color } = PROTOCOL_ICONS[protocol.id];

  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={protocol.title}
      description={formatDuration(getTotalDurationMs(protocol.steps))}
    >
      <Row gap="none">{children}</Row>
    </ListRow>
  );
}

function PinnedSection({ protocols }) {
  const pinProtocols = useAppStore(state => state.pinProtocols);
  const unpinProtocol = useAppStore(state => state.unpinProtocol);

  function moveProtocolUp(index) {
    const leadingProtocols = [...protocols.slice(0, index - 1), protocols[index]];
    return pinProtocols(leadingProtocols.map(protocol => protocol.id));
  }

  return (
    <Section title="First in SOS, in this order">
      <ListGroup>
        {protocols.length === 0 && (
          <ListRow
            icon={Pin}
            title="Nothing pinned yet"
            description="Pin the ones that help you most."
          />
        )}
        {protocols.map((protocol, index) => (
          <PinnableProtocolRow key={protocol.id} protocol={protocol}>
            {index > 0 && (
              <IconButton
                icon={ArrowUp}
                variant="plain"
                label={`Move ${protocol.title} up`}
                onPress={() => moveProtocolUp(index)}
              />
            )}
            <IconButton
              icon={PinnedIcon}
              variant="plain"
              label={`Unpin ${protocol.title}`}
              onPress={() => unpinProtocol(protocol.id)}
            />
          </PinnableProtocolRow>
        ))}
      </ListGroup>
    </Section>
  );
}

export function PinnedProtocolsPage() {
  const { pinnedProtocols, unpinnedProtocols } = usePinnedProtocols();
  const pinProtocols = useAppStore(state => state.pinProtocols);
  const pinnedIds = pinnedProtocols.map(protocol => protocol.id);

  return (
    <Screen glow="violet" header={<ScreenHeader title="Pinned protocols" />}>
      <PageHeading title="Keep what works on top" action={<PinIllustration />} />
      <PinnedSection protocols={pinnedProtocols} />
      {unpinnedProtocols.length > 0 && (
        <Section title="More protocols">
          <ListGroup>
            {unpinnedProtocols.map(protocol => (
              <PinnableProtocolRow key={protocol.id} protocol={protocol}>
                <IconButton
                  icon={Pin}
                  variant="plain"
                  label={`Pin ${protocol.title}`}
                  onPress={() => pinProtocols([...pinnedIds, protocol.id])}
                />
              </PinnableProtocolRow>
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}
