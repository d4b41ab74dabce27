import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';
import { useMe } from '../../api/users';
import { COLORS } from '../../constants/theme';
import { formatCount } from '../../utils/text';
import Chip from '../ui/Chip';

/** @param {() => void} [props.onNavigate] Closes the sheet that the chip is in. */
export default function CreditChip({ onNavigate }) {
  const navigation = useNavigation();
  const { data: account } = useMe();

  function openPacks() {
    onNavigate?.();
    navigation.navigate('Packs', { kind: 'credits' });
  }

  return account ? (
    <Chip
      icon={Sparkles}
      label={formatCount(account.aiCredits, 'credit')}
      tint={account.aiCredits > 0 ? COLORS.success : COLORS.highlight}
      onPress={openPacks}
      style={styles.chip}
    />
  ) : null;
}

const styles = StyleSheet.create({
  chip: { flexShrink: 0, alignSelf: 'center', marginLeft: 'auto' },
});
