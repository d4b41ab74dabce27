import AtSign from 'lucide-react-native/icons/at-sign';
import UserRound from 'lucide-react-native/icons/user-round';
import { requireText } from '../../hooks/useApiForm';
import FormTextField from '../ui/FormTextField';

export const PROFILE_FIELDS_BY_ERROR_CODE = { invalid_handle: 'handle', handle_taken: 'handle' };

export default function ProfileFields({ form, onNameChange }) {
  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        icon={UserRound}
        rules={{
          ...requireText('Enter the name people know you by.'),
          onChange: ({ target }) => onNameChange?.(target.value),
        }}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('handle')}
      />
      <FormTextField
        control={form.control}
        name="handle"
        label="Handle"
        icon={AtSign}
        hint="People find you by it, and it’s in your public links."
        rules={requireText('Choose a handle.')}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </>
  );
}
