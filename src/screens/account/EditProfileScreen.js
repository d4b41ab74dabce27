import { useNavigation } from '@react-navigation/native';
import { useMe, useUpdateProfile } from '../../api/users';
import AvatarEditor from '../../components/account/AvatarEditor';
import ProfileFields, { PROFILE_FIELDS_BY_ERROR_CODE } from '../../components/auth/ProfileFields';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import DiscardGuard from '../../components/ui/DiscardGuard';
import ErrorText from '../../components/ui/ErrorText';
import FormTextField from '../../components/ui/FormTextField';
import Header from '../../components/ui/Header';
import QueryView from '../../components/ui/QueryView';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import { MAX_BIO_LENGTH } from '../../constants/limits';
import { COLORS } from '../../constants/theme';
import { useApiForm } from '../../hooks/useApiForm';

function ProfileForm({ account }) {
  const navigation = useNavigation();
  const updateProfile = useUpdateProfile();
  const form = useApiForm({
    defaultValues: { displayName: account.displayName, handle: account.handle, bio: account.bio },
    fieldsByErrorCode: PROFILE_FIELDS_BY_ERROR_CODE,
    async onSubmit(profile) {
      await updateProfile.mutateAsync(profile);
      navigation.popTo('Account');
    },
  });

  return (
    <>
      <AvatarEditor account={account} />
      <ProfileFields form={form} />
      {form.formState.dirtyFields.handle ? (
        <AppText variant="caption" color={COLORS.highlight}>
          Links and QR codes with @{account.handle} will stop working.
        </AppText>
      ) : null}
      <FormTextField
        control={form.control}
        name="bio"
        label="Bio"
        placeholder="What do you make?"
        maxLength={MAX_BIO_LENGTH}
        multiline
      />
      <ErrorText message={form.errorMessage} />
      <Button label="Save" requiresConnection isLoading={form.isSubmitting} onPress={form.submit} />
      <DiscardGuard hasUnsavedInput={form.isDirty} />
    </>
  );
}

export default function EditProfileScreen() {
  const meQuery = useMe();
  return (
    <Screen header={<Header title="Edit profile" />}>
      <ScrollContent>
        <QueryView query={meQuery}>{(account) => <ProfileForm account={account} />}</QueryView>
      </ScrollContent>
    </Screen>
  );
}
