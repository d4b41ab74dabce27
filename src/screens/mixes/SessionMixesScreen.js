import { useSession } from '../../api/sessions';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import MixList from '../../components/workstation/MixList';

export default function SessionMixesScreen({ route }) {
  const { sessionId } = route.params;
  const sessionName = useSession(sessionId).data?.name;
  return (
    <Screen header={<Header title="Mixes" subtitle={sessionName} />}>
      <MixList sessionId={sessionId} defaultName={sessionName} />
    </Screen>
  );
}
