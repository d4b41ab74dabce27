import { GIGABYTE } from '../../utils/byteSizes';
import { AppError, isAccessError } from '../../utils/errors';

const MAX_FILE_SIZE_BYTES = 5 * GIGABYTE;

export function fitsQuota({ storageUsedBytes, storageQuotaBytes }, { sizeBytes }) {
  return storageUsedBytes + sizeBytes <= storageQuotaBytes;
}

/** The status makes the queue treat it like the server's own refusal. */
function createRefusal(status, code, { id, sizeBytes }) {
  return new AppError({
    status,
    code,
    detail: `uploadId=${id} sizeBytes=${sizeBytes} was not sent`,
  });
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function buildFields(upload) {
  const { id, name, kind, sizeBytes, fileId, folderId, sessionId, durationMs, markersMs } = upload;
  const fields = { name, kind, sizeBytes, fileId, folderId, sessionId, durationMs, markersMs };
  return Object.fromEntries(
    Object.entries({ ...fields, uploadId: id, newFileId: id })
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([fieldName, value]) => [fieldName, String(value)])
  );
}

async function transferFile({ account: { api }, services }, upload, transferOptions) {
  const { deviceFileStore, apiUrl } = services;
  const uri = deviceFileStore.getFileUri(upload.relativePath);
  if ((await deviceFileStore.getFileSize(uri)) !== upload.sizeBytes) {
    throw createRefusal(422, 'upload_source_missing', upload);
  }
  const response = await deviceFileStore.uploadFile({
    ...transferOptions,
    uri,
    url: `${apiUrl}/files`,
    headers: api.headers,
    fields: buildFields(upload),
  });
  const body = parseJson(response.body);
  if (body?.code === 'storage_quota_exceeded' && upload.usesOtherQuota) {
    throw createRefusal(413, 'owner_quota_exceeded', upload);
  }
  api.assertSuccess(response.status, body);
  // A captive portal answers 200 too, and the only copy of a take is deleted after this.
  if (!body?.storageKey) {
    throw new AppError({ code: 'unexpected_response', detail: `status=${response.status}` });
  }
  return body;
}

async function sendWithinQuota(dependencies, upload, transferOptions) {
  const { api } = dependencies.account;
  if (upload.sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw createRefusal(413, 'file_too_large', upload);
  }
  if (upload.usesOtherQuota || fitsQuota(await api.get('/me'), upload)) {
    return transferFile(dependencies, upload, transferOptions);
  }
  // An earlier attempt whose response was lost may be what filled the drive.
  const { items } = await api.get('/files', { params: { query: { uploadId: upload.id } } });
  if (items.length === 0) {
    throw createRefusal(413, 'storage_quota_exceeded', upload);
  }
  return items[0];
}

/**
 * Sends one upload and resolves to the stored file. If its session, folder or file is gone or no
 * longer shared, it goes to the top level of the user's own drive.
 */
export async function sendUpload(dependencies, upload, transferOptions) {
  try {
    return await sendWithinQuota(dependencies, upload, transferOptions);
  } catch (error) {
    if (!isAccessError(error)) {
      throw error;
    }
    const topLevel = { sessionId: null, folderId: null, fileId: null, usesOtherQuota: false };
    return sendWithinQuota(dependencies, { ...upload, ...topLevel }, transferOptions);
  }
}
