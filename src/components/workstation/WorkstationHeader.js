import CloudOff from 'lucide-react-native/icons/cloud-off';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { COLORS, SPACING } from '../../constants/theme';
import { useIsOnline } from '../../contexts/ConnectivityContext';
import { useMedia } from '../../contexts/MediaProviders';
import { hasUnsentChange } from '../../services/mixing/mixRecords';
import { getMixEndFrame } from '../../utils/mixing/mixContent';
import Button from '../ui/Button';
import Chip from '../ui/Chip';
import Header from '../ui/Header';
import IconButton from '../ui/IconButton';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useMixContent, useWorkstation } from './WorkstationContext';

function SaveNotice() {
  const { mixId } = useWorkstation();
  const isOnline = useIsOnline();
  const isUnsaved = useStore(
    useMedia().mixStore.store,
    ({ records, hasWriteFailed }) => hasWriteFailed && hasUnsentChange(records[mixId] ?? {})
  );
  if (isOnline && !isUnsaved) {
    return null;
  }
  const notice = isUnsaved
    ? { label: 'Not saved – phone is full', tint: COLORS.danger }
    : { label: 'Offline – saved on device', tint: COLORS.highlight };
  return <Chip icon={CloudOff} {...notice} style={styles.notice} />;
}

/** In landscape, `children` is the transport bar. */
export default function WorkstationHeader({ onExport, children }) {
  const { editor, overdub } = useWorkstation();
  const isNarrow = useIsNarrow();
  const name = useMixContent((content) => content.name);
  const isEmpty = useMixContent((content) => getMixEndFrame(content) === 0);
  const isRecording = useStore(overdub.store, ({ phase }) => phase !== 'idle');
  const canUndo = useStore(editor.store, ({ undoStack }) => undoStack.length > 0);
  const canRedo = useStore(editor.store, ({ redoStack }) => redoStack.length > 0);
  const exportProps = { label: 'Export', isDisabled: isEmpty || isRecording, onPress: onExport };

  return (
    <>
      <Header title={name} titleLineCount={1}>
        {children}
        {canRedo ? <IconButton icon={Redo2} label="Redo" onPress={editor.redo} /> : null}
        <IconButton icon={Undo2} label="Undo" isDisabled={!canUndo} onPress={editor.undo} />
        {isNarrow ? (
          <IconButton icon={Share} variant="primary" {...exportProps} />
        ) : (
          <Button isCompact {...exportProps} />
        )}
      </Header>
      <SaveNotice />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { flexShrink: 0, marginBottom: SPACING.sm, marginHorizontal: SPACING.gutter },
});
