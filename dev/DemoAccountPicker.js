import UserRound from 'lucide-react-native/icons/user-round';
import { useAnonymousApi } from '../src/api/auth';
import Button from '../src/components/ui/Button';
import MenuSheet from '../src/components/ui/MenuSheet';
import { useAuth } from '../src/contexts/AuthContext';
import { useToast } from '../src/contexts/ToastContext';
import { useSheet } from '../src/hooks/useSheet';

export default function DemoAccountPicker() {
  const api = useAnonymousApi();
  const { signIn } = useAuth();
  const { showError } = useToast();
  const menu = useSheet();

  function openMenu() {
    api.get('/dev/accounts').then(({ items }) => menu.openWith(items), showError);
  }

  const items = (menu.value ?? []).map(({ displayName, bio, email }) => ({
    icon: UserRound,
    label: displayName,
    description: bio,
    onPress: () => api.post('/dev/sign-in', { body: { email } }).then(signIn, showError),
  }));

  return (
    <>
      <Button label="Try a demo account" variant="link" onPress={openMenu} />
      <MenuSheet {...menu.props} title="Demo accounts" items={items} />
    </>
  );
}
