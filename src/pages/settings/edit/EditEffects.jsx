import Award from 'lucide-react-native/icons/award';

import { ChangeRow } from '../../../shared/components/ChangeRow';
import { Notice } from '../../../shared/components/Notice';
import { Stack } from '../../../shared/components/Stack';
import { useFormatters } from '../../../shared/hooks/useFormatters';

/** `effects` is the result of `listEditEffects`. */
export function EditEffects({ effects, isTaperEnding, newBadgeCount }) {
  const { formatCount } = useFormatters();

  return (
    <>
      {isTaperEnding && (
        <Notice
          color="amber"
          title="This ends your taper"
          message="Daily limits stop, and you quit all at once on your quit date."
        />
      )}
      {newBadgeCount > 0 && (
        <Notice
          icon={Award}
          color="amber"
          title={`This awards ${formatCount(newBadgeCount, 'badge')} for good`}
          message="Check the date and year. Correcting them later won’t take a badge back."
        />
      )}
      <Stack gap="none">
        {effects.map(({ key, ...effect }) => (
          <ChangeRow key={key} {...effect} />
        ))}
      </Stack>
    </>
  );
}
