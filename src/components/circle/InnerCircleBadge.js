import Star from 'lucide-react-native/icons/star';
import { COLORS } from '../../constants/theme';
import Chip from '../ui/Chip';

export default function InnerCircleBadge({ label = 'Inner Circle' }) {
  return <Chip icon={Star} label={label} tint={COLORS.highlight} />;
}
