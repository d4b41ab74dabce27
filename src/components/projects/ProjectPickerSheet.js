import Check from 'lucide-react-native/icons/check';
import { useProjects } from '../../api/projects';
import { COLORS } from '../../constants/theme';
import LoadMoreButton from '../ui/LoadMoreButton';
import QueryView from '../ui/QueryView';
import RowGroup from '../ui/RowGroup';
import Sheet from '../ui/Sheet';
import ProjectRow from './ProjectRow';

function ProjectChoices({ selectedId, onSelect, children }) {
  const projectsQuery = useProjects();
  return (
    <>
      <RowGroup>{children}</RowGroup>
      <QueryView query={projectsQuery} isCompact>
        {(projects) => (
          <RowGroup>
            {projects.map((project) => (
              <ProjectRow
                key={project.id}
                project={project}
                label={project.name}
                aria-selected={project.id === selectedId}
                trailing={project.id === selectedId && <Check size={20} color={COLORS.accent} />}
                onPress={() => onSelect(project)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
      <LoadMoreButton query={projectsQuery} />
    </>
  );
}

/** Lists the user's projects below `children`, a Row for the choice that is none of them. */
export default function ProjectPickerSheet({ selectedId, onSelect, children, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      <ProjectChoices selectedId={selectedId} onSelect={onSelect}>
        {children}
      </ProjectChoices>
    </Sheet>
  );
}
