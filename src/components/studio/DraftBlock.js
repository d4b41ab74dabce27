import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_CIRCLE_TEXT, STUDIO_BLOCK_TYPES } from '../../constants/studio';
import { applyOpacity, COLORS, SPACING } from '../../constants/theme';
import { createSoundtrack, listShownProducts } from '../../utils/studios';
import { formatUrl } from '../../utils/text';
import ProductRow from '../sales/ProductRow';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Touchable from '../ui/Touchable';
import SoundtrackRow from './SoundtrackRow';
import StudioBanner from './StudioBanner';

function summarizeBlock({ type, text, links = [] }) {
  return {
    soundtrack: 'The file was deleted. Choose another.',
    products: 'Launches show here while they’re on sale',
    circle: text || DEFAULT_CIRCLE_TEXT,
    socials: links.map((link) => link.label || formatUrl(link.url)).join(' · ') || 'No links yet',
  }[type];
}

/** A block in the builder. A press opens its editor, and its grip opens its menu. */
export default function DraftBlock({ draft, block, accessibilityProps, onEdit, onOpenMenu }) {
  const { label, icon, tint } = STUDIO_BLOCK_TYPES[block.type];
  const editProps = { ...accessibilityProps, label: `Edit ${label}`, onPress: onEdit };
  const menuProps = {
    icon: GripVertical,
    label: `Options for ${label}`,
    requiresConnection: true,
    onPress: onOpenMenu,
  };
  if (block.type === 'banner') {
    return (
      <View>
        <Touchable {...editProps}>
          <StudioBanner studio={draft} block={block} />
        </Touchable>
        <IconButton {...menuProps} style={styles.bannerMenuButton} />
      </View>
    );
  }

  const menuButton = <IconButton {...menuProps} variant="plain" style={styles.rowMenuButton} />;
  const track = createSoundtrack(draft, block);
  const products = block.type === 'products' ? listShownProducts(draft, block) : [];

  function renderRows() {
    if (track) {
      return (
        <SoundtrackRow track={track} accent={draft.accent} action={menuButton} {...editProps} />
      );
    }
    if (products.length > 0) {
      return products.map((product, index) => (
        <ProductRow
          key={product.id}
          product={product}
          action={index === 0 ? menuButton : null}
          {...editProps}
        />
      ));
    }
    return (
      <Row
        icon={icon}
        tint={tint}
        title={block.title || label}
        subtitle={summarizeBlock(block)}
        action={menuButton}
        {...editProps}
      />
    );
  }

  return <RowGroup>{renderRows()}</RowGroup>;
}

const styles = StyleSheet.create({
  bannerMenuButton: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    backgroundColor: applyOpacity(COLORS.background, 0.4),
  },
  rowMenuButton: { marginHorizontal: -SPACING.sm },
});
