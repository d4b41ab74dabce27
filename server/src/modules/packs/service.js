import { publishChange } from '../events/service.js';
import { addToAllowances } from './queries.js';

const GIGABYTE = 1024 ** 3;

function defineStoragePack(gigabyteCount, priceMinor) {
  const title = `${gigabyteCount} GB of space`;
  const storageBytes = gigabyteCount * GIGABYTE;
  return { id: `storage-${gigabyteCount}`, kind: 'storage', title, priceMinor, storageBytes };
}

function defineCreditPack(creditCount, priceMinor) {
  const title = `${creditCount} AI credits`;
  return { id: `credits-${creditCount}`, kind: 'credits', title, priceMinor, creditCount };
}

// Orders refer to these ids, so a pack that has been sold stays in the list.
export const PACKS = [
  defineStoragePack(5, 900),
  defineStoragePack(25, 3500),
  defineStoragePack(100, 11_900),
  defineCreditPack(100, 300),
  defineCreditPack(500, 1200),
].map((pack) => ({ storageBytes: 0, creditCount: 0, currency: 'EUR', ...pack }));

export function findPack(packId) {
  return PACKS.find((pack) => pack.id === packId);
}

export async function grantPack(executor, { userId, packId }) {
  await addToAllowances(executor, { ...findPack(packId), userId });
  publishChange(executor, { userIds: [userId], resource: 'me' });
}
