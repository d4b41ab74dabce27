import { randomUUID } from 'node:crypto';

/** Returns the supertest request of `POST /files` for an API client. Other options are its fields. */
export function sendUpload(user, { content = Buffer.from('Notes'), ...fields } = {}) {
  const defaults = {
    uploadId: randomUUID(),
    name: 'Notes.txt',
    kind: 'other',
    sizeBytes: content.length,
  };
  return user
    .post('/files')
    .field({ ...defaults, ...fields })
    .attach('file', content, 'upload');
}

/** Uploads `content` and returns the stored file. */
export async function uploadFile(user, options) {
  const { body } = await sendUpload(user, options).expect(201);
  return body;
}
