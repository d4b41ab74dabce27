import { parentPort, workerData } from 'node:worker_threads';
import { parseTextFile } from '../../formats/textFiles.js';
import { HttpError } from '../../http/errors.js';

try {
  parentPort.postMessage({ content: parseTextFile(workerData) });
} catch (error) {
  if (!(error instanceof HttpError)) {
    throw error;
  }
  // An error loses its class between threads.
  const { status, code, message, extensions } = error;
  parentPort.postMessage({ problem: { status, code, message, extensions } });
}
