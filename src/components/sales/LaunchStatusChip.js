import { COLORS } from '../../constants/theme';
import Chip from '../ui/Chip';

const CHIPS_BY_AVAILABILITY = {
  draft: { label: 'Draft' },
  available: { label: 'Live', tint: COLORS.success },
  sold_out: { label: 'Sold out', tint: COLORS.primaryText },
  closed: { label: 'Closed' },
  ended: { label: 'Ended' },
  cancelled: { label: 'Cancelled', tint: COLORS.danger },
};

export default function LaunchStatusChip({ product }) {
  if (product.status !== 'draft' && !product.isPublic) {
    return <Chip label="Taken down" tint={COLORS.danger} />;
  }
  return <Chip {...CHIPS_BY_AVAILABILITY[product.availability]} />;
}
