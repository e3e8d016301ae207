import CigaretteOff from 'lucide-react-native/icons/cigarette-off';

import { Notice } from '../../shared/components/Notice';

export function SmokingNotice() {
  return (
    <Notice
      icon={CigaretteOff}
      title="Not smoking comes first"
      message="Staying away from cigarettes matters more than this plan. If cutting down makes you want to smoke, hold your step and ask a pharmacist about nicotine replacement."
    />
  );
}
