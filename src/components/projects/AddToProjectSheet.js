import { useNavigation } from '@react-navigation/native';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useAddProjectItem, useCreateProject } from '../../api/projects';
import { useToast } from '../../contexts/ToastContext';
import Row from '../ui/Row';
import ProjectPickerSheet from './ProjectPickerSheet';

/** A MenuSheet item, to be completed with the `onPress` that opens the sheet. */
export const ADD_TO_PROJECT_ITEM = {
  label: 'Add to project',
  icon: FolderPlus,
  requiresConnection: true,
};

/** @param {string} props.itemName Becomes the name of a new project. */
export default function AddToProjectSheet({ type, itemId, itemName, ...sheetProps }) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const addItem = useAddProjectItem();
  const createProject = useCreateProject();

  function announceProject({ id, name }) {
    const onPress = () => navigation.navigate('Project', { projectId: id });
    showToast(`Added to “${name}”`, { label: 'Open', onPress });
  }

  function addToProject(project) {
    sheetProps.onClose();
    addItem.mutate(
      { projectId: project.id, type, itemId },
      { onSuccess: () => announceProject(project) }
    );
  }

  function addToNewProject() {
    sheetProps.onClose();
    createProject.mutate(
      { name: itemName, items: [{ type, itemId }] },
      { onSuccess: announceProject }
    );
  }

  return (
    <ProjectPickerSheet {...sheetProps} title="Add to project" onSelect={addToProject}>
      <Row
        icon={FolderPlus}
        label="New project"
        title="New project"
        subtitle={`Named “${itemName}”`}
        onPress={addToNewProject}
      />
    </ProjectPickerSheet>
  );
}
