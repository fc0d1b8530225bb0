import { marketplaceApi } from '@pathlamp/domain/marketplace';
import { searchMarketplace } from '../services/marketplace';
import { route } from './route';

export const marketplaceRoutes = [route(marketplaceApi.search, searchMarketplace)];
