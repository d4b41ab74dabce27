import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

/** @typedef {{ uri: string, name: string, mimeType?: string }} PickedFile A copy in the cache. */

/** @returns {Promise<PickedFile[]>} Empty when the user cancels. */
export async function pickDocuments({ mediaType = '*', isMultiple = false } = {}) {
  const { assets } = await DocumentPicker.getDocumentAsync({
    type: `${mediaType}/*`,
    multiple: isMultiple,
    base64: false,
  });
  return assets ?? [];
}

/** @returns {Promise<PickedFile[]>} Empty when the user cancels. */
export async function pickFromCameraRoll({ mediaType, isMultiple = false } = {}) {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: mediaType ? [`${mediaType}s`] : ['images', 'videos'],
    allowsMultipleSelection: isMultiple,
    // JPEG instead of HEIC, which the server cannot resize.
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName ?? uri.split('/').at(-1),
    mimeType,
  }));
}
