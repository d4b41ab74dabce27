import Ban from 'lucide-react-native/icons/ban';
import { useBlockedUsers, useUnblockUser } from '../../api/circle';
import PersonRow from '../../components/people/PersonRow';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';

export default function BlockedPeopleScreen() {
  const unblockUser = useUnblockUser();
  return (
    <Screen header={<Header title="Blocked people" />}>
      <PagedList
        query={useBlockedUsers()}
        renderItem={({ user }) => (
          <PersonRow
            user={user}
            action={
              <Button
                variant="link"
                label="Unblock"
                accessibilityLabel={`Unblock ${user.displayName}`}
                requiresConnection
                onPress={() => unblockUser.mutate(user.id)}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={Ban}
            title="Nobody is blocked"
            message="Block someone from their studio or your conversation with them."
          />
        }
      />
    </Screen>
  );
}
