import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Headphones from 'lucide-react-native/icons/headphones';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet } from 'react-native';
import { AREA_TINTS, COLORS } from '../../constants/theme';
import { formatRelativeTime } from '../../utils/dates';
import { describeListeners, createPostTrack, describePostAudience } from '../../utils/posts';
import { isLongTitle } from '../../utils/text';
import PersonRow from '../people/PersonRow';
import { InlinePlayer } from '../player/AudioFilePlayer';
import VideoPlayer from '../player/VideoPlayer';
import AppText from '../ui/AppText';
import Artwork from '../ui/Artwork';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import SectionHeader from '../ui/SectionHeader';

const PREPARING_CHIP = { icon: Hourglass, label: 'Preparing the stream', tint: COLORS.highlight };
const FAILED_CHIP = { icon: CircleAlert, label: 'This file can’t be played', tint: COLORS.danger };

export default function PostDetails({ post }) {
  const navigation = useNavigation();
  const { id: postId, author, listenerCount } = post;
  const playerType = post.streamPath && post.mediaType;
  return (
    <>
      {playerType === 'video' ? (
        <VideoPlayer video={post} title={post.title} />
      ) : (
        <Artwork id={postId} style={styles.artwork} />
      )}
      <AppText role="heading" variant={isLongTitle(post.title) ? 'heading' : 'title'}>
        {post.title}
      </AppText>
      <Chip label={describePostAudience(post)} tint={AREA_TINTS.studio} />
      {playerType ? null : <Chip {...(post.hasProcessingFailed ? FAILED_CHIP : PREPARING_CHIP)} />}
      {playerType === 'audio' ? (
        <Card>
          <InlinePlayer track={createPostTrack(post)} />
        </Card>
      ) : null}
      {post.note ? <AppText selectable>{post.note}</AppText> : null}
      <RowGroup>
        {listenerCount === null ? (
          <PersonRow
            user={author}
            subtitle={formatRelativeTime(post.createdAt)}
            hasChevron
            onPress={() => navigation.push('Studio', { handle: author.handle })}
          />
        ) : (
          <Row
            icon={Headphones}
            tint={COLORS.accent}
            title={describeListeners(listenerCount)}
            hasChevron
            onPress={() => navigation.navigate('PostListeners', { postId })}
          />
        )}
      </RowGroup>
      <SectionHeader title="Comments" />
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { height: 150 },
});
