import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import TrackRow from '../player/TrackRow';
import AppText from '../ui/AppText';
import RowGroup from '../ui/RowGroup';
import SectionHeader from '../ui/SectionHeader';
import ServerImage from '../ui/ServerImage';
import Stack from '../ui/Stack';

function ScheduleItem({ label, detail }) {
  return (
    <Stack isRow style={styles.item}>
      <AppText variant="bodyStrong" color={COLORS.accent} isTabular style={styles.time}>
        {label}
      </AppText>
      <AppText style={styles.activity}>{detail}</AppText>
    </Stack>
  );
}

function LabelledItem({ label, detail }) {
  return (
    <Stack gap="none" style={styles.item}>
      <AppText variant="bodyStrong">{label}</AppText>
      {detail ? <AppText variant="caption">{detail}</AppText> : null}
    </Stack>
  );
}

function BlockContent({ block }) {
  const { type, title, text, fileId, media, items = [] } = block;
  if (type === 'text') {
    return (
      <AppText color={COLORS.textMuted} selectable>
        {text}
      </AppText>
    );
  }
  if (type === 'image') {
    const style = [styles.image, { aspectRatio: media.aspectRatio ?? 1 }];
    // expo-image hides the label from screen readers unless `accessible` is set.
    return (
      <ServerImage
        path={media.path}
        accessible={Boolean(text)}
        accessibilityLabel={text}
        style={style}
      />
    );
  }
  if (type === 'audio') {
    const track = { ...media, id: fileId, title: title || 'Preview', streamPath: media.path };
    return (
      <RowGroup>
        <TrackRow track={track} />
      </RowGroup>
    );
  }
  const Item = type === 'schedule' ? ScheduleItem : LabelledItem;
  return (
    <RowGroup>
      {items.map((item, index) => (
        <Item key={index} {...item} />
      ))}
    </RowGroup>
  );
}

/** One block of a launch page, as a buyer sees it. */
export default function LaunchBlock({ block }) {
  const isFileMissing = ['image', 'audio'].includes(block.type) && !block.media;
  return isFileMissing ? null : (
    <>
      {block.title && block.type !== 'audio' ? <SectionHeader title={block.title} /> : null}
      <BlockContent block={block} />
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: SPACING.md },
  time: { width: 84 },
  activity: { flex: 1 },
  image: { width: '100%', borderRadius: RADII.card },
});
