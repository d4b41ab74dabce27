import { createFileTrack } from '../utils/files';
import { createPlayer } from './audio/player';
import { createRecorder } from './audio/recorder';
import { createTakeJournal } from './audio/takeJournal';
import { clearImageCache } from './device/imageCache';
import { openMixStore } from './mixing/openMixStore';
import { createSourceCache } from './mixing/sourceCache';
import { createOfflineFiles } from './storage/offlineFiles';
import { createUploadQueue } from './uploads/uploadQueue';

function hasLostDestination(upload, file) {
  return (
    (upload.sessionId && !file.sessionId) ||
    (upload.folderId && !file.folderId) ||
    (upload.fileId && upload.fileId !== file.id)
  );
}

/** Starts the player, recorder, mixes and file transfers of one account. `close` erases nothing. */
export async function openMedia({ account, services, nativeRecorder, showToast, showError }) {
  const { apiUrl, deviceFileStore, scratchFiles } = services;
  const accountDirectoryPath = `accounts/${account.userId}`;
  // Transfers write temporary files, so this comes before any of them starts.
  await Promise.allSettled([deviceFileStore.deleteTemporaryFiles()]);

  const offlineFiles = await createOfflineFiles({
    account,
    services,
    directoryPath: `${accountDirectoryPath}/offline`,
  });

  /** Prefers a copy on the device to the server's. */
  function getMediaUri({ relativePath, versionId, streamPath }) {
    const localPath = relativePath ?? offlineFiles.findVersion(versionId)?.relativePath;
    return localPath ? deviceFileStore.getFileUri(localPath) : apiUrl + streamPath;
  }

  const player = createPlayer({ getTrackUri: getMediaUri, onError: showError });

  function handleSettledUpload(upload, { file, error }) {
    if (error) {
      showError(error);
      return;
    }
    // The local file of the upload is about to be deleted.
    if (player.store.getState().track?.relativePath === upload.relativePath) {
      player.replaceSource(createFileTrack(file));
    }
    if (hasLostDestination(upload, file)) {
      showToast(`“${file.name}” couldn’t go where you sent it, so it’s in your Drive.`);
    }
  }

  const uploadQueue = await createUploadQueue({
    account,
    services,
    directoryPath: `${accountDirectoryPath}/uploads`,
    onSettled: handleSettledUpload,
  });
  const takeJournal = createTakeJournal({ account, deviceFileStore, uploadQueue });
  if ((await takeJournal.recoverTakes()) > 0) {
    showToast('Your last take was cut short. What was recorded is saved.');
  }

  const recorder = createRecorder({ nativeRecorder, takeJournal, player, onError: showError });
  recorder.subscribeToTakes(({ name, wasInterrupted }) => {
    if (wasInterrupted) {
      showToast(`Recording was interrupted. ${name} is saved up to that point.`);
    }
  });

  const mixStore = await openMixStore({ account, showToast });
  const sourceCache = createSourceCache({
    account,
    services,
    uploadQueue,
    offlineFiles,
    directoryPath: `${accountDirectoryPath}/mixSources`,
  });

  return {
    player,
    recorder,
    uploadQueue,
    offlineFiles,
    mixStore,
    sourceCache,
    exportDirectoryPath: `${accountDirectoryPath}/exports`,
    getMediaUri,

    /** For signing out: deletes unsent uploads, offline copies, mix audio and cached pictures. */
    async eraseDeviceFiles() {
      player.stopPlayback();
      await recorder.stopRecording();
      await Promise.all(uploadQueue.listUploads().map(({ id }) => uploadQueue.cancelUpload(id)));
      await sourceCache.waitUntilIdle();
      scratchFiles.deleteDirectory(accountDirectoryPath);
      await deviceFileStore.deleteDirectory(accountDirectoryPath);
      await deviceFileStore.deleteTemporaryFiles();
      await clearImageCache();
    },

    close() {
      player.stopPlayback();
      recorder.close();
      uploadQueue.close();
      offlineFiles.close();
      mixStore.close();
    },
  };
}
