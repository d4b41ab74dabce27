import { usePageStore } from '../contexts/PagesContext';
import { useServices } from '../contexts/ServicesContext';
import { createPdfFile, createZipFile, fetchTextFile } from '../services/pages/pageExports';
import { listPageSummaries } from '../services/pages/pageSearch';
import { AppError } from '../utils/errors';
import { usePageMutation } from './pages';
import { buildBinaryOptions, useApiMutation } from './requests';

const MAX_IMPORT_BYTES = 1024 * 1024;

/** Takes `{ file, pageId }`. `file` has a `name`, and a `uri` on the phone or a drive `fileId`. */
export function useImportPage() {
  const { deviceFileStore } = useServices();
  const pageStore = usePageStore();

  async function importDeviceFile(api, { name: fileName, uri }, pageId) {
    const sizeBytes = await deviceFileStore.getFileSize(uri);
    if (sizeBytes > MAX_IMPORT_BYTES) {
      const detail = `sizeBytes=${sizeBytes} exceeds ${MAX_IMPORT_BYTES}`;
      throw new AppError({ status: 413, code: 'import_too_large', detail });
    }
    const result = await api.post('/pages/import', {
      params: { query: { fileName, pageId } },
      ...buildBinaryOptions(await deviceFileStore.readBytes(uri)),
    });
    await deviceFileStore.deletePickedFile(uri);
    return result;
  }

  return useApiMutation(async (api, { file, pageId }) => {
    // The server matches titles, so it first needs every page that is only on this device.
    await pageStore.sendAllPages();
    const result = await (file.fileId
      ? api.post('/pages/import-from-drive', { body: { fileId: file.fileId, pageId } })
      : importDeviceFile(api, file, pageId));
    pageStore.receivePage(result.page);
    return result;
  });
}

export function useSavePageToDrive() {
  return usePageMutation((api, { params }) => api.post('/pages/{id}/save-to-drive', { params }), {
    invalidates: ['files', 'folders'],
  });
}

/** Takes `{ pageId, format }`, where `format` is `markdown` or `fountain`. */
export function useSharePageFile() {
  const { deviceFileStore } = useServices();
  const { getRecord } = usePageStore();
  return usePageMutation(async (api, { params, body }) => {
    const { summary } = getRecord(params.path.id);
    await deviceFileStore.shareFile(await fetchTextFile(api, summary, body.format));
  });
}

export function useSharePagePdf() {
  const { apiUrl, deviceFileStore } = useServices();
  const { getRecord } = usePageStore();
  return useApiMutation(async (api, pageId) =>
    deviceFileStore.shareFile(await createPdfFile({ api, apiUrl }, getRecord(pageId).content))
  );
}

export function useShareAllPages() {
  const { deviceFileStore } = useServices();
  const { store, sendAllPages, refreshPageList } = usePageStore();
  return useApiMutation(async (api) => {
    await sendAllPages();
    await refreshPageList();
    await deviceFileStore.shareFile(await createZipFile(api, listPageSummaries(store.getState())));
  });
}
