import Ellipsis from 'lucide-react-native/icons/ellipsis';
import History from 'lucide-react-native/icons/history';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Type from 'lucide-react-native/icons/type';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePageComments } from '../../api/pageComments';
import PageEditor from '../../components/editor/PageEditor';
import CommentsSheet from '../../components/pages/CommentsSheet';
import FontSheet from '../../components/pages/FontSheet';
import PageMenu from '../../components/pages/PageMenu';
import ShareSheet from '../../components/sharing/ShareSheet';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import { usePageRecord, usePageStore } from '../../contexts/PagesContext';
import { useToast } from '../../contexts/ToastContext';
import { useDiscardUnusedPage } from '../../hooks/useDiscardUnusedPage';
import { usePageAccess } from '../../hooks/usePageAccess';
import { useSheet } from '../../hooks/useSheet';

// Below this width five buttons of the full size do not fit. Their touch targets stay 44 pt.
const NARROW_WINDOW_WIDTH = 360;
const NARROW_BUTTON_SIZE = 36;

function PageActions({ pageId, navigation }) {
  const { sendPage } = usePageStore();
  const { showError } = useToast();
  const { isOwner, canEdit } = usePageAccess(pageId);
  const { comments } = usePageComments(pageId);
  const size = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? NARROW_BUTTON_SIZE : undefined;
  const fontSheet = useSheet();
  const commentsSheet = useSheet();
  const shareSheet = useSheet();
  const pageMenu = useSheet();

  const runOnceSent = (action) => ({
    requiresConnection: true,
    onPress: () => sendPage(pageId).then(action, showError),
  });
  const actions = [
    canEdit && { icon: Type, label: 'Font', onPress: fontSheet.open },
    {
      icon: MessageCircle,
      label: 'Comments',
      hasBadge: comments.some((comment) => !comment.isResolved),
      onPress: commentsSheet.open,
    },
    {
      icon: History,
      label: 'Version history',
      ...runOnceSent(() => navigation.navigate('PageHistory', { pageId })),
    },
    isOwner && { icon: UserPlus, label: 'Share', ...runOnceSent(shareSheet.open) },
    { icon: Ellipsis, label: 'Page actions', onPress: pageMenu.open },
  ];

  return (
    <>
      <Header>
        {actions.filter(Boolean).map((action) => (
          <IconButton key={action.label} size={size} {...action} />
        ))}
      </Header>
      <FontSheet {...fontSheet.props} pageId={pageId} />
      <CommentsSheet {...commentsSheet.props} pageId={pageId} />
      <ShareSheet {...shareSheet.props} resourceType="page" resourceId={pageId} />
      <PageMenu {...pageMenu.props} pageId={pageId} onRemoved={navigation.goBack} />
    </>
  );
}

export default function PageScreen({ navigation, route }) {
  const { pageId, cardId, panel } = route.params;
  const { store, flushPage } = usePageStore();
  const hasContent = usePageRecord(pageId, (record) => record.content !== null);
  useDiscardUnusedPage(pageId);

  useEffect(
    () => navigation.addListener('blur', () => flushPage(pageId)),
    [navigation, flushPage, pageId]
  );
  // When the open page can no longer be saved, writing goes on in the copy that replaces it.
  useEffect(
    () =>
      store.subscribe(({ copyIds }, previousState) => {
        if (copyIds[pageId] !== previousState.copyIds[pageId]) {
          navigation.setParams({ pageId: copyIds[pageId] });
        }
      }),
    [navigation, store, pageId]
  );

  return (
    <Screen
      hasOfflineNotice={false}
      header={hasContent ? <PageActions pageId={pageId} navigation={navigation} /> : <Header />}
    >
      <PageEditor pageId={pageId} cardId={cardId} panel={panel} />
    </Screen>
  );
}
