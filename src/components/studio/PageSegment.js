import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import UserCog from 'lucide-react-native/icons/user-cog';
import { StyleSheet } from 'react-native';
import { useDesignedStudios, useStudioDraft } from '../../api/studios';
import { applyOpacity, AREA_TINTS, COLORS, HERO_GRADIENT, SPACING } from '../../constants/theme';
import { useAccount } from '../../contexts/AccountContext';
import { describeEditsByOthers } from '../../utils/studios';
import PersonRow from '../people/PersonRow';
import LinkActions from '../sharing/LinkActions';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Button from '../ui/Button';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import LoadMoreButton from '../ui/LoadMoreButton';
import QueryView from '../ui/QueryView';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import ScrollContent from '../ui/ScrollContent';
import SectionHeader from '../ui/SectionHeader';
import Skeleton from '../ui/Skeleton';
import Stack from '../ui/Stack';
import DraftStatusChip from './DraftStatusChip';

function StudioOverview({ draft }) {
  const navigation = useNavigation();
  const { owner } = draft;
  const ownerId = owner.id;
  const waitingEdits = describeEditsByOthers(draft, ownerId);
  return (
    <>
      <Card gradient={HERO_GRADIENT} style={styles.hero}>
        <Stack isRow gap="lg">
          <Avatar user={owner} size={64} style={styles.avatar} />
          <Stack gap="none" isFlexible>
            <AppText variant="heading" numberOfLines={2}>
              {owner.displayName}
            </AppText>
            <AppText variant="caption" color={COLORS.text} numberOfLines={2}>
              {draft.bio || `@${owner.handle}`}
            </AppText>
          </Stack>
        </Stack>
        <Stack isRow gap="sm">
          <Button
            icon={Pencil}
            label="Edit page"
            isCompact
            isFlexible
            onPress={() => navigation.navigate('StudioBuilder', { ownerId })}
            style={styles.heroButton}
          />
          <IconButton
            icon={Eye}
            label="View live page"
            onPress={() => navigation.navigate('Studio', { handle: owner.handle })}
            style={styles.heroButton}
          />
        </Stack>
      </Card>
      <Card>
        <AppText variant="overline">Your one link</AppText>
        <DraftStatusChip draft={draft} />
        {draft.publishedAt ? null : (
          <AppText variant="caption">
            Until you publish, it shows your name, your bio and what you have on sale.
          </AppText>
        )}
        <LinkActions url={draft.publicUrl} title={owner.displayName} />
      </Card>
      <RowGroup>
        {waitingEdits ? (
          <Row
            icon={Pencil}
            tint={COLORS.highlight}
            title="Review and publish"
            subtitle={waitingEdits}
            hasChevron
            onPress={() => navigation.navigate('StudioPreview', { ownerId })}
          />
        ) : null}
        <Row
          icon={UserCog}
          tint={AREA_TINTS.studio}
          title="Permissions"
          subtitle="Who can help design your page"
          hasChevron
          onPress={() => navigation.navigate('StudioPermissions')}
        />
      </RowGroup>
    </>
  );
}

function DesignedStudios({ query }) {
  const navigation = useNavigation();
  return query.data?.length > 0 ? (
    <>
      <SectionHeader title="Studios you design" />
      <RowGroup>
        {query.data.map(({ id, user }) => (
          <PersonRow
            key={id}
            user={user}
            hasChevron
            onPress={() => navigation.navigate('StudioBuilder', { ownerId: id })}
          />
        ))}
      </RowGroup>
      <LoadMoreButton query={query} />
    </>
  ) : null;
}

export default function PageSegment() {
  const draftQuery = useStudioDraft(useAccount().userId);
  const designedQuery = useDesignedStudios();
  return (
    <ScrollContent onRefresh={() => Promise.all([draftQuery.refetch(), designedQuery.refetch()])}>
      <QueryView query={draftQuery} skeleton={<Skeleton cardHeights={[156, 160]} rowCount={1} />}>
        {(draft) => <StudioOverview draft={draft} />}
      </QueryView>
      <DesignedStudios query={designedQuery} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.lg },
  avatar: { borderWidth: 2, borderColor: COLORS.text },
  heroButton: { backgroundColor: applyOpacity(COLORS.background, 0.4) },
});
