import FileArchive from 'lucide-react-native/icons/file-archive';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useImportPage, useShareAllPages } from '../../api/pageTransfers';
import { COLORS } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useDeferredChoice } from '../../hooks/useDeferredChoice';
import { useSheet } from '../../hooks/useSheet';
import { updateItem } from '../../utils/arrays';
import { createItemId } from '../../utils/pages/blocks';
import { formatCount } from '../../utils/text';
import FilePickerSheet from '../drive/FilePickerSheet';
import AppText from '../ui/AppText';
import MenuSheet from '../ui/MenuSheet';
import Meter from '../ui/Meter';
import RowGroup from '../ui/RowGroup';
import Sheet from '../ui/Sheet';
import ImportResult from './ImportResult';

/** Offers the sources of an import, then shows its progress and a result for each file. */
export default function ImportSheet({ hasPages, onOpenPage, onRefinePage, ...sheetProps }) {
  const { deviceFileStore } = useServices();
  const { showToast, showError } = useToast();
  const importPage = useImportPage();
  const shareAllPages = useShareAllPages();
  const drivePicker = useSheet();
  const resultSheet = useSheet();
  const [items, setItems] = useState([]);
  const finishedCount = items.filter(({ result, error }) => result || error).length;
  const importedCount = items.filter(({ result }) => result).length;

  async function importItem({ id, file }, pageId) {
    const setOutcome = (outcome) => setItems((current) => updateItem(current, id, outcome));
    setOutcome({ error: null });
    try {
      setOutcome({ result: await importPage.mutateAsync({ file, pageId }) });
    } catch (error) {
      setOutcome({ error });
    }
  }

  async function importFiles(files) {
    if (files.length === 0) {
      return;
    }
    const newItems = files.map((file) => ({ id: createItemId(), file }));
    setItems(newItems);
    resultSheet.open();
    for (const item of newItems) {
      await importItem(item);
    }
  }

  const driveFileChoice = useDeferredChoice({
    onClose: drivePicker.close,
    onChoose: (file) => importFiles([{ name: file.name, fileId: file.id }]),
  });
  const refinementChoice = useDeferredChoice({
    onClose: resultSheet.close,
    onChoose: onRefinePage,
  });

  function openPage(pageId) {
    resultSheet.close();
    onOpenPage(pageId);
  }

  function exportAllPages() {
    showToast('Packing your pages…');
    shareAllPages.mutate();
  }

  return (
    <>
      <MenuSheet
        {...sheetProps}
        title="Import and export"
        items={[
          {
            label: 'From this phone',
            description: 'Markdown, text or Fountain. A matching title updates that page.',
            icon: Smartphone,
            onPress: () =>
              deviceFileStore.pickDocuments({ isMultiple: true }).then(importFiles, showError),
          },
          { label: 'From your Drive', icon: HardDrive, onPress: drivePicker.open },
          hasPages && {
            label: 'Export all pages',
            description: 'One zip of Markdown files',
            icon: FileArchive,
            tint: COLORS.accent,
            isDisabled: shareAllPages.isPending,
            onPress: exportAllPages,
          },
        ]}
      />
      <FilePickerSheet
        {...drivePicker.props}
        onSelect={driveFileChoice.selectChoice}
        onDismissed={driveFileChoice.onDismissed}
      />
      <Sheet {...resultSheet.props} title="Import" onDismissed={refinementChoice.onDismissed}>
        <AppText variant="caption" aria-live="polite">
          {importedCount} of {formatCount(items.length, 'file')} imported
        </AppText>
        <Meter label="Import progress" fraction={finishedCount / (items.length || 1)} />
        <RowGroup>
          {items.map((item) => (
            <ImportResult
              key={item.id}
              item={item}
              onRetry={(pageId) => importItem(item, pageId)}
              onOpenPage={openPage}
              onRefinePage={refinementChoice.selectChoice}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
