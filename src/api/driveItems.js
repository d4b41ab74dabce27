import { useMedia } from '../contexts/MediaProviders';
import { isFolder } from '../utils/files';
import { useFiles } from './files';
import { useFolders } from './folders';
import { useApiMutation } from './requests';

const MUTATION_OPTIONS = { invalidates: ['files', 'folders', 'me'] };

function sendItemRequest(api, method, item, body) {
  const path = isFolder(item) ? '/folders/{id}' : '/files/{id}';
  return api.sendRequest(method, path, { params: { path: { id: item.id } }, body });
}

/** One list query of folders followed by files. With `kind`, it holds files only. */
export function useDriveItems({ folderId, scope, query, kind, sort }) {
  const foldersQuery = useFolders({ parentId: folderId, scope, query });
  const filesQuery = useFiles({ folderId, scope, query, kind, sort });
  if (kind) {
    return filesQuery;
  }
  if (foldersQuery.hasNextPage) {
    return foldersQuery;
  }
  const data = foldersQuery.data && filesQuery.data && [...foldersQuery.data, ...filesQuery.data];
  const error = foldersQuery.error ?? filesQuery.error;
  return {
    data,
    error,
    isPending: !data && !error,
    isFetching: foldersQuery.isFetching || filesQuery.isFetching,
    hasNextPage: filesQuery.hasNextPage,
    isFetchingNextPage: filesQuery.isFetchingNextPage,
    fetchNextPage: filesQuery.fetchNextPage,
    refetch: () => Promise.all([foldersQuery.refetch(), filesQuery.refetch()]),
  };
}

export function useUpdateDriveItem() {
  return useApiMutation(
    (api, { item, ...body }) => sendItemRequest(api, 'PATCH', item, body),
    MUTATION_OPTIONS
  );
}

/** A null `folderId` is the top level. */
export function useMoveDriveItems() {
  return useApiMutation(async (api, { items, folderId }) => {
    for (const item of items) {
      await sendItemRequest(
        api,
        'PATCH',
        item,
        isFolder(item) ? { parentId: folderId } : { folderId }
      );
    }
  }, MUTATION_OPTIONS);
}

/** Deletes files, folders and pending uploads. */
export function useDeleteDriveItems() {
  const { player, offlineFiles, uploadQueue } = useMedia();
  return useApiMutation(async (api, items) => {
    for (const item of items) {
      if (player.store.getState().track?.id === item.id) {
        player.stopPlayback();
      }
      await (item.isPending ? uploadQueue.cancelUpload(item.id) : deleteStoredItem(api, item));
      await offlineFiles.removeFile(item.id);
    }
  }, MUTATION_OPTIONS);
}

/** Succeeds for an item that is already gone, so that a partly failed batch can be repeated. */
async function deleteStoredItem(api, item) {
  try {
    await sendItemRequest(api, 'DELETE', item);
  } catch (error) {
    if (error.status !== 404) {
      throw error;
    }
  }
}
