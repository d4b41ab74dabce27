import Mail from 'lucide-react-native/icons/mail';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { useSheet } from '../../hooks/useSheet';
import { spliceItems } from '../../utils/arrays';
import Avatar from '../ui/Avatar';
import IconButton from '../ui/IconButton';
import IconCircle from '../ui/IconCircle';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import SectionHeader from '../ui/SectionHeader';
import InviteSheet from './InviteSheet';

/** Edits the form's `invitees`: the request's members, each with the `user` to show, if known. */
export default function InviteesField({ control, suggestedRoles }) {
  const { value: invitees, onChange } = useController({ control, name: 'invitees' }).field;
  const sheet = useSheet();

  function addInvitee(invitee, user) {
    onChange([...invitees, { ...invitee, user }]);
    sheet.close();
  }

  function renderInvitee({ user, email, role }, index) {
    const name = user?.displayName ?? email;
    return (
      <Row
        key={index}
        leading={user ? <Avatar user={user} size={44} /> : <IconCircle icon={Mail} />}
        title={name}
        subtitle={role}
        action={
          <IconButton
            icon={X}
            label={`Remove ${name}`}
            variant="plain"
            onPress={() => onChange(spliceItems(invitees, index, 1))}
          />
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title="People" />
      <RowGroup>
        {invitees.map(renderInvitee)}
        <Row
          icon={UserPlus}
          label="Invite someone"
          title="Invite someone"
          subtitle={suggestedRoles.join(', ')}
          onPress={sheet.open}
        />
      </RowGroup>
      <InviteSheet
        {...sheet.props}
        suggestedRoles={suggestedRoles}
        excludedUserIds={invitees.map((invitee) => invitee.userId)}
        onInvite={addInvitee}
      />
    </>
  );
}
