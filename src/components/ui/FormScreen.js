import AppText from './AppText';
import Button from './Button';
import DiscardGuard from './DiscardGuard';
import ErrorText from './ErrorText';
import Header from './Header';
import Screen from './Screen';
import ScrollContent from './ScrollContent';

/**
 * A Screen around the fields of a useApiForm that needs a connection.
 *
 * @param {string} [props.note] Shown above the submit button.
 */
export default function FormScreen({ form, title, subtitle, note, submitLabel, children }) {
  return (
    <Screen
      header={<Header title={title} subtitle={subtitle} />}
      footer={
        <>
          {note ? (
            <AppText variant="caption" isCentered>
              {note}
            </AppText>
          ) : null}
          <ErrorText message={form.errorMessage} />
          <Button
            label={submitLabel}
            requiresConnection
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <ScrollContent>{children}</ScrollContent>
      <DiscardGuard hasUnsavedInput={form.isDirty} />
    </Screen>
  );
}
