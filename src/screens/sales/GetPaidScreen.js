import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';

export default function GetPaidScreen() {
  return <Screen header={<Header isArea title="Get Paid" />} />;
}
