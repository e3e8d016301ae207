import { ChangeRow } from '../../../shared/components/ChangeRow';
import { Notice } from '../../../shared/components/Notice';
import { Stack } from '../../../shared/components/Stack';

/** `effects` is the result of `listEditEffects`. */
export function EditEffects({ effects, isTaperEnding }) {
  return (
    <>
      {isTaperEnding && (
        <Notice
          color="amber"
          title="This ends your taper"
          message="Daily limits stop, and you quit all at once on your quit date."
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
