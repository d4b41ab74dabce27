import { CommonActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useQueueProjectItem } from '../../api/projects';
import { useCreateSession } from '../../api/sessions';
import { playHaptic } from '../../services/device/haptics';
import SessionForm from './SessionForm';

const FLOW_ROUTE_NAMES = [
  'NewSession',
  'SessionTemplates',
  'NewSessionDetails',
  'DuplicateSession',
];

/** Replaces the steps of the flow with the session, so that Back does not return to them. */
function buildCompletionAction(state, sessionId) {
  const routes = [
    ...state.routes.filter((route) => !FLOW_ROUTE_NAMES.includes(route.name)),
    { name: 'Session', params: { sessionId } },
  ];
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

export default function NewSessionForm({ template, sourceSessionId, projectId, ...formProps }) {
  const navigation = useNavigation();
  const createSession = useCreateSession();
  const queueProjectItem = useQueueProjectItem(projectId);
  // With a fixed id, a retry after a lost response does not book twice.
  const [id] = useState(randomUUID);

  async function submitSession(body) {
    await createSession.mutateAsync({ ...body, id, templateId: template.id, sourceSessionId });
    queueProjectItem('session', id);
    playHaptic('success');
    navigation.dispatch((state) => buildCompletionAction(state, id));
  }

  return (
    <SessionForm
      {...formProps}
      sessionId={id}
      template={template}
      bookingLabel="Book session"
      onSubmit={submitSession}
    />
  );
}
