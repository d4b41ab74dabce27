import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { ActivityIndicator } from 'react-native';
import { useRestoreVersion } from '../../api/pages';
import { COLORS } from '../../constants/theme';
import { formatDayAndTime } from '../../utils/dates';
import { getErrorMessage, isPermanentError } from '../../utils/errors';
import { getPageTitle } from '../../utils/pages/pageLabels';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Stack from '../ui/Stack';

function ImportedPage({ result: { page, previousVersion }, onOpenPage, onRefinePage }) {
  const undoImport = useRestoreVersion();
  const outcome = previousVersion === null ? 'New page' : 'Page updated';
  const undo = { pageId: page.id, version: previousVersion, baseVersion: page.version };
  return (
    <Row
      icon={FileCheck}
      tint={COLORS.success}
      title={getPageTitle(page)}
      subtitle={undoImport.isSuccess ? 'Older text restored' : outcome}
      label={`Open ${getPageTitle(page)}`}
      onPress={() => onOpenPage(page.id)}
      action={
        <Stack isRow gap="sm">
          {previousVersion !== null && !undoImport.isSuccess ? (
            <Button
              variant="link"
              label="Undo"
              isLoading={undoImport.isPending}
              requiresConnection
              onPress={() => undoImport.mutate(undo)}
            />
          ) : null}
          <IconButton
            icon={Sparkles}
            color={COLORS.success}
            label={`Refine ${getPageTitle(page)}`}
            onPress={() => onRefinePage(page.id)}
          />
        </Stack>
      }
    />
  );
}

function FailedImport({ name, error, onRetry }) {
  const candidates = error.problem?.candidates;
  return (
    <>
      <Row
        icon={CircleAlert}
        tint={candidates ? COLORS.highlight : COLORS.danger}
        title={name}
        action={
          isPermanentError(error) ? null : (
            <Button variant="link" label="Retry" onPress={() => onRetry()} />
          )
        }
      >
        {error.code === 'unreadable_file' ? <ErrorText message="Couldn't read this file" /> : null}
        <AppText variant="caption">{getErrorMessage(error)}</AppText>
      </Row>
      {candidates?.map((candidate) => (
        <Row
          key={candidate.id}
          icon={CornerDownRight}
          title={candidate.excerpt.trim() || 'An empty page'}
          subtitle={formatDayAndTime(candidate.updatedAt)}
          hasChevron
          onPress={() => onRetry(candidate.id)}
        />
      ))}
    </>
  );
}

/** One file of an import: waiting, imported or failed. */
export default function ImportResult({ item: { file, result, error }, onRetry, ...pageActions }) {
  if (result) {
    return <ImportedPage result={result} {...pageActions} />;
  }
  if (error) {
    return <FailedImport name={file.name} error={error} onRetry={onRetry} />;
  }
  const spinner = <ActivityIndicator aria-label="Importing" color={COLORS.primaryText} />;
  return <Row icon={FileText} title={file.name} trailing={spinner} />;
}
