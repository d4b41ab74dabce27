import Music from 'lucide-react-native/icons/music';
import { useController } from 'react-hook-form';
import { MAX_STUDIO_TEXT_LENGTH, STUDIO_ACCENTS } from '../../constants/studio';
import { useSheet } from '../../hooks/useSheet';
import { removeExtension } from '../../utils/files';
import FilePickerSheet from '../drive/FilePickerSheet';
import CoverPicker from '../sales/CoverPicker';
import AppText from '../ui/AppText';
import Artwork from '../ui/Artwork';
import FormTextField from '../ui/FormTextField';
import PickerField from '../ui/PickerField';
import RowGroup from '../ui/RowGroup';
import SwitchRow from '../ui/SwitchRow';
import SocialsFields from './SocialsFields';

function BannerFields({ draft, control }) {
  const { field } = useController({ control, name: 'file' });
  return (
    <>
      <CoverPicker
        artworkId={STUDIO_ACCENTS[draft.accent].artworkId}
        cover={field.value}
        isBanner
        onChange={field.onChange}
      />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder={draft.owner.displayName}
      />
      <FormTextField
        control={control}
        name="text"
        label="Tagline"
        multiline
        maxLength={MAX_STUDIO_TEXT_LENGTH}
      />
    </>
  );
}

function SoundtrackFields({ control }) {
  const filePicker = useSheet();
  const { field: titleField } = useController({ control, name: 'title' });
  const { field, fieldState } = useController({
    control,
    name: 'file',
    rules: { validate: ({ path }) => path !== null || 'Choose a track.' },
  });

  function selectFile({ id, versionId, name, streamPath }) {
    field.onChange({ fileId: id, versionId, name, path: streamPath });
    titleField.onChange(titleField.value || removeExtension(name));
  }

  return (
    <>
      <PickerField
        label="Track"
        icon={Music}
        placeholder="Choose from your Drive"
        valueText={field.value.path && (field.value.name ?? 'Change the track')}
        hint="Once published, anyone with the link can play this version."
        error={fieldState.error?.message}
        onPress={filePicker.open}
      />
      <FormTextField control={control} name="title" label="Title" />
      <FilePickerSheet {...filePicker.props} mediaType="audio" onSelect={selectFile} />
    </>
  );
}

function ProductsFields({ draft, control }) {
  const { field } = useController({ control, name: 'hiddenProductIds' });
  const setIsShown = (productId, isShown) =>
    field.onChange(
      isShown ? field.value.filter((id) => id !== productId) : [...field.value, productId]
    );
  return (
    <>
      <FormTextField control={control} name="title" label="Heading" placeholder="Optional" />
      <AppText variant="caption">
        Launches join this block when they go on sale, and leave when they end.
      </AppText>
      <RowGroup>
        {draft.products.map(({ id, title, coverPath }) => (
          <SwitchRow
            key={id}
            leading={<Artwork id={id} imagePath={coverPath} size={44} />}
            title={title}
            value={!field.value.includes(id)}
            onChange={(isShown) => setIsShown(id, isShown)}
          />
        ))}
      </RowGroup>
    </>
  );
}

function CircleFields({ control }) {
  return (
    <>
      <FormTextField control={control} name="title" label="Heading" placeholder="Circle" />
      <FormTextField
        control={control}
        name="text"
        label="Invitation"
        hint="Visitors follow with an email code. They don’t need the app."
        multiline
        maxLength={MAX_STUDIO_TEXT_LENGTH}
      />
    </>
  );
}

const FIELDS_BY_TYPE = {
  banner: BannerFields,
  soundtrack: SoundtrackFields,
  products: ProductsFields,
  circle: CircleFields,
  socials: SocialsFields,
};

/** The fields of one type of block, for the values of convertBlockToFormValues. */
export default function BlockFields({ type, ...fieldProps }) {
  const Fields = FIELDS_BY_TYPE[type];
  return <Fields {...fieldProps} />;
}
