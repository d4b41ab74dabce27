import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { COLORS } from '../../constants/theme';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Stack from '../ui/Stack';

export default function DesignerCredits({ designers }) {
  const navigation = useNavigation();
  return designers.map((designer) => (
    <Card key={designer.id} onPress={() => navigation.push('Studio', { handle: designer.handle })}>
      <Stack isRow>
        <Avatar user={designer} />
        <Stack gap="none" isFlexible>
          <AppText variant="caption">Designed By</AppText>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {designer.displayName}
          </AppText>
        </Stack>
        <ArrowUpRight size={18} color={COLORS.textMuted} />
      </Stack>
    </Card>
  ));
}
