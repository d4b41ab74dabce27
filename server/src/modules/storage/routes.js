import { allocateStorage, getStorage, listAllocations, reclaimAllocation } from './service.js';

export default function registerStorageRoutes(router, context) {
  router.get('/storage', async ({ userId }, response) => {
    response.json(await getStorage(context, { userId }));
  });

  router.get('/storage/allocations', async ({ userId, query }, response) => {
    response.json(await listAllocations(context, { ...query, userId }));
  });

  router.post('/storage/allocations', async ({ userId, body }, response) => {
    response.status(201).json(await allocateStorage(context, { ...body, giverId: userId }));
  });

  router.post('/storage/allocations/:id/reclaim', async ({ userId, params }, response) => {
    response.json(await reclaimAllocation(context, { userId, allocationId: params.id }));
  });
}
