import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { useHttp } from '../../../shared/session/AccountContext';
import { fetchTopicCompletions } from '../services/topicService';

export function useTopicCompletions(text: string): UseQueryResult<string[]> {
  const http = useHttp();
  const query = useDebouncedValue(text);
  return useQuery({
    queryKey: ['topicCompletions', query],
    queryFn: () => fetchTopicCompletions(http, query),
    placeholderData: keepPreviousData,
  });
}
