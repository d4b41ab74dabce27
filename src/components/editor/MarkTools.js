import Bold from 'lucide-react-native/icons/bold';
import Code from 'lucide-react-native/icons/code';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Italic from 'lucide-react-native/icons/italic';
import LinkIcon from 'lucide-react-native/icons/link';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import Unlink from 'lucide-react-native/icons/unlink';
import { Linking } from 'react-native';
import { useToast } from '../../contexts/ToastContext';
import { useSheet } from '../../hooks/useSheet';
import {
  selectActiveLink,
  selectActiveMarks,
  setLink,
  toggleMark,
} from '../../services/pages/textCommands';
import { isSafeLink, parseLink } from '../../utils/pages/richText';
import MenuSheet from '../ui/MenuSheet';
import PromptSheet from '../ui/PromptSheet';
import { useEditor, useEditorState } from './EditorContext';
import ToolButton from './ToolButton';

const MARK_TOOLS = [
  { type: 'bold', label: 'Bold', icon: Bold },
  { type: 'italic', label: 'Italic', icon: Italic },
  { type: 'strikethrough', label: 'Strikethrough', icon: Strikethrough },
  { type: 'code', label: 'Inline code', icon: Code },
];
const MAX_LINK_LENGTH = 2000;
const LINK_RULES = {
  validate: (text) => parseLink(text) !== null || 'Type a web or email address.',
};

export default function MarkTools() {
  const { editor } = useEditor();
  const { showError } = useToast();
  const activeTypes = useEditorState((state) => selectActiveMarks(state).map((mark) => mark.type));
  const href = useEditorState((state) => selectActiveLink(state)?.href);
  const linkMenu = useSheet();
  const linkPrompt = useSheet();

  return (
    <>
      {MARK_TOOLS.map(({ type, ...tool }) => (
        <ToolButton
          key={type}
          {...tool}
          isActive={activeTypes.includes(type)}
          onPress={() => toggleMark(editor, type)}
        />
      ))}
      <ToolButton
        icon={LinkIcon}
        label="Link"
        isActive={Boolean(href)}
        onPress={href ? linkMenu.open : linkPrompt.open}
      />
      <MenuSheet
        {...linkMenu.props}
        title="Link"
        items={[
          isSafeLink(href) && {
            label: 'Open',
            description: href,
            icon: ExternalLink,
            onPress: () => Linking.openURL(href).catch(showError),
          },
          { label: 'Change', icon: LinkIcon, onPress: linkPrompt.open },
          { label: 'Remove link', icon: Unlink, onPress: () => setLink(editor, null) },
        ]}
      />
      <PromptSheet
        {...linkPrompt.props}
        title="Link"
        label="Address"
        initialValue={href}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_LINK_LENGTH}
        rules={LINK_RULES}
        onSubmit={(text) => setLink(editor, parseLink(text))}
      />
    </>
  );
}
