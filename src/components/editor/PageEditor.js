import { useFonts } from 'expo-font';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { usePageComments } from '../../api/pageComments';
import { PAGE_FONT_ASSETS } from '../../constants/pageFonts';
import { usePageRecord, usePageState, usePageStore } from '../../contexts/PagesContext';
import { usePageAccess } from '../../hooks/usePageAccess';
import { useSheet } from '../../hooks/useSheet';
import { createPageEditor } from '../../services/pages/pageEditor';
import { focusPageStart } from '../../services/pages/textCommands';
import { isStarterContent } from '../../utils/pages/starters';
import { resolveFontLook } from '../../utils/pages/typography';
import AssistantPanel from '../assistant/AssistantPanel';
import GraphSheet from '../graphs/GraphSheet';
import CardSheet from '../kanban/CardSheet';
import CommentsSheet from '../pages/CommentsSheet';
import ErrorState from '../ui/ErrorState';
import ScrollContent from '../ui/ScrollContent';
import Skeleton from '../ui/Skeleton';
import BlockList from './BlockList';
import BlockMenu from './BlockMenu';
import { CommentsContext, EditorContext } from './EditorContext';
import EditorToolbar from './EditorToolbar';
import SaveStatus from './SaveStatus';

const DELETED_PAGE_ERROR = { status: 410, code: 'page_deleted' };

function LoadedEditor({ pageId, cardId, panel, mainAction, ...listProps }) {
  const pageStore = usePageStore();
  const [editor] = useState(() => createPageEditor(pageStore, pageId));
  useEffect(() => editor.connect(), [editor]);
  useEffect(() => {
    if (isStarterContent(pageStore.getRecord(pageId)?.content)) {
      focusPageStart(editor);
    }
  }, [editor, pageStore, pageId]);

  const isShowingUpdate = usePageRecord(
    pageId,
    ({ summary, baseVersion }) => summary.isUpdated && baseVersion >= summary.version
  );
  useEffect(() => {
    if (isShowingUpdate) {
      pageStore.markSeen(pageId);
    }
  }, [isShowingUpdate, pageStore, pageId]);

  const { canEdit, canComment } = usePageAccess(pageId);
  const { comments } = usePageComments(pageId);
  const look = usePageRecord(pageId, ({ content }) => resolveFontLook(content));
  const isScreenplay = usePageRecord(pageId, ({ content }) => content.kind === 'screenplay');
  const { openWith: openBlockMenu, ...blockMenu } = useSheet();
  const { openWith: openCard, ...cardSheet } = useSheet();
  const { openWith: openComments, ...commentsSheet } = useSheet();
  const { openWith: openGraph, ...graphSheet } = useSheet();
  useEffect(() => {
    if (cardId) {
      openCard(cardId);
    }
  }, [cardId, openCard]);

  const { openWith: openAssistantPanel, ...assistantPanel } = useSheet();
  const openAssistant = useCallback(
    (blockId) => {
      Keyboard.dismiss();
      editor.clearSelection();
      openAssistantPanel(blockId);
    },
    [editor, openAssistantPanel]
  );
  useEffect(() => {
    if (panel === 'assistant') {
      openAssistant();
    } else if (panel === 'comments') {
      openComments();
    }
  }, [panel, openAssistant, openComments]);

  const sheetOpeners = useMemo(
    () => ({ openBlockMenu, openCard, openComments, openGraph, openAssistant }),
    [openBlockMenu, openCard, openComments, openGraph, openAssistant]
  );
  const context = useMemo(
    () => ({ editor, pageId, look, isScreenplay, canEdit, canComment, ...sheetOpeners }),
    [editor, pageId, look, isScreenplay, canEdit, canComment, sheetOpeners]
  );

  return (
    <EditorContext value={context}>
      <SaveStatus />
      <CommentsContext value={comments}>
        <BlockList {...listProps} />
      </CommentsContext>
      {canEdit ? <EditorToolbar mainAction={mainAction} /> : mainAction}
      <BlockMenu {...blockMenu.props} blockId={blockMenu.value} />
      <CardSheet {...cardSheet.props} cardId={cardSheet.value} />
      <GraphSheet {...graphSheet.props} blockId={graphSheet.value} />
      <CommentsSheet {...commentsSheet.props} pageId={pageId} blockId={commentsSheet.value} />
      <AssistantPanel
        {...assistantPanel.props}
        pageId={pageId}
        blockId={assistantPanel.value}
        onSelectPage={assistantPanel.open}
      />
    </EditorContext>
  );
}

/**
 * A page with its save status, blocks and toolbar, in every state. It fills a Screen, which should
 * have `hasOfflineNotice={false}`.
 *
 * @param {string} [props.cardId] A Kanban card to open.
 * @param {import('react').ReactNode} [props.header] Scrolls with the page, above its title.
 * @param {import('react').ReactNode} [props.mainAction] Replaces the toolbar while no field has the cursor.
 * @param {'assistant' | 'comments'} [props.panel] A sheet to open.
 * @param {boolean} [props.hasTitle]
 */
export default function PageEditor({ pageId, hasTitle = true, ...editorProps }) {
  const { refreshPage, retryFetch } = usePageStore();
  const [areFontsLoaded, fontError] = useFonts(PAGE_FONT_ASSETS);
  // A link can still lead to a page that was deleted offline. Edits to it would never be sent.
  const hasContent = usePageRecord(
    pageId,
    ({ content, isDeleted }) => content !== null && !isDeleted
  );
  const error = usePageState(({ records, fetchErrors }) =>
    records[pageId]?.isDeleted ? DELETED_PAGE_ERROR : fetchErrors[pageId]
  );
  useEffect(() => {
    refreshPage(pageId);
  }, [refreshPage, pageId]);

  if (hasContent && (areFontsLoaded || fontError)) {
    return <LoadedEditor key={pageId} pageId={pageId} hasTitle={hasTitle} {...editorProps} />;
  }
  return (
    <>
      <ScrollContent>
        {editorProps.header}
        {error && !hasContent ? (
          <ErrorState error={error} onRetry={() => retryFetch(pageId)} />
        ) : (
          <Skeleton cardHeights={[48, 140, 140]} rowCount={0} />
        )}
      </ScrollContent>
      {editorProps.mainAction}
    </>
  );
}
