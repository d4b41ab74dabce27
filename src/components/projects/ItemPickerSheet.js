import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAddProjectItem, useRemoveProjectItem } from '../../api/projects';
import { ITEM_TYPE_LABELS } from '../../constants/projects';
import { COLORS, SPACING } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDeferredChoice } from '../../hooks/useDeferredChoice';
import { useSheet } from '../../hooks/useSheet';
import NewPageMenu from '../pages/NewPageMenu';
import ItemRow from '../search/ItemRow';
import SearchResultList from '../search/SearchResultList';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import SearchField from '../ui/SearchField';
import Segments from '../ui/Segments';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';

const TYPE_OPTIONS = ['page', 'session', 'file', 'product'].map((value) => ({
  value,
  label: ITEM_TYPE_LABELS[value],
}));
const CREATION_LABELS = { page: 'New page', session: 'New session', product: 'New launch' };

function ItemChoices({ projectId, projectItems, type, onChangeType }) {
  const addItem = useAddProjectItem();
  const removeItem = useRemoveProjectItem();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const typeName = ITEM_TYPE_LABELS[type].toLowerCase();

  function renderItem(item) {
    const isAdded = projectItems.some(({ id }) => id === item.id);
    const Icon = isAdded ? CircleCheck : CirclePlus;
    return (
      <ItemRow
        item={item}
        query={query}
        role="checkbox"
        aria-checked={isAdded}
        trailing={<Icon size={22} color={isAdded ? COLORS.success : COLORS.textMuted} />}
        requiresConnection
        onPress={() =>
          (isAdded ? removeItem : addItem).mutate({ projectId, type, itemId: item.id })
        }
      />
    );
  }

  return (
    <>
      <Stack style={styles.controls}>
        <Segments options={TYPE_OPTIONS} value={type} onChange={onChangeType} />
        <SearchField placeholder={`Search ${typeName}`} value={text} onChangeText={setText} />
      </Stack>
      <SearchResultList
        key={type}
        search={{ query, type, isOwnLaunchesOnly: true }}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            isCompact
            icon={SearchX}
            title={`No ${typeName} ${query ? 'match' : 'yet'}`}
          />
        }
      />
    </>
  );
}

/** Each tap adds an item to the project or removes it. A new item joins the project too. */
export default function ItemPickerSheet({
  project: { id: projectId, name },
  projectItems,
  ...sheetProps
}) {
  const navigation = useNavigation();
  const [type, setType] = useState('page');
  const newPageMenu = useSheet();
  const openersByType = {
    page: newPageMenu.open,
    session: () => navigation.navigate('NewSession', { name, projectId }),
    product: () => navigation.navigate('NewLaunch', { title: name, projectId }),
  };
  const { selectChoice: createItem, onDismissed } = useDeferredChoice({
    onClose: sheetProps.onClose,
    onChoose: (chosenType) => openersByType[chosenType](),
  });

  const footer = (
    <Stack isRow gap="sm">
      {CREATION_LABELS[type] ? (
        <Button
          icon={Plus}
          label={CREATION_LABELS[type]}
          variant="secondary"
          isFlexible
          requiresConnection
          onPress={() => createItem(type)}
        />
      ) : null}
      <Button label="Done" isFlexible onPress={sheetProps.onClose} />
    </Stack>
  );
  return (
    <>
      <Sheet
        {...sheetProps}
        title="Add to this project"
        isTall
        isScrollable={false}
        footer={footer}
        onDismissed={onDismissed}
      >
        <ItemChoices
          projectId={projectId}
          projectItems={projectItems}
          type={type}
          onChangeType={setType}
        />
      </Sheet>
      <NewPageMenu {...newPageMenu.props} projectId={projectId} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
