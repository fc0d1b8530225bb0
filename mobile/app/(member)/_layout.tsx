import { AccountGate } from '@/components/shell/AccountGate';
import { Screens } from '@/components/shell/Screens';

export default function SignedInLayout() {
  // Within the stack and not around it: until a stack has mounted, the router shows its first screen's address.
  return <Screens layout={({ children }) => <AccountGate>{children}</AccountGate>} />;
}
