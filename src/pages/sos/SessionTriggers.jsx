import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { FadeIn } from '../../shared/components/FadeIn';
import { Field } from '../../shared/components/Field';
import { ListGroup } from '../../shared/components/ListGroup';
import { ListRow } from '../../shared/components/ListRow';
import { TriggerPicker } from '../common/triggers/TriggerPicker';

/**
 * Edits the triggers of `session`. The picker stays collapsed until `after` is rated or the user
 * opens it, so that the screen asks one question at a time.
 */
export function SessionTriggers({ session, onChange }) {
  const [isExpanded, setIsExpanded] = useState(false);

  if (!isExpanded && session.after === null) {
    return (
      <ListGroup>
        <ListRow
          title="Add what set it off"
          titleVariant="body"
          trailingIcon={Plus}
          onPress={() => setIsExpanded(true)}
        />
      </ListGroup>
    );
  }
  return (
    <FadeIn>
      <Field label="What set it off (optional)">
        <TriggerPicker
          selectedIds={session.triggerIds}
          onChange={triggerIds => onChange({ triggerIds })}
        />
      </Field>
    </FadeIn>
  );
}
