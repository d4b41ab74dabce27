import { useNavigation } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useFiles } from '../../api/files';
import { COLORS } from '../../constants/theme';
import { useToast } from '../../contexts/ToastContext';
import { EXPORT_FORMATS, getExportName, getExportSize } from '../../services/mixing/exportFiles';
import { formatByteSize } from '../../utils/byteSizes';
import { getErrorMessage } from '../../utils/errors';
import { listFileIds } from '../../utils/mixing/mixContent';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import Meter from '../ui/Meter';
import Segments from '../ui/Segments';
import Sheet from '../ui/Sheet';
import SwitchRow from '../ui/SwitchRow';
import { useMixContent, useWorkstation } from './WorkstationContext';

const FORMAT_OPTIONS = [
  { value: EXPORT_FORMATS.mixdown, label: 'Mix', description: 'One stereo file of what you hear.' },
  {
    value: EXPORT_FORMATS.stems,
    label: 'Stems',
    description:
      'A zip with one file for each track, muted or not. They line up from the start and leave out the master.',
  },
];

function MissingAudioNotice() {
  const { errorsByFileId } = useStore(useWorkstation().sourceLoader.store);
  const names = useMixContent((content) => content.tracks)
    .filter(({ clips }) => clips.some(({ fileId }) => errorsByFileId[fileId]))
    .map(({ name }) => name);
  return names.length > 0 ? (
    <AppText variant="caption" color={COLORS.highlight}>
      Audio is missing and will be silent on: {names.join(', ')}.
    </AppText>
  ) : null;
}

function ExportProgress({ progress, onCancel }) {
  return (
    <>
      <AppText variant="bodyStrong" isTabular>
        Rendering… {Math.floor(progress * 100)}%
      </AppText>
      <Meter label="Export progress" fraction={progress} />
      <AppText variant="caption">Keep Roomtone open until it’s done.</AppText>
      <Button label="Cancel export" variant="secondary" onPress={onCancel} />
    </>
  );
}

/** Returns the user's drive file that has the export's name, unless the mix plays that file. */
function usePreviousExport(format) {
  const content = useMixContent();
  const name = getExportName(content, format);
  return useFiles({ query: name }).data?.find(
    (file) => file.name === name && !listFileIds(content).includes(file.id)
  );
}

function ExportForm({ onSaved }) {
  const navigation = useNavigation();
  const { exporter } = useWorkstation();
  const { showToast } = useToast();
  const { progress } = useStore(exporter.store);
  const [format, setFormat] = useState(EXPORT_FORMATS.mixdown);
  const [error, setError] = useState(null);
  const sizeBytes = useMixContent((content) => getExportSize(content, format));
  const previousExport = usePreviousExport(format);
  // Off by default, because a file with the same name may be on a public page.
  const [isNewVersion, setIsNewVersion] = useState(false);

  async function exportTo(target) {
    setError(null);
    const fileId = isNewVersion ? previousExport?.id : undefined;
    const result = await exporter.exportMix({ format, target, fileId }).catch(setError);
    if (!result) {
      return;
    }
    const openAction = result.fileId && {
      label: 'Open',
      onPress: () => navigation.navigate('File', { fileId: result.fileId }),
    };
    if (result.hasClipped) {
      showToast(
        `“${result.name}” is exported, but it clips. Turn it down and export again.`,
        openAction
      );
    } else if (target === 'drive') {
      showToast(`“${result.name}” is on its way to your Drive.`, openAction);
    }
    // On iOS the share sheet may still be open, and closing would dismiss it instead of this modal.
    if (target === 'drive') {
      onSaved();
    }
  }

  if (progress !== null) {
    return <ExportProgress progress={progress} onCancel={exporter.cancelExport} />;
  }
  return (
    <>
      <Segments options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
      <AppText>{FORMAT_OPTIONS.find(({ value }) => value === format).description}</AppText>
      <AppText variant="caption">WAV · 48 kHz · 16-bit · {formatByteSize(sizeBytes)}</AppText>
      <MissingAudioNotice />
      {previousExport ? (
        <SwitchRow
          title={`Save as version ${previousExport.version + 1}`}
          subtitle={`Whoever can hear “${previousExport.name}” then hears this one.`}
          value={isNewVersion}
          onChange={setIsNewVersion}
        />
      ) : null}
      <ErrorText message={error && getErrorMessage(error)} />
      <Button icon={HardDrive} label="Save to Drive" onPress={() => exportTo('drive')} />
      <Button icon={Share} label="Share" variant="secondary" onPress={() => exportTo('share')} />
    </>
  );
}

export default function ExportSheet({ isOpen, onClose }) {
  const { exporter } = useWorkstation();

  function cancelAndClose() {
    exporter.cancelExport();
    onClose();
  }

  return (
    <Sheet title="Export" isOpen={isOpen} onClose={cancelAndClose}>
      <ExportForm onSaved={onClose} />
    </Sheet>
  );
}
