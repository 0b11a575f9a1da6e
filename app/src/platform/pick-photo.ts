import { type ImagePickerResult, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { shrinkPhoto } from './shrink-photo';

const shrunk = ({ assets }: ImagePickerResult) => (assets?.[0] ? shrinkPhoto(assets[0].uri) : undefined);

/** A shrunk JPEG in base64, or nothing if the user backs out. The system's picker needs no permission. */
export const pickPhoto = async () => shrunk(await launchImageLibraryAsync({ mediaTypes: ['images'] }));

/** The same from the system's camera app, for a browser that may not show a live picture. */
export const takeSystemPhoto = async () => shrunk(await launchCameraAsync({ mediaTypes: ['images'] }));
