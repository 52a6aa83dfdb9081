import { StyleSheet, View } from 'react-native';

import { App } from '../src/App';
import { API_URL_STORAGE_KEY, getDevApiUrl } from './apiUrl';
import { createBrowserServices } from './browser/createBrowserServices';

const apiUrl = localStorage.getItem(API_URL_STORAGE_KEY) ?? getDevApiUrl(location.hostname);
const services = createBrowserServices();

// React Native for Web resolves start and end from the nearest view with a `dir`.
const directionProps = { dir: services.locale.getLayoutDirection() };

export function BrowserApp() {
  return (
    <View style={styles.root} {...directionProps}>
      <App services={services} apiUrl={apiUrl} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
