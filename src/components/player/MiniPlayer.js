export default function MiniPlayer() {
  return null;
}
