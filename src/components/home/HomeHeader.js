import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { getFirstName } from '../../utils/text';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import IconButton from '../ui/IconButton';
import IconCircle from '../ui/IconCircle';
import Stack from '../ui/Stack';
import Touchable from '../ui/Touchable';

function getGreeting(hour) {
  if (hour < 5 || hour >= 18) {
    return 'Good evening';
  }
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export default function HomeHeader({ account, unreadCount = 0 }) {
  const navigation = useNavigation();
  const currentTime = useCurrentMinute();
  return (
    <Stack isRow gap="sm" style={styles.header}>
      <Stack gap="none" isFlexible>
        <AppText variant="caption">{getGreeting(currentTime.getHours())}</AppText>
        <AppText role="heading" variant="title" color={COLORS.highlight} numberOfLines={1}>
          {account ? getFirstName(account) : 'Home'}
        </AppText>
      </Stack>
      <IconButton icon={Search} label="Search" onPress={() => navigation.navigate('Search')} />
      <IconButton
        icon={Bell}
        label="Notifications"
        accessibilityValue={{ text: `${unreadCount} unread` }}
        hasBadge={unreadCount > 0}
        onPress={() => navigation.navigate('Notifications')}
      />
      <Touchable label="Account" onPress={() => navigation.navigate('Account')}>
        {account ? (
          <Avatar user={account} size={TOUCH_TARGET_SIZE} />
        ) : (
          <IconCircle icon={UserRound} />
        )}
      </Touchable>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
});
