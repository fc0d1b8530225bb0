import type { Topic } from '@pathlamp/domain/courses';
import { marketplaceApi } from '@pathlamp/domain/marketplace';
import { usePages } from './requests';

export function useMarketplace(topic: Topic | undefined) {
  return usePages(marketplaceApi.search, { topic });
}
