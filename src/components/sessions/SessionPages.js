import { useNavigation } from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useSessionPages, useSetPageAttached } from '../../api/sessions';
import { PAGE_KINDS } from '../../constants/pageKinds';
import { useAccount } from '../../contexts/AccountContext';
import { useToast } from '../../contexts/ToastContext';
import { useSheet } from '../../hooks/useSheet';
import { getPageTitle } from '../../utils/pages/pageLabels';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import IconButton from '../ui/IconButton';
import PagedList from '../ui/PagedList';
import Row from '../ui/Row';
import AttachPageSheet from './AttachPageSheet';

export default function SessionPages({ session, header }) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { showToast } = useToast();
  const pagesQuery = useSessionPages(session.id);
  const setPageAttached = useSetPageAttached(session.id);
  const attachSheet = useSheet();

  function attachPage(pageId) {
    setPageAttached.mutate({ pageId, isAttached: true }, { onSuccess: attachSheet.close });
  }

  function detachPage({ id: pageId, owner }) {
    // Only its author can attach a page again.
    const undoAction =
      owner.id === userId ? { label: 'Undo', onPress: () => attachPage(pageId) } : undefined;
    setPageAttached.mutate(
      { pageId, isAttached: false },
      { onSuccess: () => showToast('Page detached', undoAction) }
    );
  }

  function renderPage(page) {
    const { icon, tint } = PAGE_KINDS[page.kind];
    const title = getPageTitle(page);
    const canDetach = session.permission === 'owner' || page.owner.id === userId;
    return (
      <Row
        icon={icon}
        tint={tint}
        title={title}
        subtitle={
          page.hidden ? 'Hidden: only people it’s shared with can open it' : page.owner.displayName
        }
        onPress={() => navigation.navigate('Page', { pageId: page.id })}
        action={
          canDetach ? (
            <IconButton
              icon={X}
              label={`Detach ${title}`}
              variant="plain"
              requiresConnection
              onPress={() => detachPage(page)}
            />
          ) : null
        }
      />
    );
  }

  return (
    <>
      <PagedList
        query={pagesQuery}
        header={
          <>
            {header}
            {session.permission === 'view' ? null : (
              <Button
                icon={Paperclip}
                label="Attach a page"
                variant="secondary"
                isCompact
                requiresConnection
                onPress={attachSheet.open}
              />
            )}
          </>
        }
        renderItem={renderPage}
        emptyState={
          <EmptyState
            isCompact
            icon={Paperclip}
            title="No pages attached"
            message="Lyrics, charts and scripts go here."
          />
        }
      />
      <AttachPageSheet
        {...attachSheet.props}
        excludedIds={pagesQuery.data?.map((page) => page.id) ?? []}
        onSelect={attachPage}
      />
    </>
  );
}
