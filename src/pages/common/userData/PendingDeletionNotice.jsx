import RadioTower from 'lucide-react-native/icons/radio-tower';

import { Notice } from '../../../shared/components/Notice';

export function PendingDeletionNotice() {
  return (
    <Notice
      icon={RadioTower}
      color="amber"
      title="Still deleting your Beacon data"
      message="It finishes once Landfall is open and online. Keep the app until then."
    />
  );
}
