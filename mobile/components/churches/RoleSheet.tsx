import { type Membership, ROLES } from '@pathlamp/domain/churches';
import type { Member } from '@pathlamp/domain/tracking';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Answers } from '@/components/ui/Confirm';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useChangeRole, useRemoveMember } from '@/hooks/churches/useChurches';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { WhoThisIs } from './WhoThisIs';

interface RoleSheetProps {
  church: Membership;
  member: Member;
  onClose: () => void;
}

/** Removal is confirmed within this sheet, since iOS can't open one modal while another closes. */
export function RoleSheet({ church, member, onClose }: RoleSheetProps) {
  const t = useT();
  const [role, setRole] = useState(member.role);
  const [removing, setRemoving] = useState(false);
  const [renewCode, setRenewCode] = useState(false);
  const changeRole = useChangeRole();
  const remove = useRemoveMember();
  const key = { churchId: church.churchId, userId: member.userId };
  const name = member.displayName;
  const own = member.userId === church.userId;

  const thenSay = (message: string) => ({
    onSuccess() {
      onClose();
      toast(message);
    },
  });

  if (removing) {
    return (
      <Sheet open title={t('churches.settings.removeQuestion', { name })} onClose={onClose}>
        <WhoThisIs churchId={church.churchId} member={member} />
        <Text tone="soft">{t('churches.settings.removeHelp')}</Text>
        <RowGroup className="border border-line">
          <ToggleRow
            title={t('churches.settings.renewCode')}
            detail={t('churches.settings.renewCodeHelp')}
            value={renewCode}
            onChange={setRenewCode}
          />
        </RowGroup>
        <Answers
          destructive
          confirmLabel={t('churches.settings.removeConfirm')}
          busy={remove.isPending}
          error={remove.error}
          onConfirm={() =>
            remove.mutate({ ...key, renewCode }, thenSay(t('churches.settings.removeDone', { name })))
          }
          onClose={() => setRemoving(false)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet open title={name} onClose={onClose}>
      <WhoThisIs churchId={church.churchId} member={member} />
      <View role="radiogroup" aria-label={t('churches.settings.role')} className="gap-2">
        {ROLES.map((each) => (
          <ChoiceCard
            key={each}
            title={t(`churches.roles.${each}`)}
            detail={t(`churches.roleHelp.${each}`)}
            chosen={each === role}
            onPress={() => setRole(each)}
          />
        ))}
      </View>
      {own && role !== 'admin' && !changeRole.error && (
        <Notice tone="idle" message={t('churches.settings.ownRole')} />
      )}
      <SheetActions error={changeRole.error}>
        <Button
          label={t('churches.settings.saveRole')}
          disabled={role === member.role}
          busy={changeRole.isPending}
          onPress={() => changeRole.mutate({ ...key, role }, thenSay(t('churches.settings.roleSaved')))}
        />
        {!own && (
          <Button
            label={t('churches.settings.remove')}
            icon={UserMinus}
            look="danger"
            onPress={() => setRemoving(true)}
          />
        )}
      </SheetActions>
    </Sheet>
  );
}
