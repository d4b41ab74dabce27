import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useProjects } from '../../api/projects';
import { useSheet } from '../../hooks/useSheet';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import SectionHeader from '../ui/SectionHeader';
import NewProjectSheet from './NewProjectSheet';
import ProjectRow from './ProjectRow';

export default function ProjectList() {
  const navigation = useNavigation();
  const projectsQuery = useProjects();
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
            title="Keep it all together"
            message="A project holds the pages, sessions and takes of one song or film, and shows what comes next."
            action={createAction}
          />
        }
      />
      <NewProjectSheet {...nameSheet.props} />
    </>
  );
}
