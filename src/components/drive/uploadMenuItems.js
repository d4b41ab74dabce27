import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';

/** Returns the MenuSheet items of the two system pickers. */
export function buildUploadMenuItems(uploadFrom) {
  return [
    { icon: FileUp, label: 'Upload from Files', onPress: () => uploadFrom('documents') },
    { icon: Images, label: 'Upload from the camera roll', onPress: () => uploadFrom('cameraRoll') },
  ];
}
