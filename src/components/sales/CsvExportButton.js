import Download from 'lucide-react-native/icons/download';
import { useExportFile } from '../../hooks/useExportFile';
import IconButton from '../ui/IconButton';

export default function CsvExportButton({ name, path }) {
  const exportFile = useExportFile();
  return (
    <IconButton
      icon={Download}
      label="Export as CSV"
      requiresConnection
      onPress={() => exportFile({ name: `${name}.csv`, downloadPath: path })}
    />
  );
}
