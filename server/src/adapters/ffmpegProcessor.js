import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { measureWaveform, PCM_CHANNEL_COUNT, PCM_SAMPLE_RATE } from './waveform.js';

const DEFAULT_TIMEOUT_MS = 20 * 60_000;
const MAX_LOG_LENGTH = 4000;
// FFmpeg exits with this code after it has handled SIGINT or SIGTERM.
const INTERRUPTED_EXIT_CODE = 255;
// The gate of EBU R 128. FFmpeg reports this value for silence and for audio under 400 ms.
const UNMEASURABLE_LUFS = -70;

const splitArguments = (text) => text.trim().split(/\s+/);

// Playlist formats such as HLS and concat are left out: they would open other files or URLs.
const INPUT_ARGUMENTS = splitArguments(`
  -hide_banner -protocol_whitelist file
  -format_whitelist wav,aiff,caf,flac,mp3,aac,ogg,mov,matroska,avi
`);
const PROBE_ARGUMENTS = splitArguments('-print_format json -show_streams -show_format');
const ANALYSIS_ARGUMENTS = splitArguments(`
  -nostats -map 0:a:0 -af ebur128=framelog=verbose
  -ac ${PCM_CHANNEL_COUNT} -ar ${PCM_SAMPLE_RATE} -f s16le pipe:1
`);
const AAC_ARGUMENTS = splitArguments(`
  -af aformat=sample_rates=44100|48000:channel_layouts=mono|stereo
  -c:a aac -aac_coder fast -b:a 256k
`);
const SCALE_FILTER =
  "scale='min(1280,iw)':'min(1280,ih)':force_original_aspect_ratio=decrease:force_divisible_by=2";
const H264_ARGUMENTS = splitArguments(`
  -map 0:V:0 -vf ${SCALE_FILTER} -c:v libx264 -preset veryfast -crf 23 -pix_fmt yuv420p -threads 2
`);
const MP4_ARGUMENTS = splitArguments('-map 0:a:0? -map_metadata -1 -movflags +faststart -f mp4');
const POSTER_ARGUMENTS = splitArguments(`
  -map 0:V:0 -vf ${SCALE_FILTER},thumbnail=30 -frames:v 1 -c:v png -f image2
`);

/** FFmpeg rejected the input or exceeded its timeout, so a retry would fail too. */
export class MediaProcessingError extends Error {}

/** True when a shutdown, the kernel or a full disk ended the process, and not its input. */
function isHostFailure({ exitCode, signal, log }) {
  return (
    exitCode === INTERRUPTED_EXIT_CODE ||
    ['SIGINT', 'SIGTERM', 'SIGKILL'].includes(signal) ||
    log.includes('No space left on device')
  );
}

/**
 * Every method takes paths of local files.
 *
 * @param {{ timeoutMs?: number, environment?: object }} [options] They apply to each process.
 */
export function createFfmpegProcessor(logger, options) {
  const { timeoutMs = DEFAULT_TIMEOUT_MS, environment = { PATH: process.env.PATH } } =
    options ?? {};
  let availabilityPromise;

  async function runProgram(program, programArguments, readOutput = readText) {
    const child = spawn(program, programArguments, {
      stdio: ['ignore', 'pipe', 'pipe'],
      env: environment,
    });
    const timeoutTimer = setTimeout(() => child.kill('SIGKILL'), timeoutMs);
    let log = '';
    child.stderr.on('data', (chunk) => {
      log = (log + chunk).slice(-MAX_LOG_LENGTH);
    });
    const [[exitCode, signal], output] = await Promise.all([
      once(child, 'close'),
      readOutput(child.stdout),
    ]).finally(() => clearTimeout(timeoutTimer));
    if (exitCode !== 0) {
      const message = `${program} ended with exitCode=${exitCode} signal=${signal}`;
      const hasTimedOut = child.killed;
      const canRetry = !hasTimedOut && isHostFailure({ exitCode, signal, log });
      throw canRetry ? new Error(message) : new MediaProcessingError(message);
    }
    return { output, log };
  }

  function processFile(program, inputPath, outputArguments, readOutput) {
    const programArguments = [...INPUT_ARGUMENTS, '-i', `file:${inputPath}`, ...outputArguments];
    return runProgram(program, programArguments, readOutput);
  }

  async function detectAvailability() {
    try {
      await runProgram('ffmpeg', ['-version']);
      return true;
    } catch {
      logger.warn('ffmpeg is not on PATH: uploads get no waveform, poster or streaming copy');
      return false;
    }
  }

  return {
    isAvailable() {
      availabilityPromise ??= detectAvailability();
      return availabilityPromise;
    },

    async probeStreams(inputPath) {
      const { output } = await processFile('ffprobe', inputPath, PROBE_ARGUMENTS);
      const { streams, format } = JSON.parse(output);
      return {
        audioCodec: streams.find((stream) => stream.codec_type === 'audio')?.codec_name,
        // Cover art is a video stream too.
        hasVideo: streams.some(
          (stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic
        ),
        isMp4: format.format_name.includes('mp4'),
        durationSeconds: Number(format.duration),
      };
    },

    /** Decodes the audio and returns its `durationMs`, `peaks` and `loudnessLufs`. */
    async analyzeAudio(inputPath) {
      const { output, log } = await processFile(
        'ffmpeg',
        inputPath,
        ANALYSIS_ARGUMENTS,
        measureWaveform
      );
      const loudnessLufs = Number([...log.matchAll(/I:\s+(-?[\d.]+) LUFS/g)].at(-1)?.[1]);
      return { ...output, loudnessLufs: loudnessLufs > UNMEASURABLE_LUFS ? loudnessLufs : null };
    },

    /** Writes an MP4 that every phone and browser plays, without the input's metadata. */
    async writeStreamingCopy(inputPath, outputPath, { hasVideo, audioCodec }) {
      await processFile('ffmpeg', inputPath, [
        ...(hasVideo ? H264_ARGUMENTS : []),
        ...(audioCodec === 'aac' ? ['-c:a', 'copy'] : AAC_ARGUMENTS),
        ...MP4_ARGUMENTS,
        outputPath,
      ]);
    },

    async writePoster(inputPath, outputPath) {
      await processFile('ffmpeg', inputPath, [...POSTER_ARGUMENTS, outputPath]);
    },
  };
}
