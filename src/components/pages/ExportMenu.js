import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import { useSharePageFile, useSharePagePdf } from '../../api/pageTransfers';
import MenuSheet from '../ui/MenuSheet';

export default function ExportMenu({ page, ...sheetProps }) {
  const shareFile = useSharePageFile();
  const sharePdf = useSharePagePdf();
  return (
    <MenuSheet
      {...sheetProps}
      title="Export"
      items={[
        {
          label: 'Markdown',
          description: 'Opens in any editor, and imports back as it is',
          icon: FileText,
          requiresConnection: true,
          onPress: () => shareFile.mutate({ pageId: page.id, format: 'markdown' }),
        },
        page?.kind === 'screenplay' && {
          label: 'Fountain',
          description: 'For screenwriting apps',
          icon: Clapperboard,
          requiresConnection: true,
          onPress: () => shareFile.mutate({ pageId: page.id, format: 'fountain' }),
        },
        {
          label: 'PDF',
          description: 'To print or send',
          icon: Printer,
          onPress: () => sharePdf.mutate(page.id),
        },
      ]}
    />
  );
}
