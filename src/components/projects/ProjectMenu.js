import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import { useDeleteProject, useRenameProject } from '../../api/projects';
import { useSheet } from '../../hooks/useSheet';
import ConfirmSheet from '../ui/ConfirmSheet';
import IconButton from '../ui/IconButton';
import MenuSheet from '../ui/MenuSheet';
import PromptSheet from '../ui/PromptSheet';

export default function ProjectMenu({ project: { id, name } }) {
  const navigation = useNavigation();
  const renameProject = useRenameProject(id);
  const deleteProject = useDeleteProject(id);
  const menu = useSheet();
  const renameSheet = useSheet();
  const deleteSheet = useSheet();
  const items = [
    { label: 'Rename', icon: PenLine, onPress: renameSheet.open },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: deleteSheet.open },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="Project actions" requiresConnection onPress={menu.open} />
      <MenuSheet {...menu.props} title={name} items={items} />
      <PromptSheet
        {...renameSheet.props}
        title="Rename"
        label="Project name"
        initialValue={name}
        onSubmit={renameProject.mutateAsync}
      />
      <ConfirmSheet
        {...deleteSheet.props}
        title={`Delete “${name}”?`}
        message="Its assistant chat goes with it. Its pages, sessions, files and launches stay where they are."
        confirmLabel="Delete project"
        onConfirm={() => deleteProject.mutateAsync().then(() => navigation.goBack())}
      />
    </>
  );
}
