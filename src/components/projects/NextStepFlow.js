import { useNavigation } from '@react-navigation/native';
import { useSheet } from '../../hooks/useSheet';
import NewPageMenu from '../pages/NewPageMenu';
import NewProjectSheet from './NewProjectSheet';

function getStepRoute({ action, targetId, projectId, projectName, isFilm }) {
  const launchType = isFilm ? 'ticket' : 'preorder';
  return {
    bookSession: ['NewSession', { name: projectName, projectId }],
    scheduleSession: ['RescheduleSession', { sessionId: targetId }],
    recordTake: ['Session', { sessionId: targetId, ...(isFilm && { segment: 'files' }) }],
    shareRecording: ['NewPost', { fileId: targetId, title: projectName }],
    createLaunch: ['NewLaunch', { type: launchType, title: projectName, projectId }],
    publishLaunch: ['Launch', { productId: targetId }],
    promoteLaunch: ['Launch', { productId: targetId }],
    openWallet: ['Wallet'],
  }[action];
}

/**
 * Opens the flow of a NextStep, filled in from its project.
 *
 * @param {(controlProps: object) => import('react').ReactNode} props.children Renders the control.
 */
export default function NextStepFlow({ step, children }) {
  const navigation = useNavigation();
  const newPageMenu = useSheet();
  const newProjectSheet = useSheet();
  const controlProps = {
    writePage: { onPress: newPageMenu.open, requiresConnection: Boolean(step.projectId) },
    createProject: { onPress: newProjectSheet.open, requiresConnection: true },
  }[step.action] ?? { onPress: () => navigation.navigate(...getStepRoute(step)) };

  return (
    <>
      {children(controlProps)}
      <NewPageMenu {...newPageMenu.props} pageTitle={step.projectName} projectId={step.projectId} />
      <NewProjectSheet {...newProjectSheet.props} />
    </>
  );
}
