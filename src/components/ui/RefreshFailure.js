import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { COLORS } from '../../constants/theme';
import Chip from './Chip';

/** Offers a retry above cached content. Being offline is announced by Screen instead. */
export default function RefreshFailure({ query, style }) {
  if (!query.error || query.error.code === 'network_unreachable' || query.isFetching) {
    return null;
  }
  return (
    <Chip
      icon={RotateCw}
      label="Couldn’t refresh · Retry"
      tint={COLORS.danger}
      onPress={() => query.refetch()}
      style={style}
    />
  );
}
