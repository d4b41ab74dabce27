import { lockAsync, OrientationLock } from 'expo-screen-orientation';

// A device that refuses a lock, such as a tablet in split view, keeps its own orientation.
function applyLock(orientationLock) {
  Promise.allSettled([lockAsync(orientationLock)]);
}

export function lockPortrait() {
  applyLock(OrientationLock.PORTRAIT_UP);
}

/** Lets the screen rotate until the returned function is called. */
export function allowRotation() {
  applyLock(OrientationLock.DEFAULT);
  return lockPortrait;
}
