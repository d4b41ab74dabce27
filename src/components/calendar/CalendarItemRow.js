import { useLinkTo } from '@react-navigation/native';
import { getPageTitle } from '../../utils/pages/pageLabels';
import Row from '../ui/Row';
import { CALENDAR_ITEM_TYPES } from './itemTypes';

export default function CalendarItemRow({ item }) {
  const openPath = useLinkTo();
  const { icon, tint, formatTiming } = CALENDAR_ITEM_TYPES[item.type];
  return (
    <Row
      icon={icon}
      tint={tint}
      title={getPageTitle(item)}
      subtitle={[formatTiming(item), item.location].filter(Boolean).join(' · ')}
      hasChevron
      onPress={() => openPath(item.linkPath)}
    />
  );
}
