import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { EmptyState } from '../../shared/components/EmptyState';
import { PageHeading } from '../../shared/components/PageHeading';
import { Screen } from '../../shared/components/Screen';

export function LogPage() {
  return (
    <Screen>
      <PageHeading title="Log" />
      <EmptyState
        icon={NotebookPen}
        title="Your flight log"
        message="No entries yet — log your first craving or win."
      />
    </Screen>
  );
}
