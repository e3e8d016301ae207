import { useNavigation } from '@react-navigation/native';
import Sunrise from 'lucide-react-native/icons/sunrise';
import TrendingDown from 'lucide-react-native/icons/trending-down';

import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';

/** Replaces this page with `routeName`, whose edit would leave this form out of date. */
function AlternativeLink({ routeName, ...rowProps }) {
  const navigation = useNavigation();

  return (
    <ListGroup>
      <ListRow onPress={() => navigation.replace(routeName)} {...rowProps} />
    </ListGroup>
  );
}

export function NewAttemptLink() {
  return (
    <AlternativeLink
      icon={Sunrise}
      iconColor="amber"
      title="Start again instead"
      description="After a relapse, this keeps your base, best streak and savings."
      routeName="NewAttempt"
    />
  );
}

export function TaperEditLink() {
  return (
    <AlternativeLink
      icon={TrendingDown}
      iconColor="violet"
      title="Adjust your taper instead"
      description="Move Day 0 and keep stepping down."
      routeName="TaperEdit"
    />
  );
}
