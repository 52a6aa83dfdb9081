import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// Each is loaded only on its platform, since some device modules throw on import in a browser.
const PlatformApp = lazy(async () =>
  Platform.OS === 'web'
    ? { default: (await import('./BrowserApp')).BrowserApp }
    : { default: (await import('./PhoneApp')).PhoneApp },
);

function DevApp() {
  return (
    <Suspense>
      <PlatformApp />
    </Suspense>
  );
}

registerRootComponent(DevApp);
