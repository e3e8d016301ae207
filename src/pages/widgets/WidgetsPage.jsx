import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { formatWidgetEntry } from '../../services/widget/formatWidgetEntry';
import { selectWidgetRecords } from '../../services/widget/selectWidgetRecords';
import { Button } from '../../shared/components/Button';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Section } from '../../shared/components/Section';
import { Row, Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { listWidgetPeriods } from '../../shared/domain/widgetPeriods';
import { useNow } from '../../shared/hooks/clockHooks';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { useServices } from '../../shared/hooks/useServices';
import { InstructionsSheet } from './InstructionsSheet';
import { LockScreenPreview, MediumWidgetPreview, SmallWidgetPreview } from './widgetPreviews';

// At a font scale of 1, the note fits beside the small widget on the narrowest phone.
const MIN_NOTE_WIDTH = 104;

/** Returns the first entry of a snapshot built now. */
function useWidgetEntry() {
  const records = useAppStore(selectWidgetRecords);
  const now = useNow();
  const formatters = useFormatters();
  const [period] = listWidgetPeriods(records, now, now);
  return formatWidgetEntry(period, formatters);
}

export function WidgetsPage() {
  const { guides, hasLockScreenWidgets, isResizable } = useServices().widget;
  const { fontScale } = useWindowDimensions();
  const entry = useWidgetEntry();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen
      glow="violet"
      header={<ScreenHeader title="Widgets" />}
      footer={<Button label="How to add a widget" onPress={() => setIsSheetOpen(true)} />}
    >
      <Text color="textSecondary">
        See your day count and reach SOS without opening the app first.
      </Text>
      <Section title="Home screen">
        <MediumWidgetPreview entry={entry} />
        <Row wrap gap="lg">
          <SmallWidgetPreview entry={entry} />
          <Stack fill gap="xs" style={{ minWidth: MIN_NOTE_WIDTH * fontScale }}>
            <Text variant="bodyStrong">One-tap help</Text>
            <Text variant="caption" color="textSecondary">
              SOS starts guiding you right away.
            </Text>
          </Stack>
        </Row>
        {isResizable && (
          <Text variant="caption" color="textSecondary">
            Resize the widget to switch between the two.
          </Text>
        )}
      </Section>
      {hasLockScreenWidgets && (
        <Section title="Lock Screen">
          <LockScreenPreview entry={entry} />
          <Text variant="caption" color="textSecondary">
            These never say what you’re counting.
          </Text>
        </Section>
      )}
      {isSheetOpen && <InstructionsSheet guides={guides} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
