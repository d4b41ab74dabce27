/** Returns the first page of a list. */
export async function listItems(user, path, query = {}) {
  return (await user.get(path).query(query).expect(200)).body.items;
}

/** Starts `callback(index)` `count` times at once, and resolves to the results. */
export function runInParallel(count, callback) {
  return Promise.all(Array.from({ length: count }, (_, index) => callback(index)));
}

export function countStatuses(responses, status) {
  return responses.filter((response) => response.status === status).length;
}
