import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { COLORS } from '../../constants/theme';
import { useAccount } from '../../contexts/AccountContext';
import { describeEditsByOthers, isDraftPublished } from '../../utils/studios';
import Chip from '../ui/Chip';

export default function DraftStatusChip({ draft }) {
  const { userId } = useAccount();
  if (draft.isTakenDown) {
    return <Chip icon={EyeOff} label="Taken down after a report" tint={COLORS.danger} />;
  }
  if (isDraftPublished(draft)) {
    return <Chip icon={Check} label="Live" tint={COLORS.success} />;
  }
  const summary = describeEditsByOthers(draft, userId) ?? 'Draft';
  return <Chip icon={Pencil} label={`${summary} · not live yet`} tint={COLORS.highlight} />;
}
