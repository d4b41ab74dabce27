import UserPlus from 'lucide-react-native/icons/user-plus';
import { useInviteMember } from '../../api/sessions';
import { useShares } from '../../api/shares';
import { MEMBER_STATUSES } from '../../constants/sessions';
import { useSheet } from '../../hooks/useSheet';
import { describeMemberAccess, listActiveMembers } from '../../utils/sessionMembers';
import MessageButton from '../messages/MessageButton';
import PersonRow from '../people/PersonRow';
import ShareList from '../sharing/ShareList';
import Chip from '../ui/Chip';
import LoadMoreButton from '../ui/LoadMoreButton';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import ScrollContent from '../ui/ScrollContent';
import InviteSheet from './InviteSheet';
import MemberSheet from './MemberSheet';

function SessionShares({ sessionId }) {
  const sharesQuery = useShares({ resourceType: 'session', resourceId: sessionId });
  return sharesQuery.data?.length > 0 ? (
    <>
      <ShareList shares={sharesQuery.data} />
      <LoadMoreButton query={sharesQuery} />
    </>
  ) : null;
}

export default function SessionPeople({ session, header, onRefresh }) {
  const inviteMember = useInviteMember(session.id);
  const inviteSheet = useSheet();
  const memberSheet = useSheet();
  const isOwner = session.permission === 'owner';

  return (
    <ScrollContent onRefresh={onRefresh}>
      {header}
      <RowGroup>
        {isOwner ? (
          <Row
            icon={UserPlus}
            title="Invite someone"
            requiresConnection
            onPress={inviteSheet.open}
          />
        ) : null}
        <PersonRow
          user={session.owner}
          subtitle="Owner"
          action={isOwner ? null : <MessageButton user={session.owner} isIconOnly />}
        />
        {session.members.map((member) => (
          <PersonRow
            key={member.userId}
            user={member.user}
            subtitle={isOwner ? `${member.role} · ${describeMemberAccess(member)}` : member.role}
            trailing={<Chip {...MEMBER_STATUSES[member.status]} />}
            onPress={isOwner ? () => memberSheet.openWith(member) : undefined}
          />
        ))}
      </RowGroup>
      {isOwner ? <SessionShares sessionId={session.id} /> : null}
      <InviteSheet
        {...inviteSheet.props}
        suggestedRoles={session.template.suggestedRoles}
        excludedUserIds={listActiveMembers(session).map((member) => member.userId)}
        onInvite={(invitee) => inviteMember.mutate(invitee, { onSuccess: inviteSheet.close })}
      />
      <MemberSheet {...memberSheet.props} session={session} member={memberSheet.value} />
    </ScrollContent>
  );
}
