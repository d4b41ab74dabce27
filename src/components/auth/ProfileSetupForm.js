import { useRef } from 'react';
import { useUpdateProfile } from '../../api/users';
import { useAuth } from '../../contexts/AuthContext';
import { useApiForm } from '../../hooks/useApiForm';
import { suggestHandle } from '../../utils/text';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import ProfileFields, { PROFILE_FIELDS_BY_ERROR_CODE } from './ProfileFields';

export default function ProfileSetupForm({ account }) {
  const { credentials, signIn } = useAuth();
  const updateProfile = useUpdateProfile();
  // A web buyer has already given a name at checkout.
  const initialName = account.hasDisplayName ? account.displayName : '';
  const suggestedHandleRef = useRef(suggestHandle(initialName));
  const form = useApiForm({
    defaultValues: { displayName: initialName, handle: suggestHandle(initialName) },
    fieldsByErrorCode: PROFILE_FIELDS_BY_ERROR_CODE,
    async onSubmit(profile) {
      await signIn({ token: credentials.token, user: await updateProfile.mutateAsync(profile) });
    },
  });

  function updateSuggestedHandle(displayName) {
    if (form.getValues('handle') === suggestedHandleRef.current) {
      suggestedHandleRef.current = suggestHandle(displayName);
      form.setValue('handle', suggestedHandleRef.current);
      form.clearErrors('handle');
    }
  }

  return (
    <>
      <ProfileFields form={form} onNameChange={updateSuggestedHandle} />
      <ErrorText message={form.errorMessage} />
      <Button
        label="Continue"
        requiresConnection
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
