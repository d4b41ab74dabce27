import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import {
  useAddInnerCircleMember,
  useFollowUser,
  useRemoveFollower,
  useRemoveInnerCircleMember,
  useUnblockUser,
  useUnfollowUser,
} from '../../api/circle';
import { useSheet } from '../../hooks/useSheet';
import ConfirmSheet from '../ui/ConfirmSheet';
import MenuSheet from '../ui/MenuSheet';
import BlockUserSheet from './BlockUserSheet';
import ReportSheet from './ReportSheet';

/**
 * Everything that changes the user's relationship with a person, after the caller's own `items`.
 *
 * @param {import('../../api/schema').components['schemas']['Relationship']} props.relationship
 */
export default function PersonMenu({
  user,
  relationship,
  items = [],
  reportSubjectType = 'user',
  ...sheetProps
}) {
  const followUser = useFollowUser();
  const unfollowUser = useUnfollowUser();
  const removeFollower = useRemoveFollower();
  const addMember = useAddInnerCircleMember();
  const removeMember = useRemoveInnerCircleMember();
  const unblockUser = useUnblockUser();
  const unfollowSheet = useSheet();
  const removeSheet = useSheet();
  const reportSheet = useSheet();
  const blockSheet = useSheet();
  const { isFollower, isInnerCircleMember, isFollowed, grantsEarlyAccess, isBlocked } =
    relationship;

  const innerCircleItem = isInnerCircleMember
    ? {
        icon: StarOff,
        label: 'Take out of Inner Circle',
        onPress: () => removeMember.mutate(user.id),
      }
    : { icon: Star, label: 'Add to Inner Circle', onPress: () => addMember.mutate(user.id) };
  const followItem = isFollowed
    ? {
        icon: UserMinus,
        label: 'Unfollow',
        onPress: grantsEarlyAccess ? unfollowSheet.open : () => unfollowUser.mutate(user.id),
      }
    : { icon: UserPlus, label: 'Follow', onPress: () => followUser.mutate(user.id) };
  const blockItem = isBlocked
    ? { icon: Ban, label: 'Unblock', onPress: () => unblockUser.mutate(user.id) }
    : { icon: Ban, label: 'Block', isDestructive: true, onPress: blockSheet.open };
  const relationshipItems = [
    isFollower && innerCircleItem,
    !isBlocked && followItem,
    isFollower && { icon: UserX, label: 'Remove follower', onPress: removeSheet.open },
    { icon: Flag, label: 'Report', isDestructive: true, onPress: reportSheet.open },
    blockItem,
  ].map((item) => item && { ...item, requiresConnection: true });

  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={user.displayName}
        items={[...items, ...relationshipItems]}
      />
      <ConfirmSheet
        {...unfollowSheet.props}
        title={`Unfollow ${user.displayName}?`}
        message="You give up your seat in their Inner Circle."
        confirmLabel="Unfollow"
        onConfirm={() => unfollowUser.mutateAsync(user.id)}
      />
      <ConfirmSheet
        {...removeSheet.props}
        title={`Remove ${user.displayName}?`}
        message="They stop following you and lose your first listens. They can follow again unless you block them."
        confirmLabel="Remove follower"
        onConfirm={() => removeFollower.mutateAsync(user.id)}
      />
      <ReportSheet {...reportSheet.props} subjectType={reportSubjectType} subjectId={user.id} />
      <BlockUserSheet {...blockSheet.props} user={user} />
    </>
  );
}
