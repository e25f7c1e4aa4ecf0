import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { Platform } from 'react-native';

import { permissionGate } from './permission';

export type PhotoSource = 'camera' | 'library' | 'interrupted';

const LONGEST_SIDE = 2400;

export const cameraPermission = permissionGate(
  Picker.getCameraPermissionsAsync,
  Picker.requestCameraPermissionsAsync,
);

const SOURCES = {
  camera: () => Picker.launchCameraAsync(),
  library: () => Picker.launchImageLibraryAsync(),
  // Android may end the app while the camera is open, and hands the photo over on the next start.
  interrupted: () => Picker.getPendingResultAsync(),
};

function discard(uri: string): void {
  if (Platform.OS !== 'web') {
    new File(uri).delete();
  }
}

/** A base64 JPEG, drawn afresh so that it carries no EXIF or location. Null where there is no photo. */
export async function obtainPhoto(source: PhotoSource): Promise<string | null> {
  const result = await SOURCES[source]();
  const photo = result && 'assets' in result ? result.assets?.[0] : null;
  if (!photo) {
    return null;
  }
  try {
    const drawing = ImageManipulator.manipulate(photo.uri);
    if (Math.max(photo.width, photo.height) > LONGEST_SIDE) {
      drawing.resize(photo.width > photo.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
    }
    const saved = await (
      await drawing.renderAsync()
    ).saveAsync({ format: SaveFormat.JPEG, compress: 0.85, base64: true });
    discard(saved.uri);
    return saved.base64 ?? null;
  } finally {
    discard(photo.uri);
  }
}
