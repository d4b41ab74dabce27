import KeyRound from 'lucide-react-native/icons/key-round';
import { useSignInWithPasskey } from '../../api/auth';
import { useApiForm } from '../../hooks/useApiForm';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';

export default function PasskeySignInButton() {
  const form = useApiForm({ onSubmit: useSignInWithPasskey() });
  return (
    <>
      <Button
        icon={KeyRound}
        label="Use a passkey"
        variant="secondary"
        requiresConnection
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
      <ErrorText message={form.errorMessage} />
    </>
  );
}
