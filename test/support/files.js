import { synthesizeAudio } from '../../server/dev/synthesizeAudio';

export function createUploadForm(fields, content) {
  const form = new FormData();
  Object.entries({ ...fields, file: new Blob([content]) }).forEach((part) => form.append(...part));
  return form;
}

/** Stores a file, by default a second of audio, for a user of serverApi.js and returns it. */
export function uploadFile(user, { content = synthesizeAudio(), ...fields } = {}) {
  const defaults = {
    uploadId: crypto.randomUUID(),
    name: 'Demo.wav',
    kind: 'stem',
    sizeBytes: Buffer.byteLength(content),
  };
  return user.post('/files', createUploadForm({ ...defaults, ...fields }, content));
}

export function setUsedStorage(user, storageUsedBytes) {
  return user.put(`/dev/users/${user.id}/storage`, { storageUsedBytes });
}
