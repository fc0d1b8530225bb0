import type { ReactElement } from 'react';
import { BesideRail } from '@/components/shell/BesideRail';
import { ClientLoader } from '@/components/shell/ClientLoader';
import { Screens } from '@/components/shell/Screens';
import { SignedInGate } from '@/components/shell/SignedInGate';
import { SteadyLayout } from '@/components/shell/SteadyLayout';

function SignedInScreen({ children }: { children: ReactElement }) {
  return (
    <ClientLoader>
      <BesideRail>
        <SteadyLayout>{children}</SteadyLayout>
      </BesideRail>
    </ClientLoader>
  );
}

export default function SignedInLayout() {
  return (
    <SignedInGate>
      <Screens gate={SignedInScreen} />
    </SignedInGate>
  );
}
