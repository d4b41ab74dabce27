import { useNavigation } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Headphones from 'lucide-react-native/icons/headphones';
import Music from 'lucide-react-native/icons/music';
import { useController } from 'react-hook-form';
import { useFile } from '../../api/files';
import { useCreatePost } from '../../api/posts';
import PostFields from '../../components/circle/PostFields';
import FilePickerSheet from '../../components/drive/FilePickerSheet';
import FormScreen from '../../components/ui/FormScreen';
import MenuSheet from '../../components/ui/MenuSheet';
import PickerField from '../../components/ui/PickerField';
import QueryScreen from '../../components/ui/QueryScreen';
import { useApiForm } from '../../hooks/useApiForm';
import { useSheet } from '../../hooks/useSheet';
import { removeExtension } from '../../utils/files';

function NewPostForm({ initialFile = null, initialTitle }) {
  const navigation = useNavigation();
  const createPost = useCreatePost();
  const typeMenu = useSheet();
  const filePicker = useSheet();
  const form = useApiForm({
    defaultValues: {
      file: initialFile,
      title: initialTitle ?? removeExtension(initialFile?.name ?? ''),
      note: '',
      opensAt: null,
    },
    fieldsByErrorCode: { not_playable: 'file' },
    async onSubmit({ file, ...fields }) {
      const post = await createPost.mutateAsync({ ...fields, fileId: file.id });
      navigation.replace('Post', { postId: post.id });
    },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'file',
    rules: { required: 'Choose a track or a video.' },
  });

  function selectFile(file) {
    field.onChange(file);
    if (form.getValues('title').trim() === '') {
      form.setValue('title', removeExtension(file.name), { shouldValidate: true });
    }
  }

  return (
    <FormScreen form={form} title="New first listen" submitLabel="Share with Circle">
      <PickerField
        label="Track or video"
        icon={Headphones}
        placeholder="Choose from your Drive"
        valueText={field.value?.name}
        error={fieldState.error?.message}
        onPress={typeMenu.open}
      />
      <PostFields control={form.control} />
      <MenuSheet
        {...typeMenu.props}
        title="What are you sharing?"
        items={[
          { icon: Music, label: 'A track', onPress: () => filePicker.openWith('audio') },
          { icon: Clapperboard, label: 'A video', onPress: () => filePicker.openWith('video') },
        ]}
      />
      <FilePickerSheet {...filePicker.props} mediaType={filePicker.value} onSelect={selectFile} />
    </FormScreen>
  );
}

function NewPostForFile({ fileId, title }) {
  return (
    <QueryScreen query={useFile(fileId)} title="New first listen">
      {(file) => <NewPostForm key={file.id} initialFile={file} initialTitle={title} />}
    </QueryScreen>
  );
}

export default function NewPostScreen({ route }) {
  const { fileId, title } = route.params ?? {};
  return fileId ? <NewPostForFile fileId={fileId} title={title} /> : <NewPostForm />;
}
