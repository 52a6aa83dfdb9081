import { StackActions, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { isOpen } from '../../api/exams/localAttempt';
import { Screen } from '../../components/Screen';
import { useLocalAttempts } from '../../hooks/useLocalAttempts';
import type { AppRoute } from '../../navigation/types';
import { OpenAttempt } from './OpenAttempt';

export function ExamTakingScreen() {
  const navigation = useNavigation();
  const { attemptId } = useRoute<AppRoute<'ExamTaking'>>().params;
  const attempt = useLocalAttempts().attempts.find((item) => item.id === attemptId && isOpen(item));
  // `replace` acts on the top screen, and a notification can open another above this one.
  const shouldShowResult = useIsFocused() && attempt === undefined;

  useEffect(() => {
    if (shouldShowResult) navigation.dispatch(StackActions.replace('ExamResult', { attemptId }));
  }, [shouldShowResult, navigation, attemptId]);

  return attempt ? <OpenAttempt attempt={attempt} /> : <Screen />;
}
