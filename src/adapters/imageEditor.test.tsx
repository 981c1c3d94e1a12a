import { deviceImageEditor } from './imageEditor';
import type { Size } from '../domain/geometry';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const { ImageManipulator } = jest.requireMock('expo-image-manipulator');

const SOURCE_URI = 'file:///cache/ImagePicker/title.heic';
const SAVED_URI = 'file:///cache/ImageManipulator/title.jpg';
const MAX_EDGE_PX = 2000;

function mockSourceImage(size: Size) {
  const image = { ...size, saveAsync: async () => ({ uri: SAVED_URI }), release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

describe('normalizePhoto', () => {
  it.each([
    ['landscape', { width: 4032, height: 3024 }, { width: MAX_EDGE_PX }],
    ['portrait', { width: 3024, height: 4032 }, { height: MAX_EDGE_PX }],
  ])('bounds the longer edge of a %s photo', async (_orientation, size, expectedResize) => {
    const context = mockSourceImage(size);

    await deviceImageEditor.normalizePhoto(SOURCE_URI, MAX_EDGE_PX);

    expect(context.resize).toHaveBeenCalledWith(expectedResize);
  });

  it('re-encodes a small photo without enlarging it', async () => {
    const context = mockSourceImage({ width: 1200, height: 900 });

    const uri = await deviceImageEditor.normalizePhoto(SOURCE_URI, MAX_EDGE_PX);

    expect(uri).toBe(SAVED_URI);
    expect(context.resize).not.toHaveBeenCalled();
  });
});
