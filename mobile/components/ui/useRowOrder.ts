import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone's screen reader goes by where the rows are drawn. */
export const useRowOrder: (row: RefObject<View | null>, index: number) => void = () => undefined;
