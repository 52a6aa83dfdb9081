import type { View } from 'react-native';

export type Unsubscribe = () => void;

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Unencrypted storage. Unlike `SecureStorage`, it does not outlive a reinstall. */
export interface KeyValueStorage extends SecureStorage {
  getAllKeys(): Promise<readonly string[]>;
}

export interface NetworkStatus {
  /** True until the device or the reachability probe reports otherwise. */
  isOnline(): boolean;
  /** Calls `listener` on each change, never with the current value. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` on each change. The app switcher and system prompts count as background. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. The user can change this clock. */
  getWallTime(): number;
  /** Milliseconds since an arbitrary origin. Never decreases, but stops while the device sleeps. */
  getMonotonicTime(): number;
}

export interface AlertOptions {
  title: string;
  message?: string;
  dismissLabel: string;
}

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves when the user dismisses the alert. */
  alert(options: AlertOptions): Promise<void>;
  /** Resolves to true when the user chooses `confirmLabel`. */
  confirm(options: ConfirmationOptions): Promise<boolean>;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
  playWarning(): void;
  playError(): void;
}

export type LayoutDirection = 'ltr' | 'rtl';

export interface Locale {
  /** The ISO 639 code of the device's preferred language, such as `ar`. */
  getDeviceLanguage(): string;
  /** The direction of the running app. */
  getLayoutDirection(): LayoutDirection;
  /** Stores `direction`, which takes effect at the next `reloadApp` or launch. */
  setLayoutDirection(direction: LayoutDirection): void;
  reloadApp(): Promise<void>;
}

/** Each `phone` is in E.164 form. An `open` method rejects when no app handles the link. */
export interface Links {
  openDialer(phone: string): Promise<void>;
  isWhatsAppInstalled(): Promise<boolean>;
  openWhatsApp(phone: string, message?: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface ViewCapture {
  /**
   * Renders `view` to a temporary PNG file and resolves to its URI.
   * `name` is any text, without an extension; recipients of a share see it as the file name.
   */
  captureImage(view: View, name: string): Promise<string>;
}

export interface TemporaryFiles {
  /** Deletes every image that `ViewCapture` wrote. */
  clear(): Promise<void>;
}

export interface PhotoLibrary {
  /** Requests add-only permission if needed, then adds the image at `uri`. */
  saveImage(uri: string): Promise<'saved' | 'denied'>;
}

export interface ShareSheet {
  shareImage(uri: string): Promise<void>;
}

export interface StudentPhoto {
  studentId: string;
  /** Absolute and versioned: a new photo has a new URL. */
  url: string;
}

export interface StudentPhotoStore {
  /** The local URI of this version of the photo, or null if it is not stored. */
  getUri(photo: StudentPhoto): string | null;
  /** Replaces the student's stored photo and resolves to its local URI. */
  download(photo: StudentPhoto, token: string): Promise<string>;
  /** Deletes the student's photo. A download in progress rejects and stores nothing. */
  remove(studentId: string): Promise<void>;
  /** Applies `remove` to every student. */
  clear(): Promise<void>;
}

export interface Brightness {
  /** Sets full brightness and remembers the earlier level. Repeated calls keep that level. */
  raise(): Promise<void>;
  /** Returns to the level before `raise`. Does nothing if the brightness is not raised. */
  restore(): Promise<void>;
}

export interface KeepAwake {
  activate(): Promise<void>;
  deactivate(): Promise<void>;
}

export interface IdGenerator {
  generateUuid(): string;
}

export type PushPermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PushMessage {
  title: string | null;
  body: string | null;
  /** The top-level `body` object of the APNs payload, not validated. */
  data: Record<string, unknown>;
}

export interface PushService {
  /** Prompts for permission if it is undetermined. Resolves to the APNs token, or null if denied. */
  register(): Promise<string | null>;
  /** Stops remote notifications, removes the delivered ones and clears the badge. */
  unregister(): Promise<void>;
  /** Calls `listener` for each push that arrives while the app is in the foreground. */
  onReceive(listener: (message: PushMessage) => void): Unsubscribe;
  /** Calls `listener` once for each tap, including an unhandled tap that launched the app. */
  onTap(listener: (message: PushMessage) => void): Unsubscribe;
  getPermissionStatus(): Promise<PushPermissionStatus>;
  setBadgeCount(count: number): Promise<void>;
}

/** Every device capability that the app uses. Each entry point passes one set to `App`. */
export interface Services {
  appLifecycle: AppLifecycle;
  brightness: Brightness;
  clock: Clock;
  dialogs: Dialogs;
  haptics: Haptics;
  ids: IdGenerator;
  keepAwake: KeepAwake;
  links: Links;
  locale: Locale;
  network: NetworkStatus;
  photoLibrary: PhotoLibrary;
  push: PushService;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
  studentPhotos: StudentPhotoStore;
  temporaryFiles: TemporaryFiles;
  viewCapture: ViewCapture;
}
