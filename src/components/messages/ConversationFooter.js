import { useNavigation } from '@react-navigation/native';
import { useDeclineSender, useSendMessage } from '../../api/messages';
import { useSheet } from '../../hooks/useSheet';
import { getFirstName } from '../../utils/text';
import BlockUserSheet from '../circle/BlockUserSheet';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Composer from '../ui/Composer';
import Stack from '../ui/Stack';
import ApproveButton from './ApproveButton';

function RequestActions({ user }) {
  const navigation = useNavigation();
  const declineSender = useDeclineSender(user.id);
  const blockSheet = useSheet();
  return (
    <>
      <AppText variant="caption" isCentered>
        Approve to reply and get {getFirstName(user)}’s messages from now on.
      </AppText>
      <ApproveButton user={user} />
      <Stack isRow gap="sm">
        <Button
          label="Decline"
          variant="secondary"
          isCompact
          isFlexible
          requiresConnection
          isLoading={declineSender.isPending}
          onPress={() => declineSender.mutate(undefined, { onSuccess: () => navigation.goBack() })}
        />
        <Button
          label="Block"
          variant="danger"
          isCompact
          isFlexible
          requiresConnection
          onPress={blockSheet.open}
        />
      </Stack>
      <BlockUserSheet {...blockSheet.props} user={user} />
    </>
  );
}

export default function ConversationFooter({
  conversation: { user, mailbox, canSend, relationship },
}) {
  const sendMessage = useSendMessage(user.id);
  if (!canSend) {
    return (
      <AppText variant="caption" isCentered>
        {relationship.isBlocked
          ? `You blocked ${user.displayName}.`
          : 'You can’t message this person.'}
      </AppText>
    );
  }
  return mailbox === 'requests' ? (
    <RequestActions user={user} />
  ) : (
    <Composer placeholder="Message" onSend={sendMessage} />
  );
}
