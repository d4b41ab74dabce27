import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useWindowDimensions } from 'react-native';
import Button from '../ui/Button';
import Stack from '../ui/Stack';

// Below this width the three buttons fit in one row only without their icons.
const MIN_WIDTH_WITH_ICONS = 390;

export default function DraftActions({ onCreate, onImport }) {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_WITH_ICONS;
  const actions = [
    { icon: Plus, label: 'New page', variant: 'primary', onPress: onCreate },
    {
      icon: Sparkles,
      label: 'Assistant',
      accessibilityLabel: 'Start with the assistant',
      onPress: () => navigation.navigate('AssistantDraft'),
    },
    { icon: FileDown, label: 'Import', requiresConnection: true, onPress: onImport },
  ];
  return (
    <Stack isRow isWrapping gap="sm">
      {actions.map(({ icon, ...action }) => (
        <Button
          key={action.label}
          icon={hasIcons ? icon : undefined}
          variant="secondary"
          isCompact
          isFlexible
          {...action}
        />
      ))}
    </Stack>
  );
}
