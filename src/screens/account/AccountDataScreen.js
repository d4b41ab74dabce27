import Copyright from 'lucide-react-native/icons/copyright';
import Download from 'lucide-react-native/icons/download';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Header from '../../components/ui/Header';
import IconCircle from '../../components/ui/IconCircle';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Stack from '../../components/ui/Stack';
import { COLORS } from '../../constants/theme';
import { useApiForm } from '../../hooks/useApiForm';
import { useExportFile } from '../../hooks/useExportFile';

const STATEMENTS = [
  {
    icon: Copyright,
    tint: COLORS.highlight,
    title: 'You hold the copyright',
    text: 'What you write, record and upload is yours. Roomtone takes no rights in it and no cut of it.',
  },
  {
    icon: MapPin,
    tint: COLORS.blue,
    title: 'It’s kept in the EU',
    text: 'Your account, pages and files are stored in the EU, and stay private until you share them.',
  },
  {
    icon: ShieldCheck,
    tint: COLORS.success,
    title: 'Nothing trains on it',
    text: 'The assistant reads your work only to answer the question you just asked.',
  },
];

export default function AccountDataScreen({ navigation }) {
  const exportFile = useExportFile();
  const exportForm = useApiForm({
    onSubmit: () => exportFile({ name: 'Roomtone export.zip', downloadPath: '/me/export' }),
  });

  return (
    <Screen header={<Header title="Your work and data" />}>
      <ScrollContent>
        {STATEMENTS.map(({ icon, tint, title, text }) => (
          <Card key={title} tint={tint}>
            <Stack isRow>
              <IconCircle icon={icon} tint={tint} size={36} />
              <Stack isFlexible>
                <AppText variant="subheading">{title}</AppText>
              </Stack>
            </Stack>
            <AppText color={COLORS.textMuted}>{text}</AppText>
          </Card>
        ))}
        <RowGroup>
          <Row
            icon={Download}
            title="Export all my data"
            subtitle={
              exportForm.isSubmitting ? 'Downloading…' : 'Pages, files and records in one zip'
            }
            requiresConnection
            isDisabled={exportForm.isSubmitting}
            onPress={exportForm.submit}
          />
          <Row
            icon={Trash}
            tint={COLORS.danger}
            title="Delete my account"
            titleColor={COLORS.danger}
            hasChevron
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
