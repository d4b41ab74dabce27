import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useOpenConversation } from '../../hooks/useOpenConversation';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';

/** Opens the conversation with `user`. Other props go to Button. */
export default function MessageButton({ user, isIconOnly, ...buttonProps }) {
  const openConversation = useOpenConversation();
  const label = `Message ${user.displayName}`;
  return isIconOnly ? (
    <IconButton icon={MessageCircle} label={label} onPress={() => openConversation(user)} />
  ) : (
    <Button
      icon={MessageCircle}
      label="Message"
      accessibilityLabel={label}
      onPress={() => openConversation(user)}
      {...buttonProps}
    />
  );
}
