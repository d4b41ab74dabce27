import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import { useCreateCampTemplate } from '../../api/camps';
import { useCancelProduct, useDeleteProduct, useUpdateProduct } from '../../api/products';
import { useToast } from '../../contexts/ToastContext';
import { useSheet } from '../../hooks/useSheet';
import { formatMoney } from '../../utils/money';
import AddToProjectSheet, { ADD_TO_PROJECT_ITEM } from '../projects/AddToProjectSheet';
import ConfirmSheet from '../ui/ConfirmSheet';
import IconButton from '../ui/IconButton';
import MenuSheet from '../ui/MenuSheet';
import PromptSheet from '../ui/PromptSheet';

/** The header button with the actions that change a launch's state. */
export default function LaunchMenu({ product }) {
  const { id, type, title, status, isEvent, soldCount, revenueMinor, currency } = product;
  const navigation = useNavigation();
  const updateProduct = useUpdateProduct(id);
  const cancelProduct = useCancelProduct(id);
  const deleteProduct = useDeleteProduct(id);
  const createTemplate = useCreateCampTemplate();
  const { showToast } = useToast();
  const menu = useSheet();
  const templateSheet = useSheet();
  const projectSheet = useSheet();
  const cancelSheet = useSheet();
  const deleteSheet = useSheet();

  const isPublished = !['draft', 'cancelled'].includes(product.availability);
  const subject = type === 'camp' ? 'applications' : 'sales';
  const cancellationText =
    revenueMinor > 0
      ? `Everyone is told, and ${formatMoney(revenueMinor, currency)} goes back to them from your wallet.`
      : 'Nobody has paid yet. Any guests and applicants are told.';
  const createStatusItem = (icon, label, nextStatus) => ({
    icon,
    label,
    requiresConnection: true,
    onPress: () => updateProduct.mutate({ status: nextStatus }),
  });
  const items = [
    status === 'live' && createStatusItem(DoorClosed, `Close ${subject}`, 'closed'),
    isPublished && status === 'closed' && createStatusItem(DoorOpen, `Reopen ${subject}`, 'live'),
    isPublished && soldCount === 0 && createStatusItem(EyeOff, 'Turn back into a draft', 'draft'),
    { ...ADD_TO_PROJECT_ITEM, onPress: projectSheet.open },
    type === 'camp' && {
      icon: BookmarkPlus,
      label: 'Save as template',
      onPress: templateSheet.open,
    },
    isPublished &&
      (isEvent || !product.hasDatePassed) && {
        icon: Ban,
        label: 'Cancel and refund everyone',
        isDestructive: true,
        onPress: cancelSheet.open,
      },
    { icon: Trash, label: 'Delete', isDestructive: true, onPress: deleteSheet.open },
  ];

  async function saveTemplate(name) {
    await createTemplate.mutateAsync({ productId: id, name });
    showToast('Saved under Templates in the event manager');
  }

  async function deleteAndLeave() {
    await deleteProduct.mutateAsync();
    navigation.goBack();
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="Launch options" onPress={menu.open} />
      <MenuSheet {...menu.props} title={title} items={items} />
      <AddToProjectSheet {...projectSheet.props} type="product" itemId={id} itemName={title} />
      <PromptSheet
        {...templateSheet.props}
        title="Save as template"
        label="Template name"
        initialValue={title}
        onSubmit={saveTemplate}
      />
      <ConfirmSheet
        {...cancelSheet.props}
        title={`Cancel “${title}”?`}
        message={`${cancellationText} This can’t be undone.`}
        confirmLabel="Cancel and refund"
        cancelLabel="Keep it"
        onConfirm={() => cancelProduct.mutateAsync()}
      />
      <ConfirmSheet
        {...deleteSheet.props}
        title={`Delete “${title}”?`}
        message="Its page and link go for good. Buyers keep what they bought, and your wallet stays as it is."
        confirmLabel="Delete launch"
        onConfirm={deleteAndLeave}
      />
    </>
  );
}
