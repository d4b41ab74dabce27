import { processMedia, queueUnprocessedMedia } from './processing.js';

export default [
  { name: 'processMedia', run: processMedia, isLongRunning: true },
  { name: 'queueUnprocessedMedia', run: queueUnprocessedMedia, schedule: '20 3 * * *' },
];
