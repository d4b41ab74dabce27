export function createFfmpegProcessor() {
  return {};
}
