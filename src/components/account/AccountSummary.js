import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { COLORS, HERO_GRADIENT } from '../../constants/theme';
import { formatByteSize } from '../../utils/byteSizes';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Stack from '../ui/Stack';
import StatCard from '../ui/StatCard';

export default function AccountSummary({ account }) {
  const navigation = useNavigation();
  const freeBytes = Math.max(account.storageQuotaBytes - account.storageUsedBytes, 0);
  return (
    <>
      <Card
        gradient={HERO_GRADIENT}
        label="Edit profile"
        onPress={() => navigation.navigate('EditProfile')}
      >
        <Stack isRow gap="lg">
          <Avatar user={account} size={68} />
          <Stack gap="none" isFlexible>
            <AppText variant="heading" numberOfLines={2}>
              {account.displayName}
            </AppText>
            <AppText variant="captionStrong" numberOfLines={1}>
              @{account.handle}
            </AppText>
            <AppText variant="caption" color={COLORS.text} numberOfLines={1}>
              {account.email}
            </AppText>
          </Stack>
          <PenLine size={18} color={COLORS.text} />
        </Stack>
        {account.bio ? <AppText numberOfLines={3}>{account.bio}</AppText> : null}
      </Card>
      <Stack isRow>
        <StatCard
          value={formatByteSize(freeBytes)}
          label="Free space"
          color={COLORS.accent}
          onPress={() => navigation.navigate('Storage')}
        />
        <StatCard
          value={account.aiCredits}
          label="AI credits"
          color={COLORS.success}
          onPress={() => navigation.navigate('Packs', { kind: 'credits' })}
        />
      </Stack>
    </>
  );
}
