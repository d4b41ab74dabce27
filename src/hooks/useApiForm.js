import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../utils/errors';

/**
 * react-hook-form, plus `submit`, `isSubmitting` and `errorMessage`. A failure keeps the input and
 * is shown at the field that `fieldsByErrorCode` names, or else in `errorMessage`.
 *
 * @param {(values: object) => Promise<unknown>} options.onSubmit
 */
export function useApiForm({ onSubmit, fieldsByErrorCode = {}, ...formOptions }) {
  const form = useForm(formOptions);
  // A ref, because a second tap can arrive before the next render.
  const isSubmittingRef = useRef(false);

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      form.setError(fieldsByErrorCode[error.code] ?? 'root', { message: getErrorMessage(error) });
    }
  }

  async function submitOnce() {
    if (!isSubmittingRef.current) {
      isSubmittingRef.current = true;
      await form.handleSubmit(submitValues)();
      isSubmittingRef.current = false;
    }
  }

  const { isSubmitting, isDirty, errors } = form.formState;
  return { ...form, submit: submitOnce, isSubmitting, isDirty, errorMessage: errors.root?.message };
}

/** Returns react-hook-form rules that reject a blank text with `message`. */
export function requireText(message) {
  return { validate: (text) => text.trim() !== '' || message };
}
