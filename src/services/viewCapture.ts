import { Directory, File, Paths } from 'expo-file-system';
import { captureRef } from 'react-native-view-shot';

import { buildImageFileName } from './imageFileName';
import type { TemporaryFiles, ViewCapture } from './types';

const captureDirectory = new Directory(Paths.cache, 'captures');

export const viewCapture: ViewCapture = {
  async captureImage(view, name) {
    // On iOS, captureRef ignores its fileName option and returns a path with no scheme.
    const capturePath = await captureRef(view, { format: 'png', result: 'tmpfile' });
    const image = new File(captureDirectory, buildImageFileName(name));

    captureDirectory.create({ idempotent: true });
    await new File(`file://${capturePath}`).move(image, { overwrite: true });
    return image.uri;
  },
};

export const temporaryFiles: TemporaryFiles = {
  async clear() {
    if (captureDirectory.exists) captureDirectory.delete();
  },
};
