import { useWatch } from 'react-hook-form';

import { isTaperAvailable } from '../../../shared/domain/profile/quitMethods';
import { FirstPlanFields } from '../../common/profileForm/FirstPlanFields';
import { MethodField } from '../../common/profileForm/MethodField';
import { QuitDateFields } from '../../common/profileForm/QuitDateFields';
import { getQuitMethod } from '../../common/profileForm/scheduleForm';
import { DayPreviewCard } from './DayPreviewCard';

/** The fields of `useScheduleForm`, with a choice of method if the user's product can be tapered. */
export function ScheduleFields({ form }) {
  const nicotineType = useWatch({ control: form.control, name: 'nicotineType' });
  const method = useWatch({ control: form.control, compute: getQuitMethod });

  return (
    <>
      {isTaperAvailable(nicotineType) && <MethodField form={form} />}
      {method === 'taper' ? (
        <FirstPlanFields form={form} />
      ) : (
        <>
          <QuitDateFields form={form} />
          <DayPreviewCard form={form} />
        </>
      )}
    </>
  );
}
