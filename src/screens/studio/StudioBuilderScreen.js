import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import Eye from 'lucide-react-native/icons/eye';
import Palette from 'lucide-react-native/icons/palette';
import { useStudioDraft } from '../../api/studios';
import BlockBar from '../../components/studio/BlockBar';
import BuilderFooter from '../../components/studio/BuilderFooter';
import DraftBlockList from '../../components/studio/DraftBlockList';
import DraftStatusChip from '../../components/studio/DraftStatusChip';
import StudioStyleSheet from '../../components/studio/StudioStyleSheet';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import QueryScreen from '../../components/ui/QueryScreen';
import Screen from '../../components/ui/Screen';
import Skeleton from '../../components/ui/Skeleton';
import Stack from '../../components/ui/Stack';
import { MAX_STUDIO_BLOCK_COUNT } from '../../constants/studio';
import { useSheet } from '../../hooks/useSheet';
import { useStudioEditor } from '../../hooks/useStudioEditor';
import { isDraftPublished, listEditsByOthers } from '../../utils/studios';

function StudioBuilder({ draft }) {
  const navigation = useNavigation();
  const editor = useStudioEditor(draft);
  const styleSheet = useSheet();
  const ownerId = draft.owner.id;
  const openPreview = () => navigation.navigate('StudioPreview', { ownerId });
  // This screen follows designers' changes live, so those are published from the fixed preview.
  const needsReview = listEditsByOthers(draft, ownerId).length > 0;

  return (
    <Screen
      header={
        <Header title="Builder" subtitle={editor.isOwner ? null : draft.owner.displayName}>
          <IconButton icon={Eye} label="Preview" onPress={openPreview} />
          {editor.isOwner ? (
            <Button
              label="Publish"
              isCompact
              requiresConnection
              isDisabled={isDraftPublished(draft) || editor.isSaving}
              isLoading={editor.isPublishing}
              onPress={needsReview ? openPreview : editor.publishDraft}
            />
          ) : null}
        </Header>
      }
      controls={
        <Stack isRow gap="sm">
          <Stack isFlexible>
            <DraftStatusChip draft={draft} />
          </Stack>
          <IconButton icon={Palette} label="Colour and font" size={36} onPress={styleSheet.open} />
        </Stack>
      }
      footer={
        <BlockBar
          isDisabled={draft.blocks.length >= MAX_STUDIO_BLOCK_COUNT}
          onAdd={(type) =>
            navigation.navigate('StudioBlock', { ownerId, type, blockId: randomUUID() })
          }
        />
      }
    >
      <DraftBlockList
        draft={draft}
        editor={editor}
        footer={<BuilderFooter draft={draft} isOwner={editor.isOwner} />}
      />
      <StudioStyleSheet {...styleSheet.props} draft={draft} />
    </Screen>
  );
}

export default function StudioBuilderScreen({ route }) {
  const draftQuery = useStudioDraft(route.params.ownerId);
  return (
    <QueryScreen query={draftQuery} title="Builder" skeleton={<Skeleton cardHeights={[190]} />}>
      {(draft) => <StudioBuilder draft={draft} />}
    </QueryScreen>
  );
}
