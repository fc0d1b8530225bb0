import { Screens } from '@/components/shell/Screens';
import { Shell } from '@/components/shell/Shell';

export { CrashScreen as ErrorBoundary } from '@/components/shell/ErrorScreens';

export default function RootLayout() {
  return (
    <Shell>
      <Screens />
    </Shell>
  );
}
