import { useController } from 'react-hook-form';

import { FieldError } from '../../../shared/components/Field';
import { Stack } from '../../../shared/components/Stack';
import { NICOTINE_TYPE_DETAILS } from '../../../shared/content/nicotineTypes';
import { ProductDrawing } from './drawings/ProductDrawing';
import { OptionTiles } from './OptionTiles';
import { changeNicotineType, replaceFormValues } from './profileFormValues';

const OPTIONS = Object.entries(NICOTINE_TYPE_DETAILS).map(
  ([value, { title, shortTitle, description }]) => ({
    value,
    title,
    shortTitle,
    description,
    drawing: <ProductDrawing nicotineType={value} />,
  }),
);

/** The field of `NicotineTypeSchema`. */
export function NicotineTypeField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'nicotineType' });

  return (
    <Stack>
      <FieldError message={fieldState.error?.message} />
      <OptionTiles
        label="Nicotine product"
        options={OPTIONS}
        value={field.value}
        onChange={nextType =>
          replaceFormValues(form, changeNicotineType(form.getValues(), nextType))
        }
      />
    </Stack>
  );
}
