import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';

/**
 * Returns a react-hook-form form validated by the valibot `schema`. `handleSubmit` passes the
 * schema's output, so typed numbers arrive parsed.
 */
export function useSchemaForm({ schema, defaultValues }) {
  return useForm({ resolver: valibotResolver(schema), defaultValues, mode: 'onTouched' });
}
