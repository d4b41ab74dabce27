import { useNavigation } from '@react-navigation/native';
import { useCreateProject } from '../../api/projects';
import PromptSheet from '../ui/PromptSheet';

export default function NewProjectSheet(sheetProps) {
  const navigation = useNavigation();
  const createProject = useCreateProject();

  async function startProject(name) {
    const { id } = await createProject.mutateAsync({ name });
    navigation.navigate('Project', { projectId: id });
  }

  return (
    <PromptSheet
      {...sheetProps}
      title="New project"
      label="Project name"
      placeholder="A song, an EP, a film"
      submitLabel="Create project"
      onSubmit={startProject}
    />
  );
}
