import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectTriggerLabels, selectTriggers } from '../../../services/store/slices/triggerSlice';
import { Chip } from '../../../shared/components/Chip';
import { Row } from '../../../shared/components/Stack';
import { toggleItem } from '../../../shared/utils/arrays';
import { TriggerLabelSheet } from './TriggerLabelSheet';

const COLLAPSED_TRIGGER_COUNT = 5;

/**
 * Selects any number of triggers, or one if `isSingleChoice`. The most used come first; "More" shows
 * the rest.
 */
export function TriggerPicker({ selectedIds, isSingleChoice = false, onChange }) {
  const triggers = useAppStore(selectTriggers);
  const labelsById = useAppStore(selectTriggerLabels);
  const addCustomTrigger = useAppStore(state => state.addCustomTrigger);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isAddingTrigger, setIsAddingTrigger] = useState(false);

  const offeredIds = triggers.map(trigger => trigger.id);
  // The first chips are fixed at mount, so that none moves or disappears under the user's finger.
  const [initialIds] = useState([...selectedIds, ...offeredIds.slice(0, COLLAPSED_TRIGGER_COUNT)]);
  const expandedIds = isExpanded ? offeredIds : [];
  const visibleIds = [...new Set([...initialIds, ...expandedIds, ...selectedIds])];

  function openLabelSheet() {
    // On Android, a sheet that opens while the keyboard is showing can stay behind it.
    Keyboard.dismiss();
    setIsAddingTrigger(true);
  }

  async function addTrigger({ label }) {
    const { ok, id } = await addCustomTrigger(label);
    if (ok) {
      setIsAddingTrigger(false);
      onChange(isSingleChoice ? [id] : [...new Set([...selectedIds, id])]);
    }
  }

  return (
    <Row wrap gap="sm">
      {visibleIds.map(id => (
        <Chip
          key={id}
          role={isSingleChoice ? 'radio' : 'checkbox'}
          label={labelsById[id]}
          isSelected={selectedIds.includes(id)}
          onPress={() => onChange(isSingleChoice ? [id] : toggleItem(selectedIds, id))}
        />
      ))}
      {isExpanded ? (
        <Chip role="button" icon={Plus} label="Add your own" onPress={openLabelSheet} />
      ) : (
        <Chip
          role="button"
          icon={Plus}
          label="More"
          aria-label="More triggers"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isAddingTrigger && (
        <TriggerLabelSheet
          title="Add a trigger"
          submitLabel="Add trigger"
          onSubmit={addTrigger}
          onClose={() => setIsAddingTrigger(false)}
        />
      )}
    </Row>
  );
}
