import type { TopicCompletions } from '@samesky/contract';
import type { AxiosInstance } from 'axios';

export async function fetchTopicCompletions(http: AxiosInstance, query: string): Promise<string[]> {
  const response = await http.get<TopicCompletions>('/topics', { params: { query } });
  return response.data.items.map(item => item.label);
}
