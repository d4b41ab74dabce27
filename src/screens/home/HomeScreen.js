import Bell from 'lucide-react-native/icons/bell';
import { useMe } from '../../api/users';
import AreaTile from '../../components/home/AreaTile';
import RejectedChanges from '../../components/home/RejectedChanges';
import AppText from '../../components/ui/AppText';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Stack from '../../components/ui/Stack';
import { AREAS } from '../../constants/areas';
import { COLORS } from '../../constants/theme';
import { usePushMessages } from '../../hooks/usePushMessages';

export default function HomeScreen({ navigation }) {
  const meQuery = useMe();
  usePushMessages();
  return (
    <Screen hasGlow>
      <ScrollContent onRefresh={meQuery.refetch}>
        <AppText role="heading" variant="title" color={COLORS.highlight}>
          {meQuery.data?.displayName}
        </AppText>
        <IconButton
          icon={Bell}
          label="Notifications"
          onPress={() => navigation.navigate('Notifications')}
        />
        <RejectedChanges />
        <Stack isRow isWrapping>
          {Object.keys(AREAS).map((routeName) => (
            <AreaTile key={routeName} routeName={routeName} />
          ))}
        </Stack>
      </ScrollContent>
    </Screen>
  );
}
