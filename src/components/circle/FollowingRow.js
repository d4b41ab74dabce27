import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { useCircleMembers } from '../../api/circle';
import { SPACING } from '../../constants/theme';
import { getFirstName } from '../../utils/text';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import SectionHeader from '../ui/SectionHeader';
import Touchable from '../ui/Touchable';

const MAX_SHOWN_COUNT = 20;

/** The most recently followed people, in a row that scrolls sideways. */
export default function FollowingRow({ action, emptyState }) {
  const navigation = useNavigation();
  const { data: members } = useCircleMembers('following');
  return (
    <>
      <SectionHeader title="Following" action={action} />
      {members?.length === 0 ? (
        emptyState
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {members?.slice(0, MAX_SHOWN_COUNT).map(({ user }) => (
            <Touchable
              key={user.id}
              label={`${user.displayName}’s studio`}
              onPress={() => navigation.push('Studio', { handle: user.handle })}
              style={styles.person}
            >
              <Avatar user={user} size={58} />
              <AppText variant="caption" numberOfLines={1}>
                {getFirstName(user)}
              </AppText>
            </Touchable>
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  person: { width: 60, alignItems: 'center', gap: SPACING.xs },
});
