import { Image } from 'expo-image';

/** The cache is not kept per account, so this removes every account's pictures. */
export async function clearImageCache() {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
