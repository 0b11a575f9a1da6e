import { launchImageLibraryAsync } from 'expo-image-picker';
import { shrinkPhoto } from './shrink-photo';

/** A shrunk JPEG in base64, or nothing if the user backs out. The system's picker needs no permission. */
export async function pickPhoto() {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return assets?.[0] && shrinkPhoto(assets[0].uri);
}
