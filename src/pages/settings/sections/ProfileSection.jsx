import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Heart from 'lucide-react-native/icons/heart';
import Package from 'lucide-react-native/icons/package';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectProfile } from '../../../services/store/slices/profileSlice';
import { ListGroup } from '../../../shared/components/ListGroup';
import { Section } from '../../../shared/components/Section';
import { getPriceAt } from '../../../shared/domain/savings';
import { useClockValue } from '../../../shared/hooks/clockHooks';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { describePrice, describeUsage } from '../profileTexts';
import { RouteRow } from '../RouteRow';

export function ProfileSection() {
  const profile = useAppStore(selectProfile);
  const price = useClockValue(now => getPriceAt(profile, now));
  const formatters = useFormatters();
  const { quitAt, reasons } = profile;

  return (
    <Section title="Your plan">
      <ListGroup>
        <RouteRow
          icon={Package}
          iconColor="violet"
          title="Product and amount"
          description={describeUsage(profile, formatters)}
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
          description={
            reasons.length === 0 ? 'None yet' : formatters.formatCount(reasons.length, 'reason')
          }
          routeName="Reasons"
        />
      </ListGroup>
    </Section>
  );
}
