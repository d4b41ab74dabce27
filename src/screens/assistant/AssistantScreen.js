import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Files from 'lucide-react-native/icons/files';
import Folder from 'lucide-react-native/icons/folder';
import { usePageList } from '../../api/pages';
import { useProject, useProjects } from '../../api/projects';
import ChatControls from '../../components/assistant/ChatControls';
import ChatThread from '../../components/assistant/ChatThread';
import ClearThreadButton from '../../components/assistant/ClearThreadButton';
import CreditChip from '../../components/assistant/CreditChip';
import ProjectPickerSheet from '../../components/projects/ProjectPickerSheet';
import Chip from '../../components/ui/Chip';
import Header from '../../components/ui/Header';
import MenuSheet from '../../components/ui/MenuSheet';
import QueryView from '../../components/ui/QueryView';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Skeleton from '../../components/ui/Skeleton';
import Stack from '../../components/ui/Stack';
import { PAGE_KINDS } from '../../constants/pageKinds';
import { COLORS } from '../../constants/theme';
import { useAssistantChat } from '../../hooks/useAssistantChat';
import { useDeferredChoice } from '../../hooks/useDeferredChoice';
import { useSheet } from '../../hooks/useSheet';
import { isAccessError } from '../../utils/errors';
import { getPageTitle } from '../../utils/pages/pageLabels';
import { canEdit } from '../../utils/permissions';

// The `projectId` parameter of the thread about all pages.
const NO_PROJECT_ID = 'none';
const MAX_PAGE_CHOICE_COUNT = 30;

function ScopeBar({ project }) {
  const navigation = useNavigation();
  const picker = useSheet();
  // Another project remounts this component, so the picker has to be gone first.
  const { selectChoice: selectProject, onDismissed } = useDeferredChoice({
    onClose: picker.close,
    onChoose: ({ id }) => navigation.setParams({ projectId: id }),
  });

  return (
    <Stack isRow>
      <Chip
        icon={project ? Folder : Files}
        label={project ? `Project: ${project.name}` : 'All your pages'}
        tint={COLORS.primaryText}
        onPress={picker.open}
      />
      <CreditChip />
      <ProjectPickerSheet
        {...picker.props}
        title="Talk about"
        selectedId={project?.id}
        onSelect={selectProject}
        onDismissed={onDismissed}
      >
        <Row
          icon={Files}
          title="All your pages"
          aria-selected={!project}
          trailing={!project && <Check size={20} color={COLORS.accent} />}
          onPress={() => selectProject({ id: NO_PROJECT_ID })}
        />
      </ProjectPickerSheet>
    </Stack>
  );
}

function ProjectChat({ project }) {
  const navigation = useNavigation();
  const thread = { projectId: project?.id };
  const chat = useAssistantChat(thread);
  const pageMenu = useSheet();
  const subject = project ? 'this project' : 'your pages';
  const editablePages = usePageList().pages.filter(
    (page) => canEdit(page) && (!project || project.pageIds.includes(page.id))
  );

  function startRefinement(refinement) {
    if (editablePages.length === 1) {
      chat.refinePage({ ...refinement, pageId: editablePages[0].id });
    } else {
      pageMenu.openWith(refinement);
    }
  }

  return (
    <Screen
      hasOfflineNotice={false}
      header={
        <Header isArea title="Assistant">
          <ClearThreadButton thread={thread} chat={chat} />
        </Header>
      }
      controls={<ScopeBar project={project} />}
      footer={
        <ChatControls
          chat={chat}
          placeholder={`Ask about ${subject}`}
          onRefine={editablePages.length > 0 ? startRefinement : undefined}
        />
      }
    >
      <ChatThread
        chat={chat}
        subject={subject}
        nextStep={project?.nextStep}
        emptyAction={{
          label: 'Write a first draft',
          onPress: () => navigation.navigate('AssistantDraft'),
        }}
        onOpenPage={(pageId) => navigation.navigate('Page', { pageId })}
      />
      <MenuSheet
        {...pageMenu.props}
        title="Which page?"
        items={editablePages.slice(0, MAX_PAGE_CHOICE_COUNT).map((page) => ({
          label: getPageTitle(page),
          icon: PAGE_KINDS[page.kind].icon,
          tint: PAGE_KINDS[page.kind].tint,
          onPress: () => chat.refinePage({ ...pageMenu.value, pageId: page.id }),
        }))}
      />
    </Screen>
  );
}

/** Opens the thread of `projectId`, or by default of the project that was used last. */
export default function AssistantScreen({ route }) {
  const { projectId } = route.params ?? {};
  const projectsQuery = useProjects();
  const chosenQuery = useProject(projectId === NO_PROJECT_ID ? undefined : projectId);
  const hasChoice = Boolean(projectId) && !isAccessError(chosenQuery.error);
  const project = hasChoice
    ? (chosenQuery.data ?? projectsQuery.data?.find(({ id }) => id === projectId))
    : projectsQuery.data?.[0];

  if (project || projectId === NO_PROJECT_ID || projectsQuery.data?.length === 0) {
    return <ProjectChat key={project?.id} project={project} />;
  }
  return (
    <Screen header={<Header isArea title="Assistant" />} controls={<CreditChip />}>
      <ScrollContent>
        <QueryView
          query={hasChoice ? chosenQuery : projectsQuery}
          skeleton={<Skeleton cardHeights={[48, 160, 160]} rowCount={0} />}
        />
      </ScrollContent>
    </Screen>
  );
}
