import { vi } from 'vitest';

vi.mock('expo-crypto', () => import('node:crypto'));
