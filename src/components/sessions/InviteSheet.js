import { useState } from 'react';
import { useSessionRoles } from '../../api/sessions';
import { describeMemberAccess } from '../../utils/sessionMembers';
import PersonSearch from '../people/PersonSearch';
import AppText from '../ui/AppText';
import Sheet from '../ui/Sheet';
import RolePills from './RolePills';

function InviteForm({ suggestedRoles, excludedUserIds, onInvite }) {
  const [role, setRole] = useState(suggestedRoles[0]);
  const preset = useSessionRoles().data?.find(({ name }) => name === role);
  return (
    <>
      <RolePills leadingRoles={suggestedRoles} value={role} onChange={setRole} />
      {preset ? (
        <AppText variant="caption">
          {describeMemberAccess(preset)}. You can change that later.
        </AppText>
      ) : null}
      <PersonSearch
        excludedUserIds={excludedUserIds}
        onSelect={(person, user) => onInvite({ ...person, role }, user)}
      >
        <AppText variant="caption">
          Not on Roomtone yet? Type their email address, and the session is waiting when they sign
          in.
        </AppText>
      </PersonSearch>
    </>
  );
}

/** @param {(invitee: { userId?: string, email?: string, role: string }, user?: object) => void} props.onInvite */
export default function InviteSheet({ isOpen, onClose, ...formProps }) {
  return (
    <Sheet title="Invite as" isTall isOpen={isOpen} onClose={onClose}>
      <InviteForm {...formProps} />
    </Sheet>
  );
}
