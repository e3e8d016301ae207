import { useController } from 'react-hook-form';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectNicotineType } from '../../../services/store/slices/profileSlice';
import { Chip } from '../../../shared/components/Chip';
import { Row, Stack } from '../../../shared/components/Stack';
import { WIN_SUGGESTIONS } from '../../../shared/content/winSuggestions';
import { toggleItem } from '../../../shared/utils/arrays';
import { NoteField } from './EntryFields';

/** The text of a win. A suggestion adds or removes its own line and leaves typed lines alone. */
export function WinField({ control, name }) {
  const nicotineType = useAppStore(selectNicotineType);
  const { field } = useController({ control, name });
  const lines = field.value.trim().split('\n');

  return (
    <Stack>
      <NoteField
        control={control}
        name={name}
        label="Your win"
        placeholder="Write it down, or tap one below."
      />
      <Row wrap gap="sm">
        {WIN_SUGGESTIONS[nicotineType].map(suggestion => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={lines.includes(suggestion)}
            onPress={() => field.onChange(toggleItem(lines, suggestion).join('\n').trim())}
          />
        ))}
      </Row>
    </Stack>
  );
}
