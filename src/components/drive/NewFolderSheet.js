import { useCreateFolder } from '../../api/folders';
import PromptSheet from '../ui/PromptSheet';

export default function NewFolderSheet({ parentId, onCreated, ...sheetProps }) {
  const createFolder = useCreateFolder();
  return (
    <PromptSheet
      {...sheetProps}
      title="New folder"
      label="Name"
      submitLabel="Create"
      onSubmit={(name) => createFolder.mutateAsync({ name, parentId }).then(onCreated)}
    />
  );
}
