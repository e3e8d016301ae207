import { useWatch } from 'react-hook-form';

import { getQuitMethod } from '../../common/profileForm/scheduleForm';
import { NotificationPermissionCard } from '../NotificationPermissionCard';
import { QuitDateStep } from './QuitDateStep';
import { TaperStep } from './TaperStep';

export function ScheduleStep({ form }) {
  const method = useWatch({ control: form.control, compute: getQuitMethod });

  return (
    <>
      {method === 'taper' ? <TaperStep form={form} /> : <QuitDateStep form={form} />}
      <NotificationPermissionCard />
    </>
  );
}
