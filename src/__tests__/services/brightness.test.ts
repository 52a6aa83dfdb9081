import { expoModules } from '../support/nativeModules';

import { createBrightness } from '../../services/brightness';

function createScreen(level: number) {
  const screen = { level };
  expoModules.ExpoBrightness.getBrightnessAsync.mockImplementation(async () => screen.level);
  expoModules.ExpoBrightness.setBrightnessAsync.mockImplementation(async (newLevel) => {
    screen.level = newLevel;
  });
  return screen;
}

it('raises the screen to full brightness', async () => {
  const screen = createScreen(0.3);

  await createBrightness().raise();

  expect(screen.level).toBe(1);
});

it('restores the original level after two raises', async () => {
  const screen = createScreen(0.3);
  const brightness = createBrightness();
  await brightness.raise();
  await brightness.raise();

  await brightness.restore();

  expect(screen.level).toBe(0.3);
});

it('restores the level when restore is called before raise has finished', async () => {
  const screen = createScreen(0.3);
  const brightness = createBrightness();

  await Promise.all([brightness.raise(), brightness.restore()]);

  expect(screen.level).toBe(0.3);
});

it('keeps a level that the user set after the last restore', async () => {
  const screen = createScreen(0.3);
  const brightness = createBrightness();
  await brightness.raise();
  await brightness.restore();
  screen.level = 0.6;

  await brightness.restore();

  expect(screen.level).toBe(0.6);
});

it('still works after a native call fails', async () => {
  const screen = createScreen(0.3);
  const brightness = createBrightness();
  expoModules.ExpoBrightness.getBrightnessAsync.mockRejectedValueOnce(new Error('unavailable'));
  await expect(brightness.raise()).rejects.toThrow('unavailable');

  await brightness.raise();

  expect(screen.level).toBe(1);
});
