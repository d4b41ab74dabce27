import { useLinkTo, useNavigation } from '@react-navigation/native';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {
  useAddProjectItem,
  useProject,
  useProjectItems,
  useRemoveProjectItem,
} from '../../api/projects';
import ItemPickerSheet from '../../components/projects/ItemPickerSheet';
import NextStepCard from '../../components/projects/NextStepCard';
import ProjectMenu from '../../components/projects/ProjectMenu';
import StageTrack from '../../components/projects/StageTrack';
import ItemRow from '../../components/search/ItemRow';
import AppText from '../../components/ui/AppText';
import Artwork from '../../components/ui/Artwork';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import PagedList from '../../components/ui/PagedList';
import QueryScreen from '../../components/ui/QueryScreen';
import Screen from '../../components/ui/Screen';
import SectionHeader from '../../components/ui/SectionHeader';
import Skeleton from '../../components/ui/Skeleton';
import Stack from '../../components/ui/Stack';
import { ITEM_TYPE_LABELS } from '../../constants/projects';
import { AREA_TINTS } from '../../constants/theme';
import { useToast } from '../../contexts/ToastContext';
import { useSheet } from '../../hooks/useSheet';
import { getPageTitle } from '../../utils/pages/pageLabels';
import { isLongTitle } from '../../utils/text';

function ProjectSummary({ project }) {
  return (
    <Stack gap="lg">
      <Stack isRow gap="lg">
        <Artwork id={project.id} size={68} />
        <Stack gap="none" isFlexible>
          <AppText variant="overline">Project</AppText>
          <AppText role="heading" variant={isLongTitle(project.name) ? 'heading' : 'title'}>
            {project.name}
          </AppText>
        </Stack>
      </Stack>
      <StageTrack project={project} />
      <NextStepCard step={project.nextStep} />
    </Stack>
  );
}

function LoadedProject({ project, itemsQuery }) {
  const navigation = useNavigation();
  const openPath = useLinkTo();
  const { showToast } = useToast();
  const addItem = useAddProjectItem();
  const removeItem = useRemoveProjectItem();
  const itemPicker = useSheet();
  const projectId = project.id;

  function removeWithUndo({ type, id }) {
    const item = { projectId, type, itemId: id };
    const undoAction = { label: 'Undo', onPress: () => addItem.mutate(item) };
    removeItem.mutate(item, { onSuccess: () => showToast('Removed from the project', undoAction) });
  }

  const header = (
    <Header>
      <IconButton
        icon={Sparkles}
        color={AREA_TINTS.assistant}
        label="Ask about this project"
        onPress={() =>
          navigation.navigate(
            'Areas',
            { screen: 'Assistant', params: { projectId } },
            { pop: true }
          )
        }
      />
      <ProjectMenu project={project} />
    </Header>
  );

  return (
    <Screen header={header}>
      <PagedList
        query={itemsQuery}
        header={
          <>
            <ProjectSummary project={project} />
            <SectionHeader
              title="In this project"
              action={{ label: 'Add', requiresConnection: true, onPress: itemPicker.open }}
            />
          </>
        }
        getSectionTitle={({ type }) => ITEM_TYPE_LABELS[type]}
        renderItem={(item) => (
          <ItemRow
            item={item}
            onPress={() => openPath(item.linkPath)}
            action={
              <IconButton
                icon={CircleMinus}
                label={`Remove ${getPageTitle(item)}`}
                variant="plain"
                requiresConnection
                onPress={() => removeWithUndo(item)}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            isCompact
            icon={FolderOpen}
            title="Nothing in it yet"
            message="Add the pages, sessions, files and launches you already have."
          />
        }
      />
      <ItemPickerSheet
        {...itemPicker.props}
        project={project}
        projectItems={itemsQuery.data ?? []}
      />
    </Screen>
  );
}

export default function ProjectScreen({ route }) {
  const projectQuery = useProject(route.params.projectId);
  const itemsQuery = useProjectItems(route.params.projectId);
  return (
    <QueryScreen
      query={projectQuery}
      title="Project"
      skeleton={<Skeleton cardHeights={[68, 62, 150]} rowCount={3} />}
    >
      {(project) => <LoadedProject project={project} itemsQuery={itemsQuery} />}
    </QueryScreen>
  );
}
