import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileIcon from 'lucide-react-native/icons/file';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Mic from 'lucide-react-native/icons/mic';
import Music from 'lucide-react-native/icons/music';
import { COLORS } from './theme';

export const FILE_KINDS = {
  take: { label: 'Takes', icon: Mic, tint: COLORS.accent },
  stem: { label: 'Stems', icon: AudioLines, tint: COLORS.primaryText },
  roll: { label: 'Rolls', icon: Film, tint: COLORS.pink },
  draft: { label: 'Drafts', icon: FileText, tint: COLORS.highlight },
  other: { label: 'Other', icon: FileIcon, tint: COLORS.blue },
};

/** Returns the `icon` and `tint` of a file's row. */
export function getFileAppearance({ kind, mediaType }) {
  const { icon, tint } = FILE_KINDS[kind];
  const isUnclassifiedAudio = mediaType === 'audio' && ['draft', 'other'].includes(kind);
  return { icon: isUnclassifiedAudio ? Music : icon, tint };
}
