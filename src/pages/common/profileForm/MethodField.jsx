import { useController } from 'react-hook-form';

import { METHOD_NAMES } from '../../../shared/content/methodNames';
import { MethodDrawing } from './drawings/MethodDrawing';
import { OptionTiles } from './OptionTiles';

const DESCRIPTIONS = { cold: 'Stop all at once', taper: 'Step down to zero' };

const OPTIONS = Object.entries(METHOD_NAMES).map(([value, title]) => ({
  value,
  title,
  description: DESCRIPTIONS[value],
  drawing: <MethodDrawing method={value} />,
}));

/** The field of `MethodSchema`, for a `nicotineType` that can be tapered. */
export function MethodField({ form }) {
  const { field } = useController({ control: form.control, name: 'preferredMethod' });

  return (
    <OptionTiles label="Method" options={OPTIONS} value={field.value} onChange={field.onChange} />
  );
}
