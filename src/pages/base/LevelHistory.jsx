import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';

import { useProgressValue } from '../../services/store/hooks/progressHooks';
import { ListGroup } from '../../shared/components/ListGroup';
import { ListRow } from '../../shared/components/ListRow';
import { Section } from '../../shared/components/Section';
import { findLevelUnlock } from '../../shared/domain/baseModules';
import { useToday } from '../../shared/hooks/clockHooks';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { toLocalDate } from '../../shared/utils/calendar';

function describeUnlock({ reachedAt, isFromEarlierAttempt }, today, { formatInlineDate }) {
  const text =
    reachedAt === null
      ? 'Reached and kept'
      : `Reached ${formatInlineDate(toLocalDate(reachedAt), today)}`;
  return isFromEarlierAttempt ? `${text}, earlier attempt` : text;
}

function LevelRow({ baseModule, level, unlockDay }) {
  const formatters = useFormatters();
  const today = useToday();
  const unlock = useProgressValue((records, now) => findLevelUnlock(records, now, unlockDay));
  const title = `Level ${level} · ${baseModule.levelNames[level]}`;

  if (unlock === null) {
    const description = `Unlocks at ${formatters.formatCount(unlockDay, 'clean day')}`;
    return (
      <ListRow icon={Lock} iconColor="textPlaceholder" title={title} description={description} />
    );
  }
  return (
    <ListRow
      icon={Check}
      iconColor={baseModule.color}
      title={title}
      description={describeUnlock(unlock, today, formatters)}
    />
  );
}

export function LevelHistory({ baseModule }) {
  return (
    <Section title="Level history">
      <ListGroup>
        {baseModule.unlockDays.map((unlockDay, index) => (
          <LevelRow
            key={unlockDay}
            baseModule={baseModule}
            level={index + 1}
            unlockDay={unlockDay}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
