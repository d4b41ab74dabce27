import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { useIsPageOnServer } from '../../api/pages';
import { COLORS, SPACING } from '../../constants/theme';
import { usePageRecord } from '../../contexts/PagesContext';
import { useAssistantChat } from '../../hooks/useAssistantChat';
import { usePageAccess } from '../../hooks/usePageAccess';
import { findBlock } from '../../utils/pages/blockTree';
import Chip from '../ui/Chip';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';
import ChatControls from './ChatControls';
import ChatThread from './ChatThread';
import ClearThreadButton from './ClearThreadButton';
import CreditChip from './CreditChip';

/**
 * A page's thread, over the editor. A request goes on while the panel is closed.
 *
 * @param {string} [props.blockId] Limits refinements to this block, until `onSelectPage` is called.
 */
export default function AssistantPanel({ pageId, blockId, onSelectPage, ...sheetProps }) {
  const { isOpen, onClose } = sheetProps;
  const thread = { pageId };
  const { canEdit } = usePageAccess(pageId);
  const chat = useAssistantChat(thread, { enabled: useIsPageOnServer(pageId) && isOpen });
  const blockText = usePageRecord(
    pageId,
    ({ content }) => isOpen && blockId && findBlock(content.blocks, blockId)?.text
  );
  const refineSelection = (refinement) => chat.refinePage({ ...refinement, pageId, blockId });

  return (
    <Sheet
      {...sheetProps}
      title="Assistant"
      headerAction={<ClearThreadButton thread={thread} chat={chat} variant="plain" />}
      isTall
      isScrollable={false}
      footer={
        <ChatControls
          chat={chat}
          placeholder="Ask about this page"
          onRefine={canEdit ? refineSelection : undefined}
          onNavigate={onClose}
        />
      }
    >
      <Stack isRow style={styles.scope}>
        {blockText ? (
          <Chip
            icon={X}
            label={`Refine only: ${blockText}`}
            tint={COLORS.primaryText}
            onPress={onSelectPage}
          />
        ) : (
          <Chip label="Whole page" />
        )}
        <CreditChip onNavigate={onClose} />
      </Stack>
      <ChatThread chat={chat} subject="this page" />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scope: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
