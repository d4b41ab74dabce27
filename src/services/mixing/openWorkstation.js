import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { removeExtension } from '../../utils/files';
import { addTrack, listFileIds } from '../../utils/mixing/mixContent';
import { convertMsToFrames } from '../../utils/mixing/units';
import { activateMixOutput } from '../audio/audioMode';
import { createMixEditor } from './mixEditor';
import { createMixExporter } from './mixExporter';
import { createOverdub } from './overdub';
import { loadPreferences } from './preferences';
import { createSourceLoader } from './sourceLoader';
import { createTransport } from './transport';

// A connection, an upload or a share can end these. Any other failure would only repeat.
const TEMPORARY_ERROR_CODES = [
  'source_offline',
  'source_missing',
  'source_forbidden',
  'download_failed',
];

/** Connects the editor, sources, transport, recorder and exporter of one mix. */
export async function openWorkstation({ mixId, account, media, services, onError }) {
  const { mixStore, sourceCache, player, recorder, uploadQueue } = media;
  const editor = createMixEditor({ mixStore, mixId, onError });
  const preferences = await loadPreferences(account.storage, onError);
  const sourceLoader = createSourceLoader(sourceCache);
  const loopStore = createStore(() => ({ loop: null }));

  const getContent = () => editor.store.getState().content;
  const getSessionId = () => mixStore.getRecord(mixId)?.sessionId ?? undefined;
  const loadSources = () => sourceLoader.loadFiles(listFileIds(getContent()));
  const retrySources = () =>
    sourceLoader.retryFiles(({ code }) => TEMPORARY_ERROR_CODES.includes(code));
  const getInputs = () => ({
    content: getContent(),
    sourcesByFileId: sourceLoader.store.getState().sourcesByFileId,
    loop: loopStore.getState().loop,
    isMetronomeOn: preferences.getState().isMetronomeOn,
  });

  const transport = createTransport({
    audioContextFactory: services.audioContextFactory,
    getInputs,
    onError,
    async prepareOutput() {
      player.pausePlayback();
      await activateMixOutput();
      await loadSources();
    },
  });
  const getSettings = () => ({ ...preferences.getState(), sessionId: getSessionId() });
  const overdub = createOverdub({ recorder, transport, editor, loadSources, getSettings, onError });
  const exporter = createMixExporter({
    services,
    uploadQueue,
    directoryPath: media.exportDirectoryPath,
    async loadInputs() {
      transport.pausePlayback();
      await loadSources();
      return getInputs();
    },
  });

  /** Ends playback and recording, and saves the mix. */
  async function suspendAudio() {
    const takePromise = overdub.stopRecording();
    transport.pausePlayback();
    await takePromise;
    await mixStore.flushMix(mixId);
  }

  // Android stops JavaScript timers in the background, and with them the scheduling of segments.
  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    appState === 'background' && transport.store.getState().status !== 'stopped'
      ? suspendAudio()
      : mixStore.flushMix(mixId)
  );
  const unsubscribeFunctions = [
    ...[editor.store, sourceLoader.store, loopStore, preferences].map((store) =>
      store.subscribe(transport.refreshInputs)
    ),
    editor.store.subscribe(loadSources),
    account.changeStream.subscribe({
      onOpen: retrySources,
      onChange: ({ resource }) => ['files', 'folders'].includes(resource) && retrySources(),
    }),
  ];
  sourceCache
    .pruneSources({
      usedFileIds: mixStore.listUsedFileIds(),
      openFileIds: listFileIds(getContent()),
    })
    .catch(onError);
  loadSources();

  /** The server reports no duration for a file that it has not analysed yet. */
  async function measureFrameCount({ id, durationMs }) {
    if (durationMs) {
      return convertMsToFrames(durationMs);
    }
    await sourceLoader.loadFiles([id]);
    const { sourcesByFileId, errorsByFileId } = sourceLoader.store.getState();
    if (errorsByFileId[id]) {
      onError(errorsByFileId[id]);
    }
    return sourcesByFileId[id]?.frameCount;
  }

  return {
    mixId,
    editor,
    sourceLoader,
    transport,
    overdub,
    exporter,
    preferences,
    loopStore,
    suspendAudio,

    /** Adds each drive file or pending upload as a track that starts with the mix. */
    async addFiles(files) {
      for (const file of files) {
        const frameCount = await measureFrameCount(file);
        if (frameCount) {
          const name = removeExtension(file.name).trim() || file.name;
          editor.applyEdit(addTrack, { name, fileId: file.id, frameCount });
        }
      }
    },

    async close() {
      appStateSubscription.remove();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      exporter.cancelExport();
      sourceLoader.close();
      await suspendAudio();
      overdub.close();
      editor.close();
    },
  };
}
