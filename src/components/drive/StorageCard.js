import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { FILE_KINDS } from '../../constants/fileKinds';
import { COLORS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { formatStorageUsage } from '../../utils/byteSizes';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import Meter from '../ui/Meter';
import Stack from '../ui/Stack';
import Touchable from '../ui/Touchable';

/** @param {object} props.storage The response of `GET /storage`. */
export default function StorageCard({ storage, onOpenDetails }) {
  const navigation = useNavigation();
  const { usedText, quotaText } = formatStorageUsage(storage);
  const usages = Object.entries(FILE_KINDS).flatMap(([kind, appearance]) =>
    storage.kinds
      .filter((usage) => usage.kind === kind)
      .map((usage) => ({ ...usage, ...appearance }))
  );
  const Summary = onOpenDetails ? Touchable : Stack;

  return (
    <Card style={styles.card}>
      <Stack isRow style={styles.heading}>
        <Summary {...(onOpenDetails && { onPress: onOpenDetails })} style={styles.summary}>
          <AppText variant="heading" style={styles.usage}>
            {usedText}
            <AppText variant="caption"> of {quotaText}</AppText>
          </AppText>
          {onOpenDetails ? <ChevronRight size={16} color={COLORS.textMuted} /> : null}
        </Summary>
        <Button
          variant="link"
          label="Buy space"
          onPress={() => navigation.navigate('Packs', { kind: 'storage' })}
        />
      </Stack>
      <Meter
        label="Storage used"
        segments={usages.map(({ sizeBytes, tint }) => ({
          fraction: sizeBytes / storage.storageQuotaBytes,
          color: tint,
        }))}
      />
      {usages.length > 0 ? (
        <Stack isRow isWrapping gap="xs">
          {usages.map(({ kind, label, tint }) => (
            <Chip
              key={kind}
              label={label}
              tint={tint}
              onPress={() => navigation.navigate('DriveSearch', { kind })}
            />
          ))}
        </Stack>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: SPACING.sm },
  heading: { marginBottom: -SPACING.sm },
  summary: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  usage: { flexShrink: 1 },
});
