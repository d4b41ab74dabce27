import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Users from 'lucide-react-native/icons/users';
import { Linking } from 'react-native';
import { DEFAULT_CIRCLE_TEXT } from '../../constants/studio';
import { COLORS } from '../../constants/theme';
import { useToast } from '../../contexts/ToastContext';
import { createSoundtrack, getAccentTint, listShownProducts } from '../../utils/studios';
import { formatCount, formatUrl } from '../../utils/text';
import ProductRow from '../sales/ProductRow';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import IconCircle from '../ui/IconCircle';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Stack from '../ui/Stack';
import DesignerCredits from './DesignerCredits';
import SoundtrackRow from './SoundtrackRow';
import StudioBanner from './StudioBanner';
import StudioTitle from './StudioTitle';

function Soundtrack({ studio, block }) {
  const track = createSoundtrack(studio, block);
  return track ? (
    <RowGroup>
      <SoundtrackRow track={track} accent={studio.accent} />
    </RowGroup>
  ) : null;
}

function TitledRows({ studio, block, rows }) {
  return rows.length === 0 ? null : (
    <>
      {block.title ? <StudioTitle font={studio.font}>{block.title}</StudioTitle> : null}
      <RowGroup>{rows}</RowGroup>
    </>
  );
}

function Products({ studio, block }) {
  const navigation = useNavigation();
  const rows = listShownProducts(studio, block).map((product) => (
    <ProductRow
      key={product.id}
      product={product}
      trailing={product.availability === 'sold_out' ? <Chip label="Sold out" /> : null}
      hasChevron
      onPress={() =>
        navigation.push('Product', { handle: studio.owner.handle, slug: product.slug })
      }
    />
  ));
  return <TitledRows studio={studio} block={block} rows={rows} />;
}

function CircleInvitation({ studio, block, followButton }) {
  const tint = getAccentTint(studio.accent);
  return (
    <Card tint={tint}>
      <Stack isRow>
        <IconCircle icon={Users} tint={tint} />
        <Stack gap="none" isFlexible>
          <StudioTitle font={studio.font}>{block.title || 'Circle'}</StudioTitle>
          <AppText variant="caption">{formatCount(studio.followerCount, 'follower')}</AppText>
        </Stack>
      </Stack>
      <AppText color={COLORS.textMuted}>{block.text || DEFAULT_CIRCLE_TEXT}</AppText>
      {followButton}
    </Card>
  );
}

function Socials({ studio, block }) {
  const { showError } = useToast();
  const rows = (block.links ?? []).map(({ label, url }, index) => (
    <Row
      key={index}
      role="link"
      icon={url.startsWith('mailto:') ? Mail : Globe}
      tint={getAccentTint(studio.accent)}
      title={label || formatUrl(url)}
      trailing={<ArrowUpRight size={18} color={COLORS.textMuted} />}
      onPress={() => Linking.openURL(url).catch(showError)}
    />
  ));
  return <TitledRows studio={studio} block={block} rows={rows} />;
}

const COMPONENTS_BY_TYPE = {
  banner: StudioBanner,
  soundtrack: Soundtrack,
  products: Products,
  circle: CircleInvitation,
  socials: Socials,
};

/** A live page or a draft, as a visitor sees it. */
export default function StudioBlocks({ studio, followButton }) {
  return (
    <>
      {studio.blocks.map((block) => {
        const Block = COMPONENTS_BY_TYPE[block.type];
        return <Block key={block.id} studio={studio} block={block} followButton={followButton} />;
      })}
      <DesignerCredits designers={studio.creditedDesigners} />
    </>
  );
}
