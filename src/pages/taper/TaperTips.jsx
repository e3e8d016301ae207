import CigaretteOff from 'lucide-react-native/icons/cigarette-off';
import Gauge from 'lucide-react-native/icons/gauge';

import { Notice } from '../../shared/components/Notice';

export function TaperTips({ nicotineType }) {
  const isVape = nicotineType === 'vape';

  return (
    <>
      <Notice
        icon={Gauge}
        title="Strength counts too"
        message={`Stay at your usual nicotine strength or lower. ${isVape ? 'A stronger liquid' : 'Stronger pouches'} can cancel out a step down.`}
      />
      {isVape && (
        <Notice
          icon={CigaretteOff}
          title="Not smoking comes first"
          message="Staying away from cigarettes matters more than this plan. If cutting down makes you want to smoke, hold your step and ask a pharmacist about nicotine replacement."
        />
      )}
    </>
  );
}
