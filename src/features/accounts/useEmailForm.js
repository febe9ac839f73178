import { useSchemaForm } from '../../forms';
import { useAccountValue } from '../../offline';

/** A `useSchemaForm` whose `email` the signed-out screens share. Its input takes `emailFieldProps`. */
export function useEmailForm({ defaultValues, ...options }) {
  const [email, setEmail] = useAccountValue('accounts.typedEmail', '');
  const form = useSchemaForm({ ...options, defaultValues: { email, ...defaultValues } });

  function changeEmail(value) {
    form.setValue('email', value);
    setEmail(value);
  }

  return { ...form, emailFieldProps: { ...form.getFieldProps('email'), onChange: changeEmail } };
}
