import { useNavigation } from '@react-navigation/native';

/** The names travel with the route, so that a conversation can be started offline. */
export function useOpenConversation() {
  const navigation = useNavigation();
  return ({ id, handle, displayName }) =>
    navigation.push('Conversation', { userId: id, handle, displayName });
}
