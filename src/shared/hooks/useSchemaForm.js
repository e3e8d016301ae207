import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';

import { useServices } from './useServices';

/**
 * Returns a react-hook-form form validated by the valibot `schema`. `handleSubmit` passes the
 * schema's output, so typed numbers arrive parsed. A message function receives the device's
 * language tag as `issue.lang`.
 */
export function useSchemaForm({ schema, defaultValues }) {
  const { locale } = useServices();
  const resolver = valibotResolver(schema, { lang: locale.languageTag });
  return useForm({ resolver, defaultValues, mode: 'onTouched' });
}
