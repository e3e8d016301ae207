import Plus from 'lucide-react-native/icons/plus';
import { useController } from 'react-hook-form';

import { selectNicotineType } from '../../../services/store/profileSlice';
import { useAppStore } from '../../../services/store/StoreContext';
import { Chip } from '../../../shared/components/Chip';
import { Row, Stack } from '../../../shared/components/Stack';
import { WIN_SUGGESTIONS } from '../../../shared/content/winSuggestions';
import { NoteField } from './EntryFields';

/** The text of a win. A suggestion is appended on its own line and never replaces typed text. */
export function WinField({ control, name }) {
  const nicotineType = useAppStore(selectNicotineType);
  const { field } = useController({ control, name });

  function appendSuggestion(suggestion) {
    field.onChange(`${field.value.trimEnd()}\n${suggestion}.`.trimStart());
  }

  return (
    <Stack>
      <NoteField control={control} name={name} label="Your win" placeholder="What went well?" />
      <Row wrap gap="sm">
        {WIN_SUGGESTIONS[nicotineType].map(suggestion => (
          <Chip
            key={suggestion}
            role="button"
            icon={Plus}
            label={suggestion}
            accessibilityHint="Adds this to your win"
            disabled={field.value.includes(suggestion)}
            onPress={() => appendSuggestion(suggestion)}
          />
        ))}
      </Row>
    </Stack>
  );
}
