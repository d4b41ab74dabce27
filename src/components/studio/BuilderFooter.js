import { useNavigation } from '@react-navigation/native';
import { useDiscardStudioDraft, useRemoveStudioDesigner } from '../../api/studios';
import { useAccount } from '../../contexts/AccountContext';
import { useSheet } from '../../hooks/useSheet';
import { getFirstName } from '../../utils/text';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ConfirmSheet from '../ui/ConfirmSheet';
import Stack from '../ui/Stack';
import DesignerCredits from './DesignerCredits';

function DiscardButton({ draft }) {
  const discardDraft = useDiscardStudioDraft(draft.owner.id);
  const sheet = useSheet();
  return (
    <>
      {draft.unpublishedEdits.length > 0 ? (
        <Button
          label="Discard draft"
          variant="danger"
          isCompact
          requiresConnection
          onPress={() => sheet.openWith(draft.version)}
        />
      ) : null}
      <ConfirmSheet
        {...sheet.props}
        title="Discard the draft?"
        message="Every change that isn’t live is lost, your designers’ too. The live page stays as it is."
        confirmLabel="Discard changes"
        onConfirm={() => discardDraft.mutateAsync({ version: sheet.value })}
      />
    </>
  );
}

function LeaveButton({ owner }) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const removeDesigner = useRemoveStudioDesigner(owner.id);
  const sheet = useSheet();

  async function leaveStudio() {
    await removeDesigner.mutateAsync(userId);
    navigation.goBack();
  }

  return (
    <>
      <AppText variant="caption" isCentered>
        Your changes go live when {getFirstName(owner)} publishes.
      </AppText>
      <Button
        label="Stop designing this page"
        variant="link"
        requiresConnection
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.props}
        title="Stop designing this page?"
        message="You lose access to the draft. Your changes stay in it."
        confirmLabel="Stop designing"
        onConfirm={leaveStudio}
      />
    </>
  );
}

/** What follows the blocks in the builder. */
export default function BuilderFooter({ draft, isOwner }) {
  return (
    <Stack>
      <DesignerCredits designers={draft.creditedDesigners} />
      {isOwner ? <DiscardButton draft={draft} /> : <LeaveButton owner={draft.owner} />}
    </Stack>
  );
}
