import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { isTaperAvailable } from '../../../shared/domain/profile/quitMethods';
import { getFirstPlanStart } from '../../../shared/domain/taper';
import { useToday } from '../../../shared/hooks/clockHooks';
import { MethodField } from '../../common/profileForm/MethodField';
import { AmountSchema } from '../../common/profileForm/profileFormSchemas';
import { QuitDateFields } from '../../common/profileForm/QuitDateFields';
import { getQuitMethod } from '../../common/profileForm/scheduleForm';
import { StartingDayCard } from '../../common/profileForm/StartingDayCard';
import { TaperPlanFields } from '../../common/taper/TaperPlanFields';

/** Renders nothing while the amount in `form`, from which the taper starts, is invalid. */
function TaperFields({ form }) {
  const today = useToday();
  const values = useWatch({ control: form.control });
  const { success, output: usage } = v.safeParse(AmountSchema, values);

  return success ? <TaperPlanFields form={form} start={getFirstPlanStart(usage, today)} /> : null;
}

/** The fields of `useScheduleForm`, with a choice of method if the user's product can be tapered. */
export function ScheduleFields({ form }) {
  const nicotineType = useWatch({ control: form.control, name: 'nicotineType' });
  const method = useWatch({ control: form.control, compute: getQuitMethod });

  return (
    <>
      {isTaperAvailable(nicotineType) && <MethodField form={form} />}
      {method === 'taper' ? (
        <TaperFields form={form} />
      ) : (
        <>
          <QuitDateFields form={form} />
          <StartingDayCard form={form} />
        </>
      )}
    </>
  );
}
