import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';

export default function AssistantScreen() {
  return <Screen header={<Header isArea title="Assistant" />} />;
}
