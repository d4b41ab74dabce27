import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Store from 'lucide-react-native/icons/store';
import { useOpenConversation } from '../../hooks/useOpenConversation';
import PersonMenu from './PersonMenu';

/** The PersonMenu of a row in a list of members. */
export default function MemberMenu({ member, ...sheetProps }) {
  const navigation = useNavigation();
  const openConversation = useOpenConversation();
  if (!member) {
    return null;
  }
  const { user, relationship } = member;
  const items = [
    {
      icon: Store,
      label: 'View studio',
      onPress: () => navigation.push('Studio', { handle: user.handle }),
    },
    {
      icon: MessageCircle,
      label: 'Message',
      onPress: () => openConversation(user),
    },
  ];
  return <PersonMenu {...sheetProps} user={user} relationship={relationship} items={items} />;
}
