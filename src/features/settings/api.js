import { keepPreviousData } from '@tanstack/react-query';
import { useApiMutation, useApiQuery } from '../../api';
import { TimezonesRetrieveResponse } from '../../api/generated/schemas';

export function useTimezoneSearch(search) {
  return useApiQuery({
    url: '/timezones',
    params: { search },
    schema: TimezonesRetrieveResponse,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
}

export function useSetCoupleTimezone() {
  return useApiMutation({
    buildRequest: (timezone) => ({ method: 'patch', url: '/couples/current', data: { timezone } }),
    changes: ['me', 'calendar'],
  });
}
