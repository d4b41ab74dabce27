import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet } from 'react-native';
import { getCategoryStyle } from '../../constants/sessions';
import { COLORS, SPACING } from '../../constants/theme';
import { useIsOnline } from '../../contexts/ConnectivityContext';
import Chip from '../ui/Chip';

const OFFLINE_CHIP = { icon: CloudOff, label: 'Offline', tint: COLORS.highlight };

/** Fills the row that has the save status on the plan, so the layout is the same on every segment. */
export default function SessionCaption({ session: { template } }) {
  const templateChip = { icon: getCategoryStyle(template.category).icon, label: template.name };
  return <Chip {...(useIsOnline() ? templateChip : OFFLINE_CHIP)} style={styles.chip} />;
}

const styles = StyleSheet.create({
  chip: { flexShrink: 0, marginHorizontal: SPACING.gutter, marginBottom: SPACING.xs },
});
