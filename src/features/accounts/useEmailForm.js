import { useEffect, useEffectEvent } from 'react';
import { useSchemaForm } from '../../forms';
import { useAccountValue } from '../../offline';

/** A `useSchemaForm` whose `email` the signed-out screens share. Its input takes `emailFieldProps`. */
export function useEmailForm({ defaultValues, ...options }) {
  const [email, setEmail] = useAccountValue('accounts.typedEmail', '');
  const form = useSchemaForm({ ...options, defaultValues: { email, ...defaultValues } });
  const setFormEmail = useEffectEvent((value) => form.setValue('email', value));

  useEffect(() => {
    setFormEmail(email);
  }, [email]);

  const emailFieldProps = { value: email, onChange: setEmail, error: form.fieldErrors.email };
  return { ...form, emailFieldProps };
}
