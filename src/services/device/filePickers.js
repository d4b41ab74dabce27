import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

const IOS_DISMISSAL_MS = 600;

/** @typedef {{ uri: string, name: string, mimeType?: string }} PickedFile A copy in the cache. */

/** An iOS picker resolves while it is sliding away, when a sheet can neither open nor close. */
async function waitForPickerDismissal() {
  if (Platform.OS === 'ios') {
    await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_MS));
  }
}

/** @returns {Promise<PickedFile[]>} Empty when the user cancels. */
export async function pickDocuments({ mediaType = '*', isMultiple = false } = {}) {
  const { assets } = await DocumentPicker.getDocumentAsync({
    type: `${mediaType}/*`,
    multiple: isMultiple,
    base64: false,
  });
  await waitForPickerDismissal();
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
  await waitForPickerDismissal();
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName ?? uri.split('/').at(-1),
    mimeType,
  }));
}
