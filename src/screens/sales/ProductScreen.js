import { useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import { StyleSheet } from 'react-native';
import { useLaunchPage } from '../../api/products';
import ReportSheet from '../../components/circle/ReportSheet';
import LaunchBlock from '../../components/sales/LaunchBlock';
import LaunchFacts from '../../components/sales/LaunchFacts';
import OfferPanel from '../../components/sales/OfferPanel';
import ProductRow from '../../components/sales/ProductRow';
import LinkActions from '../../components/sharing/LinkActions';
import AppText from '../../components/ui/AppText';
import Artwork from '../../components/ui/Artwork';
import Avatar from '../../components/ui/Avatar';
import Button from '../../components/ui/Button';
import Chip from '../../components/ui/Chip';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import QueryView from '../../components/ui/QueryView';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import SectionHeader from '../../components/ui/SectionHeader';
import Sheet from '../../components/ui/Sheet';
import Skeleton from '../../components/ui/Skeleton';
import Stack from '../../components/ui/Stack';
import Touchable from '../../components/ui/Touchable';
import { COLORS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';
import { getAccessibleData } from '../../utils/errors';
import { getProductTypeLabel } from '../../utils/products';
import { isLongTitle } from '../../utils/text';

function LaunchPageContent({ page }) {
  const navigation = useNavigation();
  const { id: productId, seller, description, otherProducts } = page;
  const reportSheet = useSheet();
  return (
    <>
      <Artwork
        id={productId}
        imagePath={page.coverPath}
        style={page.coverPath ? styles.cover : styles.artwork}
      />
      <Touchable
        label={`${seller.displayName}’s studio`}
        onPress={() => navigation.push('Studio', { handle: seller.handle })}
        style={styles.seller}
      >
        <Avatar user={seller} size={28} />
        <Stack isFlexible>
          <AppText variant="captionStrong" color={COLORS.primaryText}>
            {seller.displayName}
          </AppText>
        </Stack>
      </Touchable>
      <AppText role="heading" variant={isLongTitle(page.title) ? 'heading' : 'title'}>
        {page.title}
      </AppText>
      {page.isOwned ? (
        <Chip
          icon={TicketCheck}
          label="In your library"
          tint={COLORS.success}
          onPress={() => navigation.navigate('LibraryItem', { productId })}
        />
      ) : null}
      <LaunchFacts product={page} />
      {description ? (
        <AppText color={COLORS.textMuted} selectable>
          {description}
        </AppText>
      ) : null}
      {page.blocks.map((block) => (
        <LaunchBlock key={block.id} block={block} />
      ))}
      {otherProducts.length > 0 ? (
        <SectionHeader title={`More from ${seller.displayName}`} />
      ) : null}
      <RowGroup>
        {otherProducts.map((product) => (
          <ProductRow
            key={product.id}
            product={product}
            hasChevron
            onPress={() =>
              navigation.push('Product', { handle: seller.handle, slug: product.slug })
            }
          />
        ))}
      </RowGroup>
      <AppText variant="caption">
        Tax is included, and Roomtone takes no cut. {seller.displayName} gets the full amount, with
        your name and email address.
      </AppText>
      {page.isSeller ? null : (
        <Button variant="link" label="Report this page" onPress={reportSheet.open} />
      )}
      <ReportSheet {...reportSheet.props} subjectType="product" subjectId={productId} />
    </>
  );
}

export default function ProductScreen({ route }) {
  const pageQuery = useLaunchPage(route.params);
  const page = getAccessibleData(pageQuery);
  const linkSheet = useSheet();

  return (
    <Screen
      header={
        <Header title={page ? getProductTypeLabel(page) : 'Launch'}>
          {page ? (
            <IconButton icon={Share2} label="Share this page" onPress={linkSheet.open} />
          ) : null}
        </Header>
      }
      footer={page ? <OfferPanel key={page.id} page={page} /> : null}
    >
      <ScrollContent onRefresh={pageQuery.refetch}>
        <QueryView query={pageQuery} skeleton={<Skeleton cardHeights={[250]} rowCount={2} />}>
          {() => <LaunchPageContent page={page} />}
        </QueryView>
      </ScrollContent>
      {page ? (
        <Sheet {...linkSheet.props} title="Share this page">
          <LinkActions url={page.publicUrl} title={page.title} />
        </Sheet>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 1 },
  artwork: { aspectRatio: 4 / 3 },
  seller: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -SPACING.sm,
  },
});
