import { useProduct } from '../../api/products';
import Header from '../ui/Header';

/** The Header of a screen that belongs to one launch, whose title is its subtitle. */
export default function LaunchHeader({ productId, ...headerProps }) {
  return <Header subtitle={useProduct(productId).data?.title} {...headerProps} />;
}
