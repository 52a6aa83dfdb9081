import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';

import type { FeesPeriod } from '../api/types';
import { useSelectedStudent } from '../context/StudentsContext';
import type { AppRoute, TabParamList } from '../navigation/types';
import { findNearestTerm } from '../utils/terms';
import { useMonthParam } from './useMonthParam';

/** The month or term that Fees shows. `term` is undefined while it shows a month. */
export function useFeesPeriod() {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Fees'>>();
  const termId = useRoute<AppRoute<'Fees'>>().params?.termId;
  const { terms } = useSelectedStudent();
  const { month, setMonth } = useMonthParam();
  const nearestTerm = findNearestTerm(terms, month);

  // After a switch of child, `termId` may name another teacher's term.
  const term = termId ? (terms.find(({ id }) => id === termId) ?? nearestTerm) : undefined;
  const period: FeesPeriod = term ? { termId: term.id } : { month };
  const setTermId = (id: string | undefined) => navigation.setParams({ termId: id });

  return { period, month, term, terms, nearestTerm, setMonth, setTermId };
}
