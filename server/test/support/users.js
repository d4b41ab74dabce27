import { runInParallel } from './requests.js';

export function createUsers(server, userCount) {
  return runInParallel(userCount, () => server.createUser());
}
