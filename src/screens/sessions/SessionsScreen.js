import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';

export default function SessionsScreen() {
  return <Screen header={<Header isArea title="Sessions" />} />;
}
