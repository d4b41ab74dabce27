import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useCreateProject, useProjects } from '../../api/projects';
import { useSheet } from '../../hooks/useSheet';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import PromptSheet from '../ui/PromptSheet';
import SectionHeader from '../ui/SectionHeader';
import ProjectRow from './ProjectRow';

export default function ProjectList() {
  const navigation = useNavigation();
  const projectsQuery = useProjects();
  const createProject = useCreateProject();
  const nameSheet = useSheet();
  const openProject = ({ id }) => navigation.navigate('Project', { projectId: id });
  const createAction = { label: 'New project', requiresConnection: true, onPress: nameSheet.open };

  return (
    <>
      <PagedList
        query={projectsQuery}
        header={
          projectsQuery.data?.length > 0 && (
            <SectionHeader title="Your projects" action={createAction} />
          )
        }
        renderItem={(project) => (
          <ProjectRow project={project} hasChevron onPress={() => openProject(project)} />
        )}
        emptyState={
          <EmptyState
            icon={FolderOpen}
            title="One song, one project"
            message="Keep its pages, sessions, takes and launch together, and see what comes next."
            action={createAction}
          />
        }
      />
      <PromptSheet
        {...nameSheet.props}
        title="New project"
        label="Project name"
        placeholder="A song, an EP, a film"
        submitLabel="Create project"
        onSubmit={async (name) => openProject(await createProject.mutateAsync({ name }))}
      />
    </>
  );
}
