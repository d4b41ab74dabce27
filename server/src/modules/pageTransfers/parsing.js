import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { parseTextFile } from '../../formats/textFiles.js';
import { HttpError } from '../../http/errors.js';

// Up to this size, parsing any text takes less time than starting a thread.
const MAX_MAIN_THREAD_BYTES = 16 * 1024;
const WORKER_URL = new URL('parserWorker.js', import.meta.url);

let lastWorkerRun = Promise.resolve();

async function parseInWorker(file) {
  const [{ content, problem }] = await once(
    new Worker(WORKER_URL, { workerData: file }),
    'message'
  );
  if (problem) {
    throw new HttpError(problem.status, problem.code, problem.message, problem.extensions);
  }
  return content;
}

/**
 * Like parseTextFile, without stalling other requests: 1 MB of brackets takes seconds to parse.
 * One worker runs at a time, which bounds the memory that imports take.
 */
export async function parseImportedFile(file) {
  if (file.bytes.length <= MAX_MAIN_THREAD_BYTES) {
    return parseTextFile(file);
  }
  const contentPromise = lastWorkerRun.then(() => parseInWorker(file));
  lastWorkerRun = Promise.allSettled([contentPromise]);
  return contentPromise;
}
