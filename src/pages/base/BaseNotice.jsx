import Rocket from 'lucide-react-native/icons/rocket';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sun from 'lucide-react-native/icons/sun';

import { useProgressValue } from '../../services/store/hooks/progressHooks';
import { Notice } from '../../shared/components/Notice';
import { isBaseFromEarlierAttempt } from '../../shared/domain/baseModules';
import { useFormatters } from '../../shared/hooks/useFormatters';

/** Explains a base that is complete, ahead of the current clean days, or not yet started. */
export function BaseNotice({ dayCount, progress, isComplete }) {
  const { formatCount } = useFormatters();
  const isFromEarlierAttempt = useProgressValue(isBaseFromEarlierAttempt);

  if (isComplete) {
    return (
      <Notice
        icon={Sun}
        color="primary"
        title="Your base is complete"
        message="A year of clean days built all of this, and it stays yours."
      />
    );
  }
  if (dayCount > progress.cleanDays) {
    return (
      <Notice
        icon={ShieldCheck}
        color="primary"
        title={isFromEarlierAttempt ? 'Kept from an earlier attempt' : 'Every level is kept'}
        message={`You built this in ${formatCount(dayCount, 'clean day')}. It grows again once you pass that count.`}
      />
    );
  }
  if (!progress.hasQuit) {
    return (
      <Notice
        icon={Rocket}
        title="Building starts on Day 0"
        message="From then on, every clean day adds to this outpost. A slip never takes a level away."
      />
    );
  }
  return null;
}
