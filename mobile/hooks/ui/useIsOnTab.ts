import { useSegments } from 'expo-router';

export const useIsOnTab = () => useSegments().some((segment) => segment === '(tabs)');
