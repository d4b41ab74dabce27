import { Image } from 'expo-image';
import { useServices } from '../../contexts/ServicesContext';

/** Shows a picture from a path that the API returned. Takes expo-image's props. */
export default function ServerImage({ path, ...imageProps }) {
  const { apiUrl } = useServices();
  return (
    <Image source={{ uri: apiUrl + path }} recyclingKey={path} contentFit="cover" {...imageProps} />
  );
}
