import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectProfile } from '../../services/store/slices/profileSlice';
import { Button } from '../../shared/components/Button';
import { Card } from '../../shared/components/Card';
import { ListGroup } from '../../shared/components/ListGroup';
import { ListRow } from '../../shared/components/ListRow';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Section } from '../../shared/components/Section';
import { Row } from '../../shared/components/Stack';
import { SunriseHero } from '../../shared/components/SunriseHero';
import { Text } from '../../shared/components/Text';
import { REASON_SUGGESTIONS_BY_NICOTINE_TYPE } from '../../shared/content/reasonSuggestions';
import { colors, sizes, spacing } from '../../shared/theme';
import { ReasonSheet } from './ReasonSheet';

const EMPTY_HEADING = {
  title: 'Why are you quitting?',
  message: 'Put it in words now. SOS will show it to you when a craving hits.',
};
const LIST_HEADING = {
  title: 'What this is all for',
  message: 'SOS reminds you when a craving hits.',
};

function ReasonCard({ reason, onEdit }) {
  return (
    <Card accessibilityHint="Edits this reason" onPress={onEdit}>
      <Row>
        <Text variant="bodyLarge" style={styles.reason}>
          {reason}
        </Text>
        <Pencil size={sizes.smallIcon} color={colors.textSecondary} />
      </Row>
    </Card>
  );
}

function SuggestionList({ nicotineType, reasons }) {
  const addReason = useAppStore(state => state.addReason);
  const suggestions = REASON_SUGGESTIONS_BY_NICOTINE_TYPE[nicotineType].filter(
    suggestion => !reasons.includes(suggestion),
  );

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Section title="Tap to add">
      <ListGroup>
        {suggestions.map(suggestion => (
          <ListRow
            key={suggestion}
            title={suggestion}
            titleVariant="body"
            trailingIcon={Plus}
            onPress={() => addReason(suggestion)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function ReasonsPage() {
  const { nicotineType, reasons } = useAppStore(selectProfile);
  const [sheetProps, setSheetProps] = useState(null);

  return (
    <Screen
      hero={<SunriseHero {...(reasons.length === 0 ? EMPTY_HEADING : LIST_HEADING)} />}
      header={<ScreenHeader title="Your reasons" />}
      footer={<Button label="Write your own" icon={Pencil} onPress={() => setSheetProps({})} />}
    >
      {reasons.map(reason => (
        <ReasonCard key={reason} reason={reason} onEdit={() => setSheetProps({ reason })} />
      ))}
      <SuggestionList nicotineType={nicotineType} reasons={reasons} />
      {sheetProps && (
        <ReasonSheet {...sheetProps} reasons={reasons} onClose={() => setSheetProps(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  reason: { flex: 1, paddingLeft: spacing.md, borderLeftWidth: 2, borderLeftColor: colors.rose },
});
