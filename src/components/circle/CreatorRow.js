import { useNavigation } from '@react-navigation/native';
import UserCheck from 'lucide-react-native/icons/user-check';
import PersonRow from '../people/PersonRow';
import IconButton from '../ui/IconButton';
import FollowButton from './FollowButton';
import InnerCircleBadge from './InnerCircleBadge';

/** Someone whom the user follows, or could. It opens their studio. */
export default function CreatorRow({ member: { user, bio, relationship }, onOpenMenu }) {
  const navigation = useNavigation();
  return (
    <PersonRow
      user={user}
      subtitle={[`@${user.handle}`, bio].filter(Boolean).join(' · ')}
      onPress={() => navigation.push('Studio', { handle: user.handle })}
      action={
        relationship.isFollowed ? (
          <IconButton
            icon={UserCheck}
            label={`Following ${user.displayName}. Options`}
            onPress={onOpenMenu}
          />
        ) : (
          <FollowButton user={user} />
        )
      }
    >
      {relationship.isInnerCircleMember ? <InnerCircleBadge /> : null}
    </PersonRow>
  );
}
