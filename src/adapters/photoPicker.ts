import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

export type PhotoPickResult =
  { kind: 'picked'; uri: string } | { kind: 'canceled' } | { kind: 'permissionDenied' };

/** A picked `uri` is a copy in the cache, which the caller deletes. */
export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickResult>;
  choosePhoto(): Promise<PhotoPickResult>;
  /** Returns, once, a photo that arrived after Android destroyed the activity. */
  getPendingPhotoUri(): Promise<string | null>;
}

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function convertPickerResult(result: ImagePickerResult): PhotoPickResult {
  const asset = result.assets?.[0];
  return asset ? { kind: 'picked', uri: asset.uri } : { kind: 'canceled' };
}

export const devicePhotoPicker: PhotoPicker = {
  async takePhoto() {
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) return { kind: 'permissionDenied' };
    return convertPickerResult(await launchCameraAsync(PICKER_OPTIONS));
  },

  // The system's photo picker runs outside the app and needs no permission.
  async choosePhoto() {
    return convertPickerResult(await launchImageLibraryAsync(PICKER_OPTIONS));
  },

  async getPendingPhotoUri() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) {
      throw new Error(`The pending picker result failed with ${result.code}: ${result.message}`);
    }
    return result?.assets?.[0]?.uri ?? null;
  },
};
