import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Palette from 'lucide-react-native/icons/palette';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useAddStudioDesigner, useStudioDesigners, useStudioDraft } from '../../api/studios';
import PersonRow from '../../components/people/PersonRow';
import PersonSearch from '../../components/people/PersonSearch';
import DesignerMenu from '../../components/studio/DesignerMenu';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import Sheet from '../../components/ui/Sheet';
import { AREA_TINTS, COLORS } from '../../constants/theme';
import { useAccount } from '../../contexts/AccountContext';
import { useSheet } from '../../hooks/useSheet';

const EXPLANATION = 'Designers edit the draft of your page. They can’t publish or open your Drive.';

export default function StudioPermissionsScreen() {
  const { userId } = useAccount();
  const { data: draft } = useStudioDraft(userId);
  const designersQuery = useStudioDesigners(userId);
  const addDesigner = useAddStudioDesigner(userId);
  const inviteSheet = useSheet();
  const menu = useSheet();
  const designerIds = designersQuery.data?.map(({ id }) => id) ?? [];

  return (
    <Screen
      header={<Header title="Permissions" />}
      footer={
        <Button
          icon={UserPlus}
          label="Invite a designer"
          requiresConnection
          onPress={inviteSheet.open}
        />
      }
    >
      <PagedList
        query={designersQuery}
        header={
          designerIds.length > 0 ? <AppText color={COLORS.textMuted}>{EXPLANATION}</AppText> : null
        }
        renderItem={({ user }) => (
          <PersonRow
            user={user}
            action={
              <IconButton
                icon={Ellipsis}
                label={`Options for ${user.displayName}`}
                variant="plain"
                requiresConnection
                onPress={() => menu.openWith(user)}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={Palette}
            tint={AREA_TINTS.studio}
            title="Only you, for now"
            message={EXPLANATION}
          />
        }
      />
      <Sheet {...inviteSheet.props} title="Invite a designer" isTall>
        <PersonSearch
          autoFocus
          excludedUserIds={designerIds}
          onSelect={(invitee) => addDesigner.mutate(invitee, { onSuccess: inviteSheet.close })}
        >
          <AppText variant="caption">Nothing they change goes live until you publish it.</AppText>
        </PersonSearch>
      </Sheet>
      {draft && menu.value ? (
        <DesignerMenu {...menu.props} draft={draft} designer={menu.value} />
      ) : null}
    </Screen>
  );
}
