import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { STUDIO_ACCENTS } from '../../constants/studio';
import { applyOpacity, COLORS, SPACING } from '../../constants/theme';
import { isLongTitle } from '../../utils/text';
import AppText from '../ui/AppText';
import Artwork from '../ui/Artwork';
import StudioTitle from './StudioTitle';

// Keeps the text readable on any picture.
const SCRIM_COLORS = [0, 0.6, 0.75].map((opacity) => applyOpacity(COLORS.background, opacity));

export default function StudioBanner({ studio, block }) {
  const title = block.title || studio.owner.displayName;
  const tagline = block.text ?? studio.bio;
  return (
    <Artwork
      id={STUDIO_ACCENTS[studio.accent].artworkId}
      imagePath={studio.mediaByVersionId[block.versionId]?.path}
      style={styles.banner}
    >
      <LinearGradient colors={SCRIM_COLORS} style={styles.text}>
        <StudioTitle font={studio.font} variant={isLongTitle(title) ? 'heading' : 'title'}>
          {title}
        </StudioTitle>
        {tagline ? <AppText>{tagline}</AppText> : null}
      </LinearGradient>
    </Artwork>
  );
}

const styles = StyleSheet.create({
  // The padding keeps a long text below the artwork's disc.
  banner: { minHeight: 190, justifyContent: 'flex-end', paddingTop: 64 },
  text: { padding: SPACING.lg, paddingTop: SPACING.xxl },
});
