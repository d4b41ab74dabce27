import StudioCalendar from '../../components/calendar/StudioCalendar';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';

export default function MyStudioScreen() {
  return (
    <Screen header={<Header isArea title="My Studio" />}>
      <StudioCalendar />
    </Screen>
  );
}
