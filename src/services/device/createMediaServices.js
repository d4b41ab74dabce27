import { deviceFileStore } from './deviceFileStore';

/** Creates the services for files and audio. */
export function createMediaServices() {
  return { deviceFileStore };
}
