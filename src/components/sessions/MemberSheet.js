import { useState } from 'react';
import { useInviteMember, useRemoveMember, useUpdateMember } from '../../api/sessions';
import { useToast } from '../../contexts/ToastContext';
import { convertToInvitee } from '../../utils/sessionMembers';
import MessageButton from '../messages/MessageButton';
import Button from '../ui/Button';
import RowGroup from '../ui/RowGroup';
import Sheet from '../ui/Sheet';
import SwitchRow from '../ui/SwitchRow';
import RolePills from './RolePills';

function MemberForm({ session, member, onClose }) {
  const updateMember = useUpdateMember(session.id);
  const inviteMember = useInviteMember(session.id);
  const removeMember = useRemoveMember(session.id);
  const { showToast } = useToast();
  // The role at opening comes first, and the pills keep their order after a change.
  const [leadingRoles] = useState([member.role, ...session.template.suggestedRoles]);
  const { role, canSeeFiles, canEditPlan } = {
    ...member,
    ...(updateMember.isPending && updateMember.variables),
  };

  const changeMember = (changes) => updateMember.mutate({ ...changes, userId: member.userId });
  const inviteAgain = () => inviteMember.mutate(convertToInvitee(member));

  function handleRemoved() {
    onClose();
    showToast(`${member.user.displayName} was removed`, { label: 'Undo', onPress: inviteAgain });
  }

  return (
    <>
      <RolePills
        leadingRoles={leadingRoles}
        value={role}
        onChange={(nextRole) => nextRole !== role && changeMember({ role: nextRole })}
      />
      <RowGroup>
        <SwitchRow
          title="Can see files"
          subtitle="Everyone’s takes and uploads"
          value={canSeeFiles}
          requiresConnection
          onChange={(isOn) => changeMember({ canSeeFiles: isOn })}
        />
        <SwitchRow
          title="Can edit the plan"
          subtitle="Otherwise they only read it"
          value={canEditPlan}
          requiresConnection
          onChange={(isOn) => changeMember({ canEditPlan: isOn })}
        />
      </RowGroup>
      {member.user.isInvited ? null : <MessageButton user={member.user} variant="secondary" />}
      {member.status === 'declined' ? (
        <Button
          label="Invite again"
          requiresConnection
          isLoading={inviteMember.isPending}
          onPress={inviteAgain}
        />
      ) : null}
      <Button
        label="Remove from session"
        variant="danger"
        requiresConnection
        isLoading={removeMember.isPending}
        onPress={() => removeMember.mutate(member.userId, { onSuccess: handleRemoved })}
      />
    </>
  );
}

/** The owner's controls for one member. After a removal `member` is shown while the sheet closes. */
export default function MemberSheet({ session, member, ...sheetProps }) {
  const currentMember = session.members.find(({ userId }) => userId === member?.userId) ?? member;
  return (
    <Sheet {...sheetProps} title={member?.user.displayName}>
      {member ? (
        <MemberForm session={session} member={currentMember} onClose={sheetProps.onClose} />
      ) : null}
    </Sheet>
  );
}
