import { useNavigation } from '@react-navigation/native';
import { useMe, useUpdateProfile } from '../../api/users';
import AvatarEditor from '../../components/account/AvatarEditor';
import ProfileFields, { PROFILE_FIELDS_BY_ERROR_CODE } from '../../components/auth/ProfileFields';
import AppText from '../../components/ui/AppText';
import FormScreen from '../../components/ui/FormScreen';
import FormSkeleton from '../../components/ui/FormSkeleton';
import FormTextField from '../../components/ui/FormTextField';
import QueryScreen from '../../components/ui/QueryScreen';
import { MAX_BIO_LENGTH } from '../../constants/limits';
import { useApiForm } from '../../hooks/useApiForm';

const TITLE = 'Edit profile';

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
    <FormScreen form={form} title={TITLE} submitLabel="Save">
      <AvatarEditor account={account} />
      <ProfileFields form={form} />
      {form.formState.dirtyFields.handle ? (
        <AppText variant="caption">
          Links and QR codes with @{account.handle} will still lead to you.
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
    </FormScreen>
  );
}

export default function EditProfileScreen() {
  return (
    <QueryScreen query={useMe()} title={TITLE} skeleton={<FormSkeleton />}>
      {(account) => <ProfileForm account={account} />}
    </QueryScreen>
  );
}
