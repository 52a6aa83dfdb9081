import { Alert } from 'react-native';

import type { Dialogs } from './types';

export const dialogs: Dialogs = {
  alert: ({ title, message, dismissLabel }) =>
    new Promise((resolve) => {
      Alert.alert(title, message, [{ text: dismissLabel, onPress: () => resolve() }]);
    }),

  confirm: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(title, message, [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          isPreferred: !isDestructive,
          onPress: () => resolve(true),
        },
      ]);
    }),
};
