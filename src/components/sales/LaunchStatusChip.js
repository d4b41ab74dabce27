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

/** @param {boolean} [props.showsApplications] Waiting applications take the place of the status. */
export default function LaunchStatusChip({ product, showsApplications }) {
  if (product.status !== 'draft' && !product.isPublic) {
    return <Chip label="Taken down" tint={COLORS.danger} />;
  }
  if (showsApplications && product.pendingApplicationCount > 0) {
    return <Chip label={`${product.pendingApplicationCount} to review`} tint={COLORS.highlight} />;
  }
  return <Chip {...CHIPS_BY_AVAILABILITY[product.availability]} />;
}
