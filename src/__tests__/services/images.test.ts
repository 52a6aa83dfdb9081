import { expoModules, reactNativeModules } from '../support/nativeModules';

import { File, Paths } from 'expo-file-system';
import type { View } from 'react-native';

import { buildImageFileName } from '../../services/imageFileName';
import { photoLibrary } from '../../services/photoLibrary';
import { shareSheet } from '../../services/shareSheet';
import { temporaryFiles, viewCapture } from '../../services/viewCapture';

// The test renderer has no native views. captureRef also accepts a view's native handle.
const VIEW = 1 as unknown as View;
const IMAGE_URI = 'file:///captures/Receipt.png';
const mediaLibrary = expoModules.ExpoMediaLibraryNext;

async function captureView(name: string, content = 'pixels') {
  const nativeCapture = new File(Paths.cache, 'native-capture.png');
  nativeCapture.write(content);
  reactNativeModules.RNViewShot.captureRef.mockResolvedValue(new URL(nativeCapture.uri).pathname);
  return new File(await viewCapture.captureImage(VIEW, name));
}

describe('viewCapture', () => {
  it('names the image file', async () => {
    const image = await captureView('إيصال 1042');

    expect(image.name).toBe('إيصال 1042.png');
  });

  it('replaces an earlier image with the same name', async () => {
    await captureView('Receipt 1042', 'earlier pixels');

    const image = await captureView('Receipt 1042', 'later pixels');

    expect(image.textSync()).toBe('later pixels');
  });
});

describe('buildImageFileName', () => {
  it.each([
    ['a path separator', 'Receipt 2027/15', 'Receipt 2027 15.png'],
    ['bidi isolates', 'Receipt \u2067عمر\u2069', 'Receipt عمر.png'],
    ['a very long name', 'a'.repeat(300), `${'a'.repeat(60)}.png`],
  ])('handles %s', (_case, name, expected) => {
    expect(buildImageFileName(name)).toBe(expected);
  });
});

describe('temporaryFiles', () => {
  it('deletes captured images', async () => {
    const image = await captureView('Receipt 1042');

    await temporaryFiles.clear();

    expect(image.exists).toBe(false);
  });

  it('succeeds when there is nothing to delete', async () => {
    await temporaryFiles.clear();

    await expect(temporaryFiles.clear()).resolves.toBeUndefined();
  });
});

describe('photoLibrary', () => {
  it('asks for write-only permission', async () => {
    mediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: true });

    await photoLibrary.saveImage(IMAGE_URI);

    expect(mediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true);
  });

  it('adds the image when permission is granted', async () => {
    mediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: true });

    const result = await photoLibrary.saveImage(IMAGE_URI);

    expect(result).toBe('saved');
    expect(mediaLibrary.Asset.create).toHaveBeenCalledWith(IMAGE_URI);
  });

  it('adds nothing when permission is denied', async () => {
    mediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: false });

    const result = await photoLibrary.saveImage(IMAGE_URI);

    expect(result).toBe('denied');
    expect(mediaLibrary.Asset.create).not.toHaveBeenCalled();
  });
});

describe('shareSheet', () => {
  it('shares the file as a PNG image', async () => {
    await shareSheet.shareImage(IMAGE_URI);

    expect(expoModules.ExpoSharing.shareAsync).toHaveBeenCalledWith(IMAGE_URI, {
      UTI: 'public.png',
    });
  });
});
