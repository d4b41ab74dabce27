import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';

/** Opens the conversation with `user`. Other props go to Button. */
export default function MessageButton({ user, isIconOnly, ...buttonProps }) {
  const navigation = useNavigation();
  const label = `Message ${user.displayName}`;
  const openConversation = () => navigation.push('Conversation', { userId: user.id });
  return isIconOnly ? (
    <IconButton icon={MessageCircle} label={label} onPress={openConversation} />
  ) : (
    <Button
      icon={MessageCircle}
      label="Message"
      accessibilityLabel={label}
      onPress={openConversation}
      {...buttonProps}
    />
  );
}
