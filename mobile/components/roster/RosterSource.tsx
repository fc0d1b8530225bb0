import { MAX_ROSTER_PEOPLE } from '@pathlamp/domain/roster';
import { useMutation } from '@tanstack/react-query';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useT } from '@/lib/i18n';
import { holdText } from '@/services/roster/heldFile';
import { pickRosterFile, type RosterFile } from '@/services/roster/sendRoster';

interface RosterSourceProps {
  pasted: string;
  onPaste: (text: string) => void;
  onChosen: (file: RosterFile | undefined) => void;
}

export function RosterSource({ pasted, onPaste, onChosen }: RosterSourceProps) {
  const t = useT();
  const [pasting, setPasting] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const hold = useMutation({
    mutationFn: () => Promise.resolve(holdText(pasted, t('roster.pasted'))),
    onSuccess: onChosen,
  });
  return (
    <Section title={t('roster.title')} icon={FileSpreadsheet}>
      <Card className="gap-4 p-4">
        <Text tone="soft">{t('roster.help', { max: MAX_ROSTER_PEOPLE })}</Text>
        <ErrorNotice error={failure} />
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('roster.chooseFile')}
            icon={Upload}
            className="grow"
            onPress={() => pickRosterFile().then(onChosen, setFailure)}
          />
          <Button
            label={t('roster.paste')}
            icon={ClipboardPaste}
            look="secondary"
            className="grow"
            onPress={() => setPasting(true)}
          />
        </View>
      </Card>
      <Sheet open={pasting} title={t('roster.paste')} onClose={() => setPasting(false)}>
        <TextField
          label={t('roster.pasteLabel')}
          hint={t('roster.pasteHint')}
          multiline
          scrollEnabled
          autoFocus
          autoCorrect={false}
          className="h-48"
          value={pasted}
          onChangeText={onPaste}
        />
        <SheetActions error={hold.error}>
          <Button label={t('roster.check')} disabled={pasted.trim() === ''} onPress={() => hold.mutate()} />
        </SheetActions>
      </Sheet>
    </Section>
  );
}
