import { ExpoRoot } from 'expo-router';
import { ServicesContext } from '@/hooks/client/useServices';
import type { Services } from '@/services';
import './global.css';

const routes = require.context('./app');

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
