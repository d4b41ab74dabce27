import Trash from 'lucide-react-native/icons/trash';
import { useDeleteFontLook, useFontLooks, useSaveFontLook } from '../../api/fontLooks';
import { DEFAULT_FONT_LOOK, PAGE_FONTS } from '../../constants/pageFonts';
import { useToast } from '../../contexts/ToastContext';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import LoadMoreButton from '../ui/LoadMoreButton';
import RefreshFailure from '../ui/RefreshFailure';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

function describeLook(fontLook) {
  const { font, size, weight } = { ...DEFAULT_FONT_LOOK, ...fontLook };
  return `${PAGE_FONTS[font].label} ${weight}, ${size}`;
}

export default function SavedLooks({ onApply }) {
  const looksQuery = useFontLooks();
  const saveLook = useSaveFontLook();
  const deleteLook = useDeleteFontLook();
  const { showToast } = useToast();

  function deleteWithUndo({ id, name, fontLook }) {
    const undoAction = { label: 'Undo', onPress: () => saveLook.mutate({ name, fontLook }) };
    deleteLook.mutate(id, { onSuccess: () => showToast(`“${name}” deleted`, undoAction) });
  }

  if (!looksQuery.data?.length) {
    return <RefreshFailure query={looksQuery} />;
  }
  return (
    <>
      <AppText variant="overline">Saved looks</AppText>
      <RowGroup>
        {looksQuery.data.map((savedLook) => (
          <Row
            key={savedLook.id}
            title={savedLook.name}
            subtitle={describeLook(savedLook.fontLook)}
            label={`Use ${savedLook.name}`}
            onPress={() => onApply(savedLook.fontLook)}
            action={
              <IconButton
                icon={Trash}
                label={`Delete ${savedLook.name}`}
                variant="plain"
                requiresConnection
                onPress={() => deleteWithUndo(savedLook)}
              />
            }
          />
        ))}
      </RowGroup>
      <LoadMoreButton query={looksQuery} />
    </>
  );
}
