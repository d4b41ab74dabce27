import { useState } from 'react';
import { useStudioDraft } from '../../api/studios';
import LinkActions from '../../components/sharing/LinkActions';
import DraftStatusChip from '../../components/studio/DraftStatusChip';
import StudioBlocks from '../../components/studio/StudioBlocks';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import QueryScreen from '../../components/ui/QueryScreen';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Skeleton from '../../components/ui/Skeleton';
import { COLORS } from '../../constants/theme';
import { useStudioEditor } from '../../hooks/useStudioEditor';
import { isDraftPublished } from '../../utils/studios';

/** Holds one version on screen, so that the owner publishes exactly what they have seen. */
function StudioPreview({ latestDraft }) {
  const [heldDraft, setHeldDraft] = useState(latestDraft);
  const isStale = heldDraft.version !== latestDraft.version;
  const draft = isStale ? heldDraft : latestDraft;
  const editor = useStudioEditor(draft);

  function renderFooter() {
    if (isStale) {
      return (
        <>
          <AppText variant="caption" color={COLORS.highlight} isCentered>
            The draft has changed since this preview.
          </AppText>
          <Button
            label="Show the latest"
            variant="secondary"
            onPress={() => setHeldDraft(latestDraft)}
          />
        </>
      );
    }
    if (isDraftPublished(draft) && !draft.isTakenDown) {
      return <LinkActions url={draft.publicUrl} title={draft.owner.displayName} />;
    }
    return editor.isOwner && !draft.isTakenDown ? (
      <Button
        label="Publish this version"
        requiresConnection
        isLoading={editor.isPublishing}
        onPress={editor.publishDraft}
      />
    ) : null;
  }

  return (
    <Screen
      header={<Header title="Preview" />}
      controls={<DraftStatusChip draft={draft} />}
      footer={renderFooter()}
    >
      <ScrollContent>
        <StudioBlocks studio={draft} />
      </ScrollContent>
    </Screen>
  );
}

export default function StudioPreviewScreen({ route }) {
  const { ownerId } = route.params;
  const draftQuery = useStudioDraft(ownerId);
  // An outdated cached draft gives way to the first fetched one, which is then held.
  const [wasCacheStale] = useState(draftQuery.isStale);
  const previewKey = `${ownerId}:${wasCacheStale && draftQuery.isFetchedAfterMount}`;
  return (
    <QueryScreen query={draftQuery} title="Preview" skeleton={<Skeleton cardHeights={[190]} />}>
      {(draft) => <StudioPreview key={previewKey} latestDraft={draft} />}
    </QueryScreen>
  );
}
