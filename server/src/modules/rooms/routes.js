import { createRoom, listRoomBookings, listRooms, updateRoom } from './service.js';

export default function registerRoomRoutes(router, context) {
  router.get('/rooms', async ({ userId, query }, response) => {
    response.json(await listRooms(context, { ...query, userId }));
  });

  router.post('/rooms', async ({ userId, body }, response) => {
    response.status(201).json(await createRoom(context, { ...body, userId }));
  });

  router.patch('/rooms/:id', async ({ userId, params, body }, response) => {
    response.json(await updateRoom(context, { ...body, userId, roomId: params.id }));
  });

  router.get('/room-bookings', async ({ userId, query }, response) => {
    response.json(await listRoomBookings(context, { ...query, userId }));
  });
}
