import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import Package from 'lucide-react-native/icons/package';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';

import { selectProfile } from '../../../services/store/profileSlice';
import { useAppStore } from '../../../services/store/StoreContext';
import { ListGroup } from '../../../shared/components/ListGroup';
import { Section } from '../../../shared/components/Section';
import { NICOTINE_TYPE_DETAILS } from '../../../shared/content/nicotineTypes';
import { getPriceAt } from '../../../shared/domain/savings';
import { UNIT_NAMES } from '../../../shared/format/numberFormatters';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useClockValue } from '../../../shared/hooks/useNow';
import { AMOUNT_INPUTS, PRICE_INPUTS } from '../../common/profileForm/unitInputs';
import { RouteRow } from '../RouteRow';
import { formatItemCount } from './formatItemCount';

function describeAmount({ unit, baselineDaily }, { formatAmount }) {
  const { period } = AMOUNT_INPUTS[unit];
  return `${formatAmount(baselineDaily * period.dayCount, unit)} a ${period.name}`;
}

function describePrice({ unit, currency }, { packagePrice, packageSize }, { formatMoney }) {
  const basisName = packageSize === 1 ? UNIT_NAMES[unit].singular : PRICE_INPUTS[unit].packageName;
  return `${formatMoney(packagePrice, currency)} per ${basisName}`;
}

export function ProfileSection() {
  const profile = useAppStore(selectProfile);
  const price = useClockValue(now => getPriceAt(profile, now));
  const formatters = useFormatters();
  const { nicotineType, quitAt, reasons } = profile;

  return (
    <Section title="Your plan">
      <ListGroup>
        <RouteRow
          icon={Package}
          iconColor="violet"
          title="Product"
          description={NICOTINE_TYPE_DETAILS[nicotineType].title}
          routeName="UsageEdit"
        />
        <RouteRow
          icon={Gauge}
          iconColor="blue"
          title="Amount"
          description={describeAmount(profile, formatters)}
          routeName="UsageEdit"
        />
        <RouteRow
          icon={PiggyBank}
          iconColor="amber"
          title="Price"
          description={describePrice(profile, price, formatters)}
          routeName="PriceEdit"
        />
        <RouteRow
          icon={CalendarDays}
          title="Quit date"
          description={formatters.formatDateAt(quitAt, 'medium')}
          routeName="QuitDateEdit"
        />
        <RouteRow
          icon={Heart}
          iconColor="rose"
          title="Your reasons"
          value={formatItemCount(reasons)}
          routeName="Reasons"
        />
      </ListGroup>
    </Section>
  );
}
