import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useIsOnline } from '../../contexts/ConnectivityContext';
import { usePageRecord, usePageStore } from '../../contexts/PagesContext';
import { hasUnsentContent } from '../../services/pages/pageRecords';
import { getErrorMessage } from '../../utils/errors';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import ErrorText from '../ui/ErrorText';
import Stack from '../ui/Stack';
import { useEditor } from './EditorContext';

const STORAGE_ERROR = { code: 'device_storage_failed' };

function selectSaveState(record) {
  const isUnsent = hasUnsentContent(record);
  return {
    isUnsent,
    isWriting: record.writeState === 'pending',
    error: record.problem ?? (isUnsent && record.writeState === 'failed' ? STORAGE_ERROR : null),
    conflictVersion: record.conflictVersion,
  };
}

function describeStatus({ error, isUnsent, isWriting, isOnline, canEdit, canComment }) {
  if (error) {
    return { icon: CircleAlert, label: 'Not saved', tint: COLORS.danger };
  }
  if (!isOnline) {
    const progress = isWriting ? ' – saving…' : ' – saved on device';
    return { icon: CloudOff, label: `Offline${canEdit ? progress : ''}`, tint: COLORS.highlight };
  }
  if (canEdit) {
    return isUnsent ? { icon: CloudUpload, label: 'Saving…' } : { icon: Check, label: 'Saved' };
  }
  return canComment
    ? { icon: MessageCircle, label: 'Tap to comment' }
    : { icon: Eye, label: 'View only' };
}

function ConflictNotice({ pageId, version }) {
  const navigation = useNavigation();
  const { dismissConflict } = usePageStore();
  return (
    <Card tint={COLORS.highlight} style={styles.conflict}>
      <AppText role="alert" variant="captionStrong">
        The same part was edited somewhere else. Your edit is on the page, and the other one is
        kept.
      </AppText>
      <Stack isRow gap="xl">
        <Button
          variant="link"
          label="See the other copy"
          onPress={() => navigation.navigate('PageVersion', { pageId, version: String(version) })}
        />
        <Button variant="link" label="Dismiss" onPress={() => dismissConflict(pageId)} />
      </Stack>
    </Card>
  );
}

export default function SaveStatus() {
  const { pageId, canEdit, canComment, openAssistant } = useEditor();
  const isOnline = useIsOnline();
  const saveState = usePageRecord(pageId, selectSaveState) ?? {};
  const { error, conflictVersion } = saveState;
  const isHidden = usePageRecord(pageId, ({ summary }) => summary.hidden);
  return (
    <Stack gap="sm" style={styles.status}>
      <Stack isRow isWrapping gap="sm">
        <Chip {...describeStatus({ ...saveState, isOnline, canEdit, canComment })} />
        {isHidden ? <Chip icon={Lock} label="Hidden" tint={COLORS.highlight} /> : null}
        {canEdit ? null : (
          <Chip
            icon={Sparkles}
            label="Ask the assistant"
            tint={COLORS.success}
            onPress={() => openAssistant()}
          />
        )}
      </Stack>
      <ErrorText message={error && getErrorMessage(error)} />
      {conflictVersion ? <ConflictNotice pageId={pageId} version={conflictVersion} /> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
  conflict: { gap: 0, paddingBottom: SPACING.xs },
});
