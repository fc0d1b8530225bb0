import type { UseMutationResult } from '@tanstack/react-query';
import { ProofForm } from '@/components/auth/ProofForm';
import { ProviderButtons } from '@/components/auth/ProviderButtons';
import { Loaded } from '@/components/ui/Loaded';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAccountDetails, useProof } from '@/hooks/accounts/useAccountSettings';
import { useMe } from '@/hooks/accounts/useMe';
import { needsProof } from '@/hooks/auth/useSignIn';
import { useT } from '@/lib/i18n';

export function WaysToProve({ onProven }: { onProven: () => void }) {
  const t = useT();
  const { email } = useMe().user;
  const { askProvider, ...proof } = useProof(onProven);
  return (
    <Loaded query={useAccountDetails()} skeletonCards={1}>
      {({ hasPassword, providers }) => (
        <>
          <Text tone="soft">{t('accounts.proofIntro')}</Text>
          {email ? <ProofForm hasPassword={hasPassword} {...proof} /> : null}
          <ProviderButtons ask={askProvider} among={providers} />
        </>
      )}
    </Loaded>
  );
}

/** Shows why a write failed or, if it needs a fresh sign-in, asks for a proof and sends the write again. */
export function ProofGate<Reply, Input>({ write }: { write: UseMutationResult<Reply, Error, Input> }) {
  const t = useT();
  if (!write.isError || !needsProof(write.error)) return <ErrorNotice error={write.error} />;
  return (
    <Sheet open title={t('auth.proof.title')} onClose={write.reset}>
      <WaysToProve onProven={() => write.mutate(write.variables)} />
    </Sheet>
  );
}
