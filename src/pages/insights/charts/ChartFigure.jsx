import { Stack } from '../../../shared/components/Stack';

/** Presents its children to screen readers as one image whose text equivalent is `label`. */
export function ChartFigure({ label, children }) {
  return (
    <Stack accessible role="img" aria-label={label}>
      <Stack aria-hidden gap="xs">
        {children}
      </Stack>
    </Stack>
  );
}
