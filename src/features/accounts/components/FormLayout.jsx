import { Button, ErrorText, ScreenLayout, useIsKeyboardVisible } from '../../../components';

/** A screen whose footer submits `form`. `secondaryAction` takes Button props. */
export function FormLayout({ form, submitLabel, secondaryAction, ...layoutProps }) {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <ScreenLayout
      hasGlow
      footer={
        <>
          <ErrorText message={form.errorMessage} align="center" />
          <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
          {secondaryAction && !isKeyboardVisible && (
            <Button variant="text" size="medium" {...secondaryAction} />
          )}
        </>
      }
      {...layoutProps}
    />
  );
}
