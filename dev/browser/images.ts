import { toPng } from 'html-to-image';

import { buildImageFileName } from '../../src/services/imageFileName';
import type { TemporaryFiles, ViewCapture } from '../../src/services/types';

const IPHONE_PIXEL_RATIO = 3;

export interface CapturedImage {
  fileName: string;
  /** A PNG data URL. */
  uri: string;
}

export interface BrowserViewCapture extends ViewCapture, TemporaryFiles {
  getImage(uri: string): CapturedImage;
}

export function createBrowserViewCapture(): BrowserViewCapture {
  const fileNamesByUri = new Map<string, string>();

  return {
    async captureImage(view, name) {
      if (!(view instanceof HTMLElement)) throw new TypeError('view must be a mounted element');

      const uri = await toPng(view, { pixelRatio: IPHONE_PIXEL_RATIO });
      fileNamesByUri.set(uri, buildImageFileName(name));
      return uri;
    },
    getImage: (uri) => ({ fileName: fileNamesByUri.get(uri) ?? '', uri }),
    clear: async () => fileNamesByUri.clear(),
  };
}

export function downloadImage({ fileName, uri }: CapturedImage): void {
  const anchor = document.createElement('a');
  anchor.href = uri;
  anchor.download = fileName;
  anchor.click();
}
