import { useQuery } from '@tanstack/react-query';

import { getFamilyOverviewQuery } from '../api/familyQueries';
import { useApi } from '../context/SessionContext';

export function useFamilyOverview() {
  return useQuery(getFamilyOverviewQuery(useApi()));
}
