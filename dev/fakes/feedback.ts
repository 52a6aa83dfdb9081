import type {
  AlertOptions,
  Brightness,
  ConfirmationOptions,
  Dialogs,
  Haptics,
  KeepAwake,
} from '../../src/services/types';

export interface FakeDialogs extends Dialogs {
  /** The user's answer to every confirmation. */
  confirmsDialogs: boolean;
  alerts: AlertOptions[];
  confirmations: ConfirmationOptions[];
  lastAlert?: AlertOptions;
  lastConfirmation?: ConfirmationOptions;
}

export function createFakeDialogs(confirmsDialogs: boolean): FakeDialogs {
  const dialogs: FakeDialogs = {
    confirmsDialogs,
    alerts: [],
    confirmations: [],
    async alert(options) {
      dialogs.alerts.push(options);
      dialogs.lastAlert = options;
    },
    async confirm(options) {
      dialogs.confirmations.push(options);
      dialogs.lastConfirmation = options;
      return dialogs.confirmsDialogs;
    },
  };
  return dialogs;
}

export interface FakeHaptics extends Haptics {
  played: ('selection' | 'success' | 'warning' | 'error')[];
}

export function createFakeHaptics(): FakeHaptics {
  const played: FakeHaptics['played'] = [];
  return {
    played,
    playSelection: () => void played.push('selection'),
    playSuccess: () => void played.push('success'),
    playWarning: () => void played.push('warning'),
    playError: () => void played.push('error'),
  };
}

export interface FakeBrightness extends Brightness {
  isRaised: boolean;
}

export function createFakeBrightness(): FakeBrightness {
  const brightness: FakeBrightness = {
    isRaised: false,
    async raise() {
      brightness.isRaised = true;
    },
    async restore() {
      brightness.isRaised = false;
    },
  };
  return brightness;
}

export interface FakeKeepAwake extends KeepAwake {
  isActive: boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const keepAwake: FakeKeepAwake = {
    isActive: false,
    async activate() {
      keepAwake.isActive = true;
    },
    async deactivate() {
      keepAwake.isActive = false;
    },
  };
  return keepAwake;
}
