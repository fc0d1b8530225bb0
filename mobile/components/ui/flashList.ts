// eslint-disable-next-line no-restricted-imports -- the one import, which LongList fetches
export { FlashList } from '@shopify/flash-list';
