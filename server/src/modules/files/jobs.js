import { processStoredObject } from '../storedObjects/service.js';
import { publishFileChanges } from './changes.js';
import { selectFileIdsByObject } from './versionQueries.js';

async function processMedia(context, { storedObjectId }) {
  const { database } = context;
  await processStoredObject(context, storedObjectId);
  await publishFileChanges(database, await selectFileIdsByObject(database, storedObjectId));
}

export default [{ name: 'processMedia', run: processMedia, isLongRunning: true }];
