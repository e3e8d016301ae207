import { useWatch } from 'react-hook-form';

import { selectProfile } from '../../../services/store/profileSlice';
import { useAppStore } from '../../../services/store/StoreContext';
import { isTaperAvailable } from '../../../shared/domain/quitMethods';
import { getFirstPlanStart } from '../../../shared/domain/taper';
import { useToday } from '../../../shared/hooks/useNow';
import { MethodField } from '../../common/profileForm/MethodField';
import { QuitDateFields } from '../../common/profileForm/QuitDateFields';
import { getQuitMethod } from '../../common/profileForm/scheduleForm';
import { StartingDayCard } from '../../common/profileForm/StartingDayCard';
import { NewPlanFields } from '../../common/taper/NewPlanFields';

/** The fields of `useScheduleForm`, with a choice of method if the user's product can be tapered. */
export function ScheduleFields({ form }) {
  const profile = useAppStore(selectProfile);
  const today = useToday();
  const method = useWatch({ control: form.control, compute: getQuitMethod });

  return (
    <>
      {isTaperAvailable(profile.nicotineType) && <MethodField form={form} />}
      {method === 'taper' ? (
        <NewPlanFields form={form} start={getFirstPlanStart(profile, today)} />
      ) : (
        <>
          <QuitDateFields form={form} />
          <StartingDayCard form={form} />
        </>
      )}
    </>
  );
}
