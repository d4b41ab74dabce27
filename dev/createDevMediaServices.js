import { createBrowserFileStore } from './preview/browserFileStore';

export function createDevMediaServices({ isPreview }) {
  return isPreview ? { deviceFileStore: createBrowserFileStore() } : {};
}
