import { useNavigation } from '@react-navigation/native';
import { useAddProjectItem } from '../api/projects';
import { usePageStore } from '../contexts/PagesContext';
import { createStarterContent } from '../utils/pages/starters';

function getStepRoute({ action, targetId, projectId, projectName }) {
  return {
    createProject: ['Areas', { screen: 'Draft', params: { segment: 'projects' } }],
    bookSession: ['NewSession', { name: projectName, projectId }],
    scheduleSession: ['RescheduleSession', { sessionId: targetId }],
    recordTake: ['Session', { sessionId: targetId }],
    shareRecording: ['NewPost', { fileId: targetId }],
    createLaunch: ['NewLaunch', { type: 'preorder', title: projectName, projectId }],
    publishLaunch: ['Launch', { productId: targetId }],
    promoteLaunch: ['Launch', { productId: targetId }],
    openWallet: ['Wallet'],
  }[action];
}

/** Returns the props of a control that opens the flow of a NextStep, filled in from its project. */
export function useOpenNextStep(step) {
  const navigation = useNavigation();
  const { createPage } = usePageStore();
  const addItem = useAddProjectItem();
  const { action, projectId, projectName = '' } = step;

  function openNewPage() {
    const pageId = createPage({ ...createStarterContent('blank'), title: projectName });
    navigation.navigate('Page', { pageId });
    if (projectId) {
      addItem.mutate({ projectId, type: 'page', itemId: pageId });
    }
  }

  return action === 'writePage'
    ? { onPress: openNewPage, requiresConnection: Boolean(projectId) }
    : { onPress: () => navigation.navigate(...getStepRoute(step)) };
}
