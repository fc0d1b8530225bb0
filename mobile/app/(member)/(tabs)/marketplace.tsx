export { MarketplaceScreen as default } from '@/components/marketplace/MarketplaceScreen';
