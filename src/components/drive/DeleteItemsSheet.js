import { useDeleteDriveItems } from '../../api/driveItems';
import { isFolder } from '../../utils/files';
import ConfirmSheet from '../ui/ConfirmSheet';

function describeDeletion(items) {
  const [{ name, kind, isPending }] = items;
  if (isPending && kind !== 'take') {
    return {
      title: `Stop uploading “${name}”?`,
      message: 'The original stays on your phone.',
      confirmLabel: 'Cancel upload',
    };
  }
  return {
    title: items.length === 1 ? `Delete “${name}”?` : `Delete ${items.length} items?`,
    message: isPending
      ? 'This take isn’t uploaded yet, so this is its only copy.'
      : describeLoss(items),
    confirmLabel: 'Delete for good',
  };
}

function describeLoss(items) {
  return items.some(isFolder)
    ? 'Your files and folders inside are deleted too, with every version and comment. Files that others added go back to their own Drive.'
    : 'Every version, comment and review link goes too. Buyers keep what they bought.';
}

export default function DeleteItemsSheet({ items, onDeleted, ...sheetProps }) {
  const deleteItems = useDeleteDriveItems();
  return items ? (
    <ConfirmSheet
      {...sheetProps}
      {...describeDeletion(items)}
      cancelLabel="Keep"
      onConfirm={() => deleteItems.mutateAsync(items).then(onDeleted)}
    />
  ) : null;
}
