import Eraser from 'lucide-react-native/icons/eraser';
import { useClearThread } from '../../api/assistant';
import { useSheet } from '../../hooks/useSheet';
import ConfirmSheet from '../ui/ConfirmSheet';
import IconButton from '../ui/IconButton';

export default function ClearThreadButton({ thread, chat, ...buttonProps }) {
  const clearThread = useClearThread(thread);
  const sheet = useSheet();
  return (
    <>
      {chat.messages.length > 0 ? (
        <IconButton
          icon={Eraser}
          label="Clear this chat"
          isDisabled={chat.isRunning}
          requiresConnection
          onPress={sheet.open}
          {...buttonProps}
        />
      ) : null}
      <ConfirmSheet
        {...sheet.props}
        title="Clear this chat?"
        message="Its questions and replies go for good. Refined pages keep their version history."
        confirmLabel="Clear chat"
        onConfirm={() => clearThread.mutateAsync().then(chat.clearRequest)}
      />
    </>
  );
}
