import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';

import { useSelectedStudent } from '../context/StudentsContext';
import type { AppRoute, TabParamList } from '../navigation/types';
import { getMonth } from '../utils/dates';

/** The month that a screen shows. It is a route param, so that a notification can set it. */
export function useMonthParam() {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Attendance'>>();
  const { params } = useRoute<AppRoute<'Attendance'>>();
  const currentMonth = getMonth(useSelectedStudent().today);
  return {
    month: params?.month ?? currentMonth,
    currentMonth,
    setMonth: (month: string) => navigation.setParams({ month }),
  };
}
