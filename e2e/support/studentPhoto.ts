import { PNG } from 'pngjs';

import type { TestTeacher } from './teacher';

const PHOTO_SIZE = 240;
const BACKGROUND = [214, 234, 226, 255];
// Later circles cover earlier ones: shoulders, hair, face.
const CIRCLES = [
  { x: 120, y: 262, radius: 100, color: [226, 112, 58, 255] },
  { x: 120, y: 92, radius: 54, color: [51, 37, 32, 255] },
  { x: 120, y: 110, radius: 47, color: [219, 164, 124, 255] },
];

function drawPortrait(): Buffer {
  const image = new PNG({ width: PHOTO_SIZE, height: PHOTO_SIZE });
  for (let y = 0; y < PHOTO_SIZE; y++) {
    for (let x = 0; x < PHOTO_SIZE; x++) {
      const circle = CIRCLES.findLast((item) => Math.hypot(x - item.x, y - item.y) < item.radius);
      image.data.set(circle?.color ?? BACKGROUND, (y * PHOTO_SIZE + x) * BACKGROUND.length);
    }
  }
  return PNG.sync.write(image);
}

export async function uploadStudentPhoto({ api }: TestTeacher, studentId: string): Promise<void> {
  await api.PUT('/teacher/students/{studentId}/photo', {
    params: { path: { studentId } },
    body: { file: 'portrait.png' },
    bodySerializer({ file }) {
      const form = new FormData();
      form.append('file', new Blob([new Uint8Array(drawPortrait())]), file);
      return form;
    },
  });
}
