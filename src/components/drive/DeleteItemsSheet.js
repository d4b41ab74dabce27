import { useDeleteDriveItems } from '../../api/driveItems';
import { isFolder } from '../../utils/files';
import ConfirmSheet from '../ui/ConfirmSheet';

function describeLoss(items) {
  if (items[0].isPending) {
    return items[0].kind === 'take'
      ? 'This take isn’t uploaded yet, so this is its only copy.'
      : 'The upload stops. The original stays on your phone.';
  }
  return items.some(isFolder)
    ? 'Your files and folders inside are deleted too, with every version and comment. Files that others added go back to their own Drive.'
    : 'Every version, comment and review link goes too. Buyers keep what they bought.';
}

export default function DeleteItemsSheet({ items, onDeleted, ...sheetProps }) {
  const deleteItems = useDeleteDriveItems();
  return items ? (
    <ConfirmSheet
      {...sheetProps}
      title={items.length === 1 ? `Delete “${items[0].name}”?` : `Delete ${items.length} items?`}
      message={describeLoss(items)}
      confirmLabel="Delete for good"
      cancelLabel="Keep"
      onConfirm={() => deleteItems.mutateAsync(items).then(onDeleted)}
    />
  ) : null;
}
