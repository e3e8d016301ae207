import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Pause from 'lucide-react-native/icons/pause';

import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { OVER_LIMIT_TIPS } from '../../../shared/content/taperTexts';
import { getDayIndex } from '../../../shared/domain/taper';
import { shouldOfferHold } from '../../../shared/domain/taperDays';
import { useFormatters } from '../../../shared/hooks/useFormatters';

/** Offers a hold after three days over the limit, and otherwise a tip while today is over it. */
export function OverLimitNotice({ taper }) {
  const { plan, currentDay } = taper;
  const navigation = useNavigation();
  const { formatCount } = useFormatters();

  if (shouldOfferHold(taper, currentDay.date)) {
    return (
      <Notice
        icon={Pause}
        title="This step may need more time"
        message={`You’ve logged three days above plan. You can stay at this limit for ${formatCount(plan.stepDays, 'more day')}.`}
      >
        <Button
          isCompact
          variant="secondary"
          label="Hold this step"
          onPress={() => navigation.navigate('TaperEdit', { kind: 'hold' })}
        />
      </Notice>
    );
  }
  if (!currentDay.overLimit) {
    return null;
  }
  const tips = OVER_LIMIT_TIPS[plan.unit];
  return (
    <Notice
      icon={Lightbulb}
      color="amber"
      title="Above plan today. Your taper continues."
      message={tips[getDayIndex(plan, currentDay.date) % tips.length]}
    />
  );
}
