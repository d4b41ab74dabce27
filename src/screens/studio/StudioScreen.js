import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share2 from 'lucide-react-native/icons/share-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useStudioPage } from '../../api/studios';
import FollowButton from '../../components/circle/FollowButton';
import InnerCircleBadge from '../../components/circle/InnerCircleBadge';
import PersonMenu from '../../components/circle/PersonMenu';
import MessageButton from '../../components/messages/MessageButton';
import LinkActions from '../../components/sharing/LinkActions';
import StudioBlocks from '../../components/studio/StudioBlocks';
import Button from '../../components/ui/Button';
import Chip from '../../components/ui/Chip';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import QueryScreen from '../../components/ui/QueryScreen';
import RefreshFailure from '../../components/ui/RefreshFailure';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Sheet from '../../components/ui/Sheet';
import Skeleton from '../../components/ui/Skeleton';
import Stack from '../../components/ui/Stack';
import { COLORS } from '../../constants/theme';
import { useAccount } from '../../contexts/AccountContext';
import { useSheet } from '../../hooks/useSheet';

function VisitorActions({ studio: { owner, relationship }, onOpenMenu }) {
  if (relationship.isBlocked) {
    return (
      <Chip icon={Ban} label="You blocked this person" tint={COLORS.danger} onPress={onOpenMenu} />
    );
  }
  return (
    <>
      <Stack isRow gap="sm">
        {relationship.isFollowed ? (
          <Button
            icon={UserCheck}
            label="Following"
            variant="secondary"
            isCompact
            isFlexible
            onPress={onOpenMenu}
          />
        ) : (
          <FollowButton user={owner} isFlexible />
        )}
        <MessageButton user={owner} variant="secondary" isCompact isFlexible />
      </Stack>
      {relationship.grantsEarlyAccess ? (
        <InnerCircleBadge label="You’re in their Inner Circle" />
      ) : null}
    </>
  );
}

function LoadedStudio({ query }) {
  const studio = query.data;
  const { owner, relationship } = studio;
  const isVisitor = useAccount().userId !== owner.id;
  const canFollow = isVisitor && !relationship.isFollowed && !relationship.isBlocked;
  const menu = useSheet();
  const linkSheet = useSheet();
  return (
    <Screen
      header={
        <Header title={owner.displayName} subtitle={`@${owner.handle}`}>
          <IconButton icon={Share2} label="Share this studio" onPress={linkSheet.open} />
          {isVisitor ? (
            <IconButton icon={Ellipsis} label="Studio options" onPress={menu.open} />
          ) : null}
        </Header>
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <RefreshFailure query={query} />
        {isVisitor ? <VisitorActions studio={studio} onOpenMenu={menu.open} /> : null}
        <StudioBlocks
          studio={studio}
          followButton={canFollow ? <FollowButton user={owner} /> : null}
        />
      </ScrollContent>
      <Sheet {...linkSheet.props} title="Share this studio">
        <LinkActions url={studio.publicUrl} title={owner.displayName} />
      </Sheet>
      <PersonMenu
        {...menu.props}
        user={owner}
        relationship={relationship}
        reportSubjectType="studio"
      />
    </Screen>
  );
}

export default function StudioScreen({ route }) {
  const studioQuery = useStudioPage(route.params.handle);
  return (
    <QueryScreen query={studioQuery} title="Studio" skeleton={<Skeleton cardHeights={[190]} />}>
      {() => <LoadedStudio query={studioQuery} />}
    </QueryScreen>
  );
}
