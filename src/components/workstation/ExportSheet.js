import HardDrive from 'lucide-react-native/icons/hard-drive';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useStore } from 'zustand';
import { COLORS } from '../../constants/theme';
import { useToast } from '../../contexts/ToastContext';
import { EXPORT_FORMATS, getExportSize } from '../../services/mixing/exportFiles';
import { formatByteSize } from '../../utils/byteSizes';
import { getErrorMessage } from '../../utils/errors';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import Meter from '../ui/Meter';
import Segments from '../ui/Segments';
import Sheet from '../ui/Sheet';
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

function ExportForm({ onExported }) {
  const { exporter } = useWorkstation();
  const { showToast } = useToast();
  const { progress } = useStore(exporter.store);
  const [format, setFormat] = useState(EXPORT_FORMATS.mixdown);
  const [error, setError] = useState(null);
  const sizeBytes = useMixContent((content) => getExportSize(content, format));

  async function exportTo(target) {
    setError(null);
    const result = await exporter.exportMix({ format, target }).catch(setError);
    if (!result) {
      return;
    }
    if (result.hasClipped) {
      showToast(`“${result.name}” is exported, but it clips. Turn it down and export again.`);
    } else if (target === 'drive') {
      showToast(`“${result.name}” is on its way to your Drive.`);
    }
    onExported();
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
      <ExportForm onExported={onClose} />
    </Sheet>
  );
}
