import { AccountGate } from '@/components/shell/AccountGate';
import { Screens } from '@/components/shell/Screens';

export default function SignedInLayout() {
  return (
    <AccountGate>
      <Screens />
    </AccountGate>
  );
}
