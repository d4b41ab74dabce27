import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AREA_TINTS, COLORS, SPACING } from '../../constants/theme';
import { useAccount } from '../../contexts/AccountContext';
import { createPostTrack, describePostActivity, describePostAudience } from '../../utils/posts';
import PlayButton from '../player/PlayButton';
import AppText from '../ui/AppText';
import Artwork from '../ui/Artwork';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import Row from '../ui/Row';
import Stack from '../ui/Stack';

export default function PostCard({ post }) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const isNew = post.author.id !== userId && !post.hasListened;
  const isPlayable = post.mediaType === 'audio' && post.streamPath !== null;
  return (
    <Card tint={AREA_TINTS.studio} style={styles.card}>
      <Stack isRow style={styles.header}>
        <AppText variant="overline">First listen</AppText>
        {isNew ? (
          <Chip label="New" tint={COLORS.accent} />
        ) : (
          <Chip label={describePostAudience(post)} tint={AREA_TINTS.studio} />
        )}
      </Stack>
      <Row
        leading={<Artwork id={post.id} imagePath={post.previewPath} size={56} />}
        title={post.title}
        subtitle={describePostActivity(post)}
        hasChevron={!isPlayable}
        action={isPlayable ? <PlayButton track={createPostTrack(post)} size={44} /> : null}
        onPress={() => navigation.navigate('Post', { postId: post.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  header: { justifyContent: 'space-between' },
});
