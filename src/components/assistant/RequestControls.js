import { useNavigation } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Unplug from 'lucide-react-native/icons/unplug';
import { COLORS } from '../../constants/theme';
import { useAssistantAvailability } from '../../hooks/useAssistantAvailability';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import IconCircle from '../ui/IconCircle';
import Stack from '../ui/Stack';

const NOTICES = {
  noModel: {
    icon: Unplug,
    title: 'No AI model is connected',
    message: 'Whoever runs this server can add one. Next steps work without it.',
  },
  offline: {
    icon: CloudOff,
    title: 'The assistant needs a connection',
    message: 'You can keep writing your pages meanwhile.',
  },
  noCredits: {
    icon: Sparkles,
    title: 'You’re out of credits',
    message: 'Each request costs one. Next steps are free.',
  },
};

/**
 * Shows `children`, the controls that start a request, when one can be started. Otherwise it shows
 * Stop, or the reason.
 */
export default function RequestControls({ isRunning, onStop, onNavigate, children }) {
  const navigation = useNavigation();
  const availability = useAssistantAvailability();
  if (isRunning) {
    return <Button icon={CircleStop} label="Stop" variant="secondary" isCompact onPress={onStop} />;
  }
  if (availability === 'available') {
    return children;
  }

  function buyCredits() {
    onNavigate?.();
    navigation.navigate('Packs', { kind: 'credits' });
  }

  const { icon, title, message } = NOTICES[availability];
  return (
    <Card tint={COLORS.highlight}>
      <Stack isRow>
        <IconCircle icon={icon} tint={COLORS.highlight} />
        <Stack gap="none" isFlexible>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption">{message}</AppText>
        </Stack>
      </Stack>
      {availability === 'noCredits' ? (
        <Button label="Buy AI credits" isCompact onPress={buyCredits} />
      ) : null}
    </Card>
  );
}
