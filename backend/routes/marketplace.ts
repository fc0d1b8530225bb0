import { marketplaceApi } from '@pathlamp/domain/marketplace';
import { copyCourse, searchMarketplace } from '../services/marketplace/marketplace';
import { route } from './route';

export const marketplaceRoutes = [
  route(marketplaceApi.search, searchMarketplace),
  route(marketplaceApi.copy, copyCourse),
];
