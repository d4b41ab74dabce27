import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';
import Button from '../ui/Button';
import MenuSheet from '../ui/MenuSheet';
import Stack from '../ui/Stack';

const SORT_ORDERS = {
  recent: { label: 'Newest first', icon: Clock },
  name: { label: 'By name', icon: ArrowDownAZ },
  size: { label: 'Largest first', icon: ArrowDownWideNarrow },
};

/** @param {object} [props.action] The props of a link button at the end. */
export default function DriveToolbar({ sort, onChangeSort, action }) {
  const menu = useSheet();
  const sortItems = Object.entries(SORT_ORDERS).map(([value, appearance]) => ({
    ...appearance,
    isSelected: value === sort,
    onPress: () => onChangeSort(value),
  }));
  return (
    <>
      <Stack isRow style={styles.toolbar}>
        <Button
          variant="link"
          icon={ArrowDownUp}
          label={SORT_ORDERS[sort].label}
          accessibilityLabel={`Sort: ${SORT_ORDERS[sort].label}`}
          requiresConnection
          onPress={menu.open}
        />
        {action ? <Button variant="link" {...action} /> : null}
      </Stack>
      <MenuSheet {...menu.props} title="Sort files" items={sortItems} />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-between', marginVertical: -SPACING.sm },
});
