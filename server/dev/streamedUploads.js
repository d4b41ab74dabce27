import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';

const BOUNDARY = 'upload-boundary';

/**
 * Opens `POST /files` and sends everything up to the file's first byte. The caller writes the
 * bytes to `request`, then calls `finishUpload`, which resolves to the status.
 */
export function startStreamedUpload({ serverUrl, token, sizeBytes, uploadId = randomUUID() }) {
  const request = sendHttpRequest(`${serverUrl}/files`, {
    method: 'POST',
    agent: false,
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': `multipart/form-data; boundary=${BOUNDARY}`,
    },
  });
  const statusPromise = once(request, 'response').then(
    ([response]) => response.resume().statusCode,
    (error) => error.code
  );
  const partHeader = `--${BOUNDARY}\r\nContent-Disposition: form-data; name=`;
  const fields = { uploadId, name: 'Archive.bin', kind: 'other', sizeBytes };
  for (const [name, value] of Object.entries(fields)) {
    request.write(`${partHeader}"${name}"\r\n\r\n${value}\r\n`);
  }
  request.write(`${partHeader}"file"; filename="upload"\r\n\r\n`);

  return {
    request,
    finishUpload() {
      request.end(`\r\n--${BOUNDARY}--\r\n`);
      return statusPromise;
    },
  };
}
