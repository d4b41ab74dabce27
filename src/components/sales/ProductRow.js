import { formatMoney } from '../../utils/money';
import { getProductTypeLabel } from '../../utils/products';
import Artwork from '../ui/Artwork';
import Row from '../ui/Row';

/** A Row with a product's cover. Without a `subtitle` it shows the type and the price. */
export default function ProductRow({ product, subtitle, ...rowProps }) {
  const { id, coverPath, title, priceMinor, currency } = product;
  return (
    <Row
      leading={<Artwork id={id} imagePath={coverPath} size={48} />}
      title={title}
      subtitle={
        subtitle ?? `${getProductTypeLabel(product)} · ${formatMoney(priceMinor, currency)}`
      }
      {...rowProps}
    />
  );
}
