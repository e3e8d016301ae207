import Heart from 'lucide-react-native/icons/heart';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { selectProfile } from '../../services/store/profileSlice';
import { useAppStore } from '../../services/store/StoreContext';
import { Button } from '../../shared/components/Button';
import { EmptyState } from '../../shared/components/EmptyState';
import { ListGroup } from '../../shared/components/ListGroup';
import { ListRow } from '../../shared/components/ListRow';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Section } from '../../shared/components/Section';
import { Text } from '../../shared/components/Text';
import { REASON_SUGGESTIONS_BY_NICOTINE_TYPE } from '../../shared/content/reasonSuggestions';
import { ReasonSheet } from './ReasonSheet';
import { useReasonActions } from './useReasonActions';

function ReasonList({ reasons, onEdit }) {
  if (reasons.length === 0) {
    return (
      <EmptyState
        icon={Heart}
        color="rose"
        title="Why are you quitting?"
        message="Put it in words now. SOS will show it to you when a craving hits."
      />
    );
  }
  return (
    <>
      <Text color="textSecondary">SOS shows these to you when a craving hits.</Text>
      <ListGroup>
        {reasons.map(reason => (
          <ListRow
            key={reason}
            icon={Heart}
            iconColor="rose"
            title={reason}
            trailingIcon={Pencil}
            onPress={() => onEdit(reason)}
          />
        ))}
      </ListGroup>
    </>
  );
}

function SuggestionList({ nicotineType, reasons }) {
  const { addReason } = useReasonActions();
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
      glow="plum"
      header={<ScreenHeader title="Your reasons" />}
      footer={<Button label="Write your own" icon={Pencil} onPress={() => setSheetProps({})} />}
    >
      <ReasonList reasons={reasons} onEdit={reason => setSheetProps({ reason })} />
      <SuggestionList nicotineType={nicotineType} reasons={reasons} />
      {sheetProps && (
        <ReasonSheet {...sheetProps} reasons={reasons} onClose={() => setSheetProps(null)} />
      )}
    </Screen>
  );
}
