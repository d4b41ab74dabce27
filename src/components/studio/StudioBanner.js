import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { STUDIO_ACCENTS } from '../../constants/studio';
import { applyOpacity, COLORS, SPACING } from '../../constants/theme';
import { isLongTitle } from '../../utils/text';
import AppText from '../ui/AppText';
import Artwork from '../ui/Artwork';
import StudioTitle from './StudioTitle';

// The scrim keeps text of any length readable on any picture, and fades in above it.
const getScrimColor = (opacity) => applyOpacity(COLORS.background, opacity);
const FADE_COLORS = [0, 0.06, 0.22, 0.43, 0.55].map(getScrimColor);
const SCRIM_COLORS = [0.55, 0.75].map(getScrimColor);
const LIGHT_SCRIM_COLORS = [0, 0.4, 0.55].map(getScrimColor);

export default function StudioBanner({ studio, block }) {
  const title = block.title || studio.owner.displayName;
  const tagline = block.text ?? studio.bio;
  const imagePath = studio.mediaByVersionId[block.versionId]?.path;
  // Generated artwork is bright only at its disc, which a short title does not reach.
  const needsScrim = Boolean(imagePath) || isLongTitle(title);
  return (
    <Artwork
      id={STUDIO_ACCENTS[studio.accent].artworkId}
      imagePath={imagePath}
      style={styles.banner}
    >
      {needsScrim ? <LinearGradient colors={FADE_COLORS} style={styles.fade} /> : null}
      <LinearGradient colors={needsScrim ? SCRIM_COLORS : LIGHT_SCRIM_COLORS} style={styles.text}>
        <StudioTitle font={studio.font} variant={isLongTitle(title) ? 'heading' : 'title'}>
          {title}
        </StudioTitle>
        {tagline ? <AppText>{tagline}</AppText> : null}
      </LinearGradient>
    </Artwork>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 190, justifyContent: 'flex-end' },
  fade: { flexGrow: 1, minHeight: 56 },
  text: { padding: SPACING.lg },
});
