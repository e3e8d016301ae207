import { ChangeRow } from '../../../shared/components/ChangeRow';
import { Notice } from '../../../shared/components/Notice';
import { Stack } from '../../../shared/components/Stack';
import { NewBadgesNotice } from '../../common/profileForm/NewBadgesNotice';

/** `effects` is the result of `listEditEffects`. */
export function EditEffects({ effects, isTaperEnding, newBadgeCount }) {
  return (
    <>
      {isTaperEnding && (
        <Notice
          color="amber"
          title="This ends your taper"
          message="Daily limits stop, and you quit all at once on your quit date."
        />
      )}
      {newBadgeCount > 0 && <NewBadgesNotice badgeCount={newBadgeCount} />}
      <Stack gap="none">
        {effects.map(({ key, ...effect }) => (
          <ChangeRow key={key} {...effect} />
        ))}
      </Stack>
    </>
  );
}
