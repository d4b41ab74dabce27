import Award from 'lucide-react-native/icons/award';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useRemoveStudioDesigner } from '../../api/studios';
import { useToast } from '../../contexts/ToastContext';
import { useSheet } from '../../hooks/useSheet';
import { useStudioEditor } from '../../hooks/useStudioEditor';
import ConfirmSheet from '../ui/ConfirmSheet';
import MenuSheet from '../ui/MenuSheet';

export default function DesignerMenu({ draft, designer, ...sheetProps }) {
  const { saveChanges } = useStudioEditor(draft);
  const removeDesigner = useRemoveStudioDesigner(draft.owner.id);
  const { showToast, showError } = useToast();
  const removeSheet = useSheet();
  const isCredited = draft.creditedDesignerIds.includes(designer.id);

  async function toggleCredit() {
    const otherIds = draft.creditedDesignerIds.filter((id) => id !== designer.id);
    await saveChanges({ creditedDesignerIds: isCredited ? otherIds : [...otherIds, designer.id] });
    showToast('Saved to your draft');
  }

  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={designer.displayName}
        items={[
          !designer.isInvited && {
            icon: Award,
            label: isCredited ? 'Remove “Designed By” card' : 'Add “Designed By” card',
            onPress: () => toggleCredit().catch(showError),
          },
          {
            icon: UserMinus,
            label: 'Remove designer',
            isDestructive: true,
            onPress: removeSheet.open,
          },
        ]}
      />
      <ConfirmSheet
        {...removeSheet.props}
        title={`Remove ${designer.displayName}?`}
        message="They can no longer open your draft. What they changed stays in it."
        confirmLabel="Remove"
        onConfirm={() => removeDesigner.mutateAsync(designer.id)}
      />
    </>
  );
}
