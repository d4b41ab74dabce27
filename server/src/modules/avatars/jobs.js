import { deleteAvatarObject } from './service.js';

export default [{ name: 'deleteAvatarObject', run: deleteAvatarObject }];
