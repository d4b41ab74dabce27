import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Avatar from './Avatar';

const MAX_VISIBLE_COUNT = 3;

export default function AvatarStack({ users, size = 30 }) {
  const hiddenCount = users.length - MAX_VISIBLE_COUNT;
  return (
    <View
      accessible
      role="img"
      aria-label={users.map((user) => user.displayName).join(', ')}
      style={styles.stack}
    >
      {users.slice(0, MAX_VISIBLE_COUNT).map((user, index) => (
        <Avatar
          key={user.id}
          user={user}
          size={size}
          style={[styles.avatar, index > 0 && styles.overlapping]}
        />
      ))}
      {hiddenCount > 0 ? (
        <AppText variant="label" style={styles.count}>
          +{hiddenCount}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', alignItems: 'center' },
  avatar: { borderWidth: 2, borderColor: COLORS.surface },
  overlapping: { marginLeft: -9 },
  count: { marginLeft: SPACING.xs },
});
