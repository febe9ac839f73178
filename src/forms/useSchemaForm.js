import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { use, useState } from 'react';
import { ApiError } from '../api/ApiError';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { AccountStoreContext } from '../offline/storedValues';
import { trimValues, validateValues } from './validateValues';

/**
 * A TanStack form that is validated by a generated `schema`, or by `validate(values)` returning
 * messages by field. With a `draftKey`, edits are stored until `onSubmit(values)` succeeds. An
 * ApiError thrown by `onSubmit` appears on the field that it names, or else as `errorMessage`.
 */
export function useSchemaForm({
  schema,
  validate = (values) => validateValues(schema, values),
  defaultValues,
  draftKey,
  onSubmit,
}) {
  const accountStore = use(AccountStoreContext);
  const [initialValues] = useState(() => ({
    ...defaultValues,
    ...accountStore.getState()[draftKey],
  }));
  const [serverErrors, setServerErrors] = useState([]);

  function storeDraft(draft) {
    if (draftKey) accountStore.setState({ [draftKey]: draft });
  }

  const form = useForm({
    defaultValues: initialValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: ({ value }) => validate(value) ?? undefined },
    async onSubmit({ value }) {
      setServerErrors([]);
      try {
        await onSubmit(trimValues(value));
        storeDraft(undefined);
      } catch (error) {
        if (!(error instanceof ApiError)) console.error(error);
        setServerErrors(error instanceof ApiError ? error.errors : [{ code: 'unknown' }]);
      }
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const validationErrors = useStore(form.store, (state) => state.errorMap.onDynamic);

  const isFieldError = (error) => error.attr in values;
  const formError = serverErrors.find((error) => !isFieldError(error));
  const fieldErrors = {
    ...Object.fromEntries(
      serverErrors.filter(isFieldError).map((error) => [error.attr, getErrorMessage(error)]),
    ),
    ...validationErrors,
  };

  function setValue(name, value) {
    if (serverErrors.length > 0) setServerErrors([]);
    form.setFieldValue(name, value);
    storeDraft(form.state.values);
  }

  return {
    values,
    fieldErrors,
    errorMessage: formError && getErrorMessage(formError),
    isSubmitting,
    setValue,
    /** The `value`, `onChange` and `error` props of a shared input component. */
    getFieldProps: (name) => ({
      value: values[name],
      onChange: (value) => setValue(name, value),
      error: fieldErrors[name],
    }),
    submitForm: () => (form.state.isSubmitting ? undefined : form.handleSubmit()),
    resetForm() {
      form.reset(defaultValues, { keepDefaultValues: true });
      storeDraft(undefined);
    },
  };
}
