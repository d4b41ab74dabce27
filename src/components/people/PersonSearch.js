import CirclePlus from 'lucide-react-native/icons/circle-plus';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import { useState } from 'react';
import { useUserSearch } from '../../api/users';
import { COLORS } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { isEmailAddress } from '../../utils/text';
import AppText from '../ui/AppText';
import QueryView from '../ui/QueryView';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import SearchField from '../ui/SearchField';
import Skeleton from '../ui/Skeleton';
import PersonRow from './PersonRow';

function UserResults({ query, excludedUserIds, onSelect }) {
  const usersQuery = useUserSearch(useDebouncedValue(query));

  function renderUsers(allUsers) {
    const users = allUsers.filter((user) => !excludedUserIds.includes(user.id));
    if (users.length === 0) {
      return (
        <AppText variant="caption">
          Nobody new by that name. Type their email address to invite them.
        </AppText>
      );
    }
    return (
      <RowGroup>
        {users.map((user) => (
          <PersonRow
            key={user.id}
            user={user}
            label={`Add ${user.displayName}`}
            trailing={<CirclePlus size={22} color={COLORS.primaryText} />}
            requiresConnection
            onPress={() => onSelect({ userId: user.id }, user)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <QueryView query={usersQuery} skeleton={<Skeleton rowCount={2} />} isCompact>
      {renderUsers}
    </QueryView>
  );
}

/**
 * Finds a person by name or handle, or takes an email address. `children` show while the field
 * is empty.
 *
 * @param {(invitee: { userId: string } | { email: string }, user?: object) => void} props.onSelect
 */
export default function PersonSearch({ onSelect, excludedUserIds = [], autoFocus, children }) {
  const [text, setText] = useState('');
  const query = text.trim();

  function selectInvitee(invitee, user) {
    setText('');
    onSelect(invitee, user);
  }

  function renderResults() {
    if (!isEmailAddress(query)) {
      return (
        <UserResults query={query} excludedUserIds={excludedUserIds} onSelect={selectInvitee} />
      );
    }
    return (
      <RowGroup>
        <Row
          icon={MailPlus}
          title={query}
          subtitle="Invite by email"
          label={`Invite ${query}`}
          requiresConnection
          onPress={() => selectInvitee({ email: query })}
        />
      </RowGroup>
    );
  }

  return (
    <>
      <SearchField
        placeholder="Name, @handle or email"
        inputMode="email"
        autoFocus={autoFocus}
        value={text}
        onChangeText={setText}
      />
      {query === '' ? children : renderResults()}
    </>
  );
}
