import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';

export default function DraftScreen() {
  return <Screen header={<Header isArea title="Draft" />} />;
}
