import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDriveItems } from '../../api/driveItems';
import { useSheet } from '../../hooks/useSheet';
import { useFilesWithUploads } from '../../hooks/useUploads';
import { playHaptic } from '../../services/device/haptics';
import PagedList from '../ui/PagedList';
import DeleteItemsSheet from './DeleteItemsSheet';
import DriveItemMenu from './DriveItemMenu';
import DriveItemRow from './DriveItemRow';
import DriveToolbar from './DriveToolbar';
import MoveItemsSheet from './MoveItemsSheet';
import SelectionBar from './SelectionBar';
import UploadRow from './UploadRow';

function isUploadListed(upload, { folderId, scope }) {
  // A refused upload also shows at the top level, in case its folder is gone.
  return folderId
    ? upload.folderId === folderId
    : scope === 'root' && (!upload.folderId || upload.problem);
}

/**
 * Folders, files and pending uploads, with sorting, selection and each item's menu.
 *
 * @param {{ folderId?: string, scope?: string, query?: string, kind?: string }} props.filter
 */
export default function DriveBrowser({ filter, header, emptyState }) {
  const navigation = useNavigation();
  const [sort, setSort] = useState('recent');
  const [selectedIds, setSelectedIds] = useState(null);
  const itemsQuery = useDriveItems({ ...filter, sort });
  const items = useFilesWithUploads(itemsQuery.data, (upload) => isUploadListed(upload, filter));
  const menu = useSheet();
  const moveSheet = useSheet();
  const deleteSheet = useSheet();

  const isSelecting = selectedIds !== null;
  const ownedItems = items.filter((item) => item.permission === 'owner');
  const selectedItems = ownedItems.filter((item) => selectedIds?.includes(item.id));
  const endSelection = () => setSelectedIds(null);
  const selectionAction = isSelecting
    ? { label: 'Select all', onPress: () => setSelectedIds(ownedItems.map((item) => item.id)) }
    : { label: 'Select', onPress: () => setSelectedIds([]) };

  function toggleItem({ id }) {
    playHaptic('selection');
    setSelectedIds((ids) =>
      ids?.includes(id) ? ids.filter((otherId) => otherId !== id) : [...(ids ?? []), id]
    );
  }

  const renderItem = (item) =>
    item.isPending ? (
      <UploadRow
        upload={item}
        onPress={() => navigation.push('File', { fileId: item.fileId ?? item.id })}
        onCancel={() => deleteSheet.openWith([item])}
      />
    ) : (
      <DriveItemRow
        item={item}
        isSelecting={isSelecting}
        isSelected={selectedIds?.includes(item.id)}
        onToggle={() => toggleItem(item)}
        onOpenMenu={() => menu.openWith(item)}
      />
    );

  return (
    <>
      <PagedList
        query={itemsQuery}
        items={items}
        renderItem={renderItem}
        emptyState={emptyState}
        header={
          <>
            {header}
            {items.length > 0 ? (
              <DriveToolbar
                sort={sort}
                onChangeSort={setSort}
                action={ownedItems.length > 0 && selectionAction}
              />
            ) : null}
          </>
        }
      />
      {isSelecting ? (
        <SelectionBar
          selectedCount={selectedItems.length}
          onMove={() => moveSheet.openWith(selectedItems)}
          onDelete={() => deleteSheet.openWith(selectedItems)}
          onDone={endSelection}
        />
      ) : null}
      {menu.value ? <DriveItemMenu {...menu.props} item={menu.value} /> : null}
      <MoveItemsSheet {...moveSheet.props} items={moveSheet.value} onMoved={endSelection} />
      <DeleteItemsSheet {...deleteSheet.props} items={deleteSheet.value} onDeleted={endSelection} />
    </>
  );
}
