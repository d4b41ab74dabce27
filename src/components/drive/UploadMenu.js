import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import { useToast } from '../../contexts/ToastContext';
import { usePickAndUpload } from '../../hooks/useUploads';
import MenuSheet from '../ui/MenuSheet';

/**
 * Offers the two system pickers, and queues what is picked.
 *
 * @param {object} props.destination Further fields of each Upload.
 */
export default function UploadMenu({ destination, isMultiple, extraItems = [], ...menuProps }) {
  const pickAndUpload = usePickAndUpload();
  const { showError } = useToast();
  const uploadFrom = (source) =>
    pickAndUpload({ source, destination, isMultiple }).catch(showError);
  return (
    <MenuSheet
      {...menuProps}
      items={[
        { icon: FileUp, label: 'Upload from Files', onPress: () => uploadFrom('documents') },
        {
          icon: Images,
          label: 'Upload from the camera roll',
          onPress: () => uploadFrom('cameraRoll'),
        },
        ...extraItems,
      ]}
    />
  );
}
