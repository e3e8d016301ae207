import Plus from 'lucide-react-native/icons/plus';

import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { findUnloggedYesterday } from '../../../shared/domain/taperDays';
import { DoseCounter } from './DoseCounter';
import { useDoseSheet } from './useDoseSheet';

export function DoseCard({ taper }) {
  const { editDay, doseSheet } = useDoseSheet(taper.plan.unit);
  const unloggedDay = findUnloggedYesterday(taper.days, taper.currentDay.date);

  return (
    <Card>
      <DoseCounter taper={taper} />
      {unloggedDay !== null && (
        <Button
          isCompact
          variant="secondary"
          icon={Plus}
          label="Add yesterday’s total"
          onPress={() => editDay(unloggedDay)}
        />
      )}
      {doseSheet}
    </Card>
  );
}
