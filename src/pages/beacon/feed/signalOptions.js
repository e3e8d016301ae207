import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';

// `actionName` is the store action that receives the signal's ID.

const FLAG_OPTION = {
  actionName: 'flagSignal',
  row: {
    icon: Flag,
    iconColor: 'amber',
    title: 'Flag signal',
    description: 'It breaks the rules',
  },
  confirmation: {
    title: 'Flag this signal?',
    message: 'You won’t see it again. Three flags hide it for everyone.',
    confirmLabel: 'Flag',
  },
  successMessage: 'Signal flagged. Thank you.',
};

const BLOCK_OPTION = {
  actionName: 'blockAuthor',
  row: {
    icon: UserX,
    iconColor: 'rose',
    title: 'Block author',
    description: 'Stop seeing their signals',
  },
  confirmation: {
    title: 'Block this author?',
    message: 'You won’t see their signals again, and they won’t be told. This can’t be undone.',
    confirmLabel: 'Block',
  },
  successMessage: 'Author blocked.',
};

const DELETE_OPTION = {
  actionName: 'deleteSignal',
  row: {
    icon: Trash,
    iconColor: 'rose',
    title: 'Delete signal',
    description: 'Remove it for everyone',
  },
  confirmation: {
    title: 'Delete your signal?',
    message: 'It leaves Beacon along with its support. This can’t be undone.',
    confirmLabel: 'Delete',
  },
  successMessage: 'Signal deleted.',
};

export function listSignalOptions(signal) {
  return signal.isAuthor ? [DELETE_OPTION] : [FLAG_OPTION, BLOCK_OPTION];
}
