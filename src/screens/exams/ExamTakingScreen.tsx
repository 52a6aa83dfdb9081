import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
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
  const hasEnded = attempt === undefined;

  useEffect(() => {
    if (hasEnded) navigation.dispatch(StackActions.replace('ExamResult', { attemptId }));
  }, [hasEnded, navigation, attemptId]);

  return attempt ? <OpenAttempt attempt={attempt} /> : <Screen />;
}
