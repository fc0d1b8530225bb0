import { HomeScreen } from '@/components/home/HomeScreen';
import { ScreensAhead } from '@/components/shell/screensOnDemand';

export default function HomeRoute() {
  return (
    <>
      <HomeScreen />
      <ScreensAhead />
    </>
  );
}
