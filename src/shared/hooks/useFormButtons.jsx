import Trash from 'lucide-react-native/icons/trash';

import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { useAsyncAction } from './useAsyncAction';

/**
 * Returns `submitButton` and, with `onDelete`, `deleteButton`. Each is disabled while the other's
 * action is pending.
 */
export function useFormButtons({ submitLabel, deleteLabel, onSubmit, onDelete }) {
  const [handleSave, isSaving] = useAsyncAction(onSubmit);
  const [handleDelete, isDeleting] = useAsyncAction(onDelete);

  return {
    submitButton: (
      <Button label={submitLabel} isLoading={isSaving} disabled={isDeleting} onPress={handleSave} />
    ),
    deleteButton: onDelete && (
      <IconButton icon={Trash} label={deleteLabel} disabled={isSaving} onPress={handleDelete} />
    ),
  };
}
