import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';
import Button from '../ui/Button';
import MenuSheet from '../ui/MenuSheet';
import Stack from '../ui/Stack';

const SORT_LABELS = { recent: 'Newest first', name: 'By name', size: 'Largest first' };

/** @param {object} [props.action] The props of a link button at the end. */
export default function DriveToolbar({ sort, onChangeSort, action }) {
  const menu = useSheet();
  const sortItems = Object.entries(SORT_LABELS).map(([value, label]) => ({
    label,
    isSelected: value === sort,
    onPress: () => onChangeSort(value),
  }));
  return (
    <>
      <Stack isRow style={styles.toolbar}>
        <Button
          variant="link"
          icon={ArrowDownUp}
          label={SORT_LABELS[sort]}
          accessibilityLabel={`Sort: ${SORT_LABELS[sort]}`}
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
