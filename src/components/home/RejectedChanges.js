import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { COLORS } from '../../constants/theme';
import { useAccount } from '../../contexts/AccountContext';
import { useToast } from '../../contexts/ToastContext';
import { useCopyText } from '../../hooks/useCopyText';
import { useSheet } from '../../hooks/useSheet';
import { getErrorMessage } from '../../utils/errors';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ConfirmSheet from '../ui/ConfirmSheet';
import Stack from '../ui/Stack';

// The content of these entries is in their own records, and their editors show the reason.
const PATH_BUILDERS_BY_TYPE = {
  page: ({ pageId }) => `/pages/${pageId}`,
  mix: ({ mixId }) => `/mixes/${mixId}`,
};

function RejectedChange({ entry }) {
  const { mutationQueue } = useAccount();
  const { showToast, showError } = useToast();
  const copyText = useCopyText();
  const discardSheet = useSheet();
  const openPath = useLinkTo();
  const editorPath = PATH_BUILDERS_BY_TYPE[entry.type]?.(entry.payload);
  const title = `Not sent: ${entry.label}`;

  // Home is always mounted, so the toast reaches the user on any screen.
  useEffect(() => {
    if (!editorPath) {
      showToast(`${title}. It’s kept on Home.`);
    }
  }, [editorPath, showToast, title]);

  return (
    <Card tint={COLORS.danger}>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText variant="caption" color={COLORS.danger}>
        {getErrorMessage(entry.problem)}
      </AppText>
      {entry.userText ? <AppText numberOfLines={4}>{entry.userText}</AppText> : null}
      <Stack isRow isWrapping gap="xl">
        <Button
          variant="link"
          label="Try again"
          onPress={() => mutationQueue.retryEntry(entry).catch(showError)}
        />
        {entry.userText ? (
          <Button variant="link" label="Copy text" onPress={() => copyText(entry.userText)} />
        ) : null}
        {editorPath ? (
          <Button variant="link" label="Open" onPress={() => openPath(editorPath)} />
        ) : (
          <Button variant="link" label="Discard" onPress={discardSheet.open} />
        )}
      </Stack>
      <ConfirmSheet
        {...discardSheet.props}
        title={`Discard ${entry.label}?`}
        message="It wasn’t sent, and is only on this phone."
        confirmLabel="Discard it"
        cancelLabel="Keep it"
        onConfirm={() => mutationQueue.removeEntry(entry.id)}
      />
    </Card>
  );
}

/** Queued writes that the server refused for good. Each stays until the user discards it. */
export default function RejectedChanges() {
  const { mutationQueue } = useAccount();
  const selectRejectedEntries = useShallow(({ entries }) =>
    entries.filter((entry) => entry.problem)
  );
  const entries = useStore(mutationQueue.store, selectRejectedEntries);
  return entries.map((entry) => <RejectedChange key={entry.id} entry={entry} />);
}
