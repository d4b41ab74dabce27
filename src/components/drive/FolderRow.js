import Folder from 'lucide-react-native/icons/folder';
import { COLORS } from '../../constants/theme';
import { formatCount, getFirstName } from '../../utils/text';
import Row from '../ui/Row';

export default function FolderRow({ folder, ...rowProps }) {
  const { fileCount, folderCount, sharedWith } = folder;
  const details = [
    fileCount > 0 && formatCount(fileCount, 'file'),
    folderCount > 0 && formatCount(folderCount, 'folder'),
    fileCount + folderCount === 0 && 'Empty',
    sharedWith.length > 0 && `with ${sharedWith.map(getFirstName).join(', ')}`,
    folder.permission !== 'owner' && getFirstName(folder.owner),
  ];
  return (
    <Row
      icon={Folder}
      tint={COLORS.blue}
      title={folder.name}
      subtitle={details.filter(Boolean).join(' · ')}
      {...rowProps}
    />
  );
}
