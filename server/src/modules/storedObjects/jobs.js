import { deleteOrphanedObjects, deleteReleasedObjects } from './service.js';

export default [
  { name: 'deleteReleasedObjects', run: deleteReleasedObjects },
  { name: 'deleteOrphanedObjects', run: deleteOrphanedObjects, schedule: '40 3 * * *' },
];
