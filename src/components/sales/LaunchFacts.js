import CalendarIcon from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import { COLORS } from '../../constants/theme';
import { formatLaunchTime, formatLongLaunchDay } from '../../utils/launchDates';
import AppText from '../ui/AppText';
import IconCircle from '../ui/IconCircle';
import Stack from '../ui/Stack';

function Fact({ icon, title, detail }) {
  return (
    <Stack isRow>
      <IconCircle icon={icon} tint={COLORS.accent} size={40} />
      <Stack gap="none" isFlexible>
        <AppText variant="bodyStrong" selectable>
          {title}
        </AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
      </Stack>
    </Stack>
  );
}

/** When and where. */
export default function LaunchFacts({ product }) {
  return (
    <>
      <Fact
        icon={CalendarIcon}
        title={formatLongLaunchDay(product)}
        detail={formatLaunchTime(product)}
      />
      {product.venue ? <Fact icon={MapPin} title={product.venue} /> : null}
    </>
  );
}
