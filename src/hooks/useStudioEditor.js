import { usePublishStudioDraft, useSaveStudioDraft } from '../api/studios';
import { useAccount } from '../contexts/AccountContext';
import { useToast } from '../contexts/ToastContext';
import { playHaptic } from '../services/device/haptics';

/** The actions on one version of a studio draft. The server refuses them once there is a newer one. */
export function useStudioEditor(draft) {
  const { userId } = useAccount();
  const { showToast } = useToast();
  const saveDraft = useSaveStudioDraft(draft.owner.id);
  const publishDraft = usePublishStudioDraft(draft.owner.id);

  function confirmPublication() {
    playHaptic('success');
    showToast('Your page is live');
  }

  return {
    isOwner: userId === draft.owner.id,
    isSaving: saveDraft.isPending,
    isPublishing: publishDraft.isPending,
    /** Includes a change that is being saved, so that a dropped block does not jump back. */
    blocks: saveDraft.isPending ? saveDraft.variables.blocks : draft.blocks,
    saveChanges: (changes) =>
      saveDraft.mutateAsync({ blocks: draft.blocks, ...changes, baseVersion: draft.version }),
    publishDraft: () =>
      publishDraft.mutate({ version: draft.version }, { onSuccess: confirmPublication }),
  };
}
