import { queryOptions } from '@tanstack/react-query';

import { type ApiClient, getResponseData } from './client';
import { queryKeys } from './queryKeys';

export function getFamilyOverviewQuery(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.familyOverview,
    queryFn: () => getResponseData(api.GET('/family/overview')),
  });
}
