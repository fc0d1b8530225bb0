import { ClientLoader } from '@/components/shell/ClientLoader';
import { Screens } from '@/components/shell/Screens';
import { SignedInGate } from '@/components/shell/SignedInGate';

export default function SignedInLayout() {
  return (
    <SignedInGate>
      <Screens gate={ClientLoader} />
    </SignedInGate>
  );
}
