import { AccountGate } from '@/components/shell/AccountGate';
import { Screens } from '@/components/shell/Screens';
import { WhenOpen } from '@/components/shell/WhenOpen';

export default function SignedInLayout() {
  return (
    <AccountGate>
      <Screens gate={WhenOpen} />
    </AccountGate>
  );
}
