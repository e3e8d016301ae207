import { useNavigation } from '@react-navigation/native';
import Sunrise from 'lucide-react-native/icons/sunrise';
import TrendingDown from 'lucide-react-native/icons/trending-down';

import { selectProfile, selectQuitAttempts } from '../../../services/store/profileSlice';
import { useProgress } from '../../../services/store/progressHooks';
import { useAppStore } from '../../../services/store/StoreContext';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { PageHeading } from '../../../shared/components/PageHeading';
import { QuitDateFields } from '../../common/profileForm/QuitDateFields';
import { useActiveTaper } from '../../common/taper/useActiveTaper';
import { ProfileEditScreen } from './ProfileEditScreen';
import { ScheduleFields } from './ScheduleFields';
import { useScheduleForm } from './useScheduleForm';

/** Replaces this page with `routeName`, whose edit would leave this form out of date. */
function AlternativeLink({ routeName, ...rowProps }) {
  const navigation = useNavigation();

  return (
    <ListGroup>
      <ListRow onPress={() => navigation.replace(routeName)} {...rowProps} />
    </ListGroup>
  );
}

function CorrectionContent({ form }) {
  return (
    <>
      <PageHeading
        variant="subtitle"
        title="Correct your Day 0"
        description="Days and savings are counted again from the date you set. Earlier slips stay in your log but no longer count."
      />
      <QuitDateFields form={form} />
      <AlternativeLink
        icon={Sunrise}
        iconColor="amber"
        title="Start again instead"
        description="After a relapse, this keeps your base, best streak and savings."
        routeName="NewAttempt"
      />
    </>
  );
}

function TaperContent({ form }) {
  return (
    <>
      <PageHeading
        variant="subtitle"
        title="Your taper sets Day 0"
        description="Choosing another date here ends the taper."
      />
      <QuitDateFields form={form} />
      <AlternativeLink
        icon={TrendingDown}
        iconColor="violet"
        title="Adjust your taper instead"
        description="Move Day 0 and keep stepping down."
        routeName="TaperEdit"
      />
    </>
  );
}

function CountdownContent({ form }) {
  return (
    <>
      <PageHeading
        variant="subtitle"
        title="When is Day 0?"
        description="Days and savings count from then."
      />
      <ScheduleFields form={form} />
    </>
  );
}

export function QuitDateEditPage() {
  const { quitAt } = useAppStore(selectProfile);
  const quitAttempts = useAppStore(selectQuitAttempts);
  const { hasQuit } = useProgress();
  const isTapering = useActiveTaper() !== null;
  const form = useScheduleForm({
    initialQuitAt: quitAt,
    minimumQuitAt: quitAttempts.at(-1)?.endedAt ?? 0,
    minimumReason: 'when your last attempt ended',
  });
  const FutureContent = isTapering ? TaperContent : CountdownContent;

  return (
    <ProfileEditScreen title="Quit date" kind="quitDate" form={form}>
      {hasQuit ? <CorrectionContent form={form} /> : <FutureContent form={form} />}
    </ProfileEditScreen>
  );
}
