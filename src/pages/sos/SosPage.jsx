import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectProtocolCatalog } from '../../services/store/slices/sosSlice';
import { Button } from '../../shared/components/Button';
import { PageHeading } from '../../shared/components/PageHeading';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Row } from '../../shared/components/Stack';
import { sortProtocolsForDisplay } from '../../shared/domain/sos/protocolSelection';
import { findBestProtocol } from '../../shared/domain/sos/protocolStatistics';
import { useIsViewportShort } from '../../shared/hooks/useIsViewportShort';
import { FeaturedProtocolTile, ProtocolTile } from './ProtocolTile';

const HEADING = 'What’s pulling at\u00A0you?';

export function SosPage({ navigation }) {
  // In a short viewport, the large heading would leave room for only one tile.
  const isViewportShort = useIsViewportShort();
  const catalog = useAppStore(selectProtocolCatalog);
  const [firstProtocol, ...otherProtocols] = sortProtocolsForDisplay(catalog);
  const bestProtocol = findBestProtocol(catalog.protocols);

  function getTileProps(protocol) {
    return {
      protocol,
      isBest: protocol === bestProtocol,
      isPinned: catalog.pinnedProtocols.includes(protocol),
      onPress: () => navigation.navigate('SosMission', { protocolId: protocol.id }),
    };
  }

  return (
    <Screen
      glow="plum"
      header={<ScreenHeader title={isViewportShort ? HEADING : undefined} leadingButton="close" />}
      footer={
        <>
          <Button label="Not sure, pick for me" onPress={() => navigation.navigate('SosMission')} />
          <Button
            label="Talk to a person"
            variant="text"
            onPress={() => navigation.navigate('Helplines')}
          />
        </>
      }
    >
      {!isViewportShort && (
        <PageHeading title={HEADING} description="It will pass. Let’s fly it together." />
      )}
      <FeaturedProtocolTile {...getTileProps(firstProtocol)} />
      <Row wrap align="stretch">
        {otherProtocols.map(protocol => (
          <ProtocolTile key={protocol.id} {...getTileProps(protocol)} />
        ))}
      </Row>
    </Screen>
  );
}
