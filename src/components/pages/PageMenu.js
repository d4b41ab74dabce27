import { useLinkTo, useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import LogOut from 'lucide-react-native/icons/log-out';
import ShareIcon from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useLeavePage, useSetPageHidden } from '../../api/pages';
import { useSavePageToDrive } from '../../api/pageTransfers';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useAccount } from '../../contexts/AccountContext';
import { usePageRecord, usePageStore } from '../../contexts/PagesContext';
import { useToast } from '../../contexts/ToastContext';
import { useSheet } from '../../hooks/useSheet';
import { getPageTitle } from '../../utils/pages/pageLabels';
import AddToProjectSheet, { ADD_TO_PROJECT_ITEM } from '../projects/AddToProjectSheet';
import ConfirmSheet from '../ui/ConfirmSheet';
import MenuSheet from '../ui/MenuSheet';
import ExportMenu from './ExportMenu';

const COPY_SUFFIX = ' copy';

export default function PageMenu({ pageId, onRemoved, ...sheetProps }) {
  const navigation = useNavigation();
  const openPath = useLinkTo();
  const { userId } = useAccount();
  const pageStore = usePageStore();
  const { showToast } = useToast();
  const page = usePageRecord(pageId, (record) => record.summary);
  const hasContent = usePageRecord(pageId, (record) => record.content !== null);
  const setHidden = useSetPageHidden();
  const leavePage = useLeavePage();
  const saveToDrive = useSavePageToDrive();
  const exportMenu = useSheet();
  const projectSheet = useSheet();
  const deleteSheet = useSheet();
  const leaveSheet = useSheet();
  const title = page ? getPageTitle(page) : '';
  const canManage = page?.permission === 'owner' && !page.isSessionPlan;
  const canLeave = page?.sharedWith.some((user) => user.id === userId);

  function duplicatePage() {
    const { content } = pageStore.getRecord(pageId);
    const baseTitle = getPageTitle(content).slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length);
    const copyId = pageStore.createPage({ ...content, title: baseTitle + COPY_SUFFIX });
    navigation.push('Page', { pageId: copyId });
  }

  function announceFile(file) {
    const openAction = { label: 'Open', onPress: () => openPath(`/files/${file.id}`) };
    showToast(`Saved to your Drive as “${file.name}”`, openAction);
  }

  function confirmLeave() {
    onRemoved?.();
    leavePage.mutate({ pageId });
  }

  async function deletePage() {
    onRemoved?.();
    await pageStore.deletePage(pageId);
  }

  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={title}
        items={[
          { ...ADD_TO_PROJECT_ITEM, onPress: projectSheet.open },
          hasContent && { label: 'Duplicate', icon: Copy, onPress: duplicatePage },
          {
            label: 'Save to Drive',
            description: 'As Markdown, under Drafts',
            icon: HardDriveUpload,
            requiresConnection: true,
            onPress: () => saveToDrive.mutate({ pageId }, { onSuccess: announceFile }),
          },
          hasContent && { label: 'Export', icon: ShareIcon, onPress: exportMenu.open },
          canManage && {
            label: page.hidden ? 'Unhide' : 'Hide',
            description: page.hidden
              ? 'Sessions it’s attached to can read it again'
              : 'Only people you share it with by name see it',
            icon: page.hidden ? LockOpen : Lock,
            requiresConnection: true,
            onPress: () => setHidden.mutate({ pageId, hidden: !page.hidden }),
          },
          canManage && {
            label: 'Delete',
            icon: Trash,
            isDestructive: true,
            onPress: deleteSheet.open,
          },
          canLeave && {
            label: 'Leave',
            icon: LogOut,
            isDestructive: true,
            requiresConnection: true,
            onPress: leaveSheet.open,
          },
        ]}
      />
      <AddToProjectSheet {...projectSheet.props} type="page" itemId={pageId} itemName={title} />
      <ExportMenu {...exportMenu.props} page={page} />
      <ConfirmSheet
        {...deleteSheet.props}
        title={`Delete “${title}”?`}
        message="The page, its versions, its comments and the assistant’s replies about it go for good, for everyone it’s shared with."
        confirmLabel="Delete page"
        onConfirm={deletePage}
      />
      <ConfirmSheet
        {...leaveSheet.props}
        title={`Leave “${title}”?`}
        message="Only its owner can share it with you again. Anything you wrote stays on the page."
        confirmLabel="Leave page"
        onConfirm={confirmLeave}
      />
    </>
  );
}
