import { devicePhotoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const imagePicker = jest.requireMock('expo-image-picker');

const PHOTO_URI = 'file:///cache/ImagePicker/title.jpg';
const PICKED_RESULT = { canceled: false, assets: [{ uri: PHOTO_URI }] };

afterEach(() => jest.resetAllMocks());

describe('takePhoto', () => {
  it('returns the photo when the permission is granted', async () => {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    imagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);

    expect(await devicePhotoPicker.takePhoto()).toEqual({ kind: 'picked', uri: PHOTO_URI });
  });

  it('does not open the camera when the permission is denied', async () => {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await devicePhotoPicker.takePhoto()).toEqual({ kind: 'permissionDenied' });
    expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });
});

describe('choosePhoto', () => {
  it('reports that the user closed the library', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await devicePhotoPicker.choosePhoto()).toEqual({ kind: 'canceled' });
  });
});

describe('getPendingPhotoUri', () => {
  it('returns the photo that arrived after the activity was destroyed', async () => {
    imagePicker.getPendingResultAsync.mockResolvedValue(PICKED_RESULT);

    expect(await devicePhotoPicker.getPendingPhotoUri()).toBe(PHOTO_URI);
  });

  it('returns null when no result is pending', async () => {
    imagePicker.getPendingResultAsync.mockResolvedValue(null);

    expect(await devicePhotoPicker.getPendingPhotoUri()).toBeNull();
  });

  it('rejects when the pending result is an error', async () => {
    imagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_WRITE', message: 'No space' });

    await expect(devicePhotoPicker.getPendingPhotoUri()).rejects.toThrow('ERR_WRITE: No space');
  });
});
