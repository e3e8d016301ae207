import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectActiveCustomTriggers } from '../../../services/store/slices/triggerSlice';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { PageHeading } from '../../../shared/components/PageHeading';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Text } from '../../../shared/components/Text';
import { TriggersIllustration } from '../illustrations';
import { NewTriggerSheet, TriggerEditSheet } from './TriggerSheets';

function TriggerList({ onEdit }) {
  const triggers = useAppStore(selectActiveCustomTriggers);

  if (triggers.length === 0) {
    return (
      <EmptyState
        illustration={<TriggersIllustration size={168} />}
        title="What sets it off for you?"
        message="Name a place, person or moment of your own, then pick it whenever you log."
      />
    );
  }
  return (
    <>
      <PageHeading title={'What sets it\noff for you'} action={<TriggersIllustration />} />
      <ListGroup>
        {triggers.map(trigger => (
          <ListRow
            key={trigger.id}
            icon={Tag}
            iconColor="amber"
            title={trigger.label}
            trailingIcon={Pencil}
            onPress={() => onEdit(trigger)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textSecondary">
        These appear beside the built-in triggers when you log. If you delete one, past entries keep
        it.
      </Text>
    </>
  );
}

export function CustomTriggersPage() {
  const [isAdding, setIsAdding] = useState(false);
  const [editedTrigger, setEditedTrigger] = useState(null);

  return (
    <Screen
      glow="violet"
      header={<ScreenHeader title="Custom triggers" />}
      footer={<Button label="Add a trigger" icon={Plus} onPress={() => setIsAdding(true)} />}
    >
      <TriggerList onEdit={setEditedTrigger} />
      {isAdding && <NewTriggerSheet onClose={() => setIsAdding(false)} />}
      {editedTrigger && (
        <TriggerEditSheet trigger={editedTrigger} onClose={() => setEditedTrigger(null)} />
      )}
    </Screen>
  );
}
