import { useProduct } from '../../api/products';
import { useShareLink } from '../../hooks/useShareLink';
import EmptyState from '../ui/EmptyState';

/** An EmptyState whose action shares the launch's link, while it is on sale. */
export default function LaunchEmptyState({ productId, ...stateProps }) {
  const { availability, title, publicUrl: url } = useProduct(productId).data ?? {};
  const shareLink = useShareLink();
  const action = { label: 'Share the link', onPress: () => shareLink({ title, url }) };
  return <EmptyState {...stateProps} action={availability === 'available' ? action : null} />;
}
