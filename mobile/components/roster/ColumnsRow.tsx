import { COLUMN_ROLES, type ColumnRole, type RosterColumn } from '@pathlamp/domain/roster';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { formatList } from '@/lib/format';
import { useT } from '@/lib/i18n';

interface ColumnsRowProps {
  columns: RosterColumn[];
  onChange: (roles: ColumnRole[]) => void;
}

/** Says which of a file's columns are used, and lets the leader correct that. */
export function ColumnsRow({ columns, onChange }: ColumnsRowProps) {
  const t = useT();
  const [roles, setRoles] = useState<ColumnRole[]>();
  const [openPlace, setOpenPlace] = useState<number>();
  const labelAt = (place: number) =>
    columns[place]?.label || t('roster.columns.unnamed', { number: place + 1 });
  const used = columns.flatMap(({ role }, place) => (role === 'ignored' ? [] : labelAt(place)));
  const hasNames = columns.some(({ role }) => role === 'name' || role === 'firstName');

  function finish() {
    if (roles?.some((role, place) => role !== columns[place]?.role)) onChange(roles);
    setRoles(undefined);
  }

  return (
    <>
      <Row
        icon={Columns3}
        tone={hasNames ? 'accent' : 'danger'}
        title={t('roster.columns.title')}
        detail={hasNames ? formatList(used) : t('roster.columns.none')}
        onPress={() => setRoles(columns.map(({ role }) => role))}
      />
      <Sheet open={Boolean(roles)} title={t('roster.columns.title')} onClose={finish}>
        <Text tone="soft">{t('roster.columns.help')}</Text>
        <RowGroup className="border border-line">
          {roles?.map((role, place) => (
            <View key={place}>
              <Row
                title={labelAt(place)}
                aria-expanded={place === openPlace}
                trailing={
                  <Badge
                    label={t(`roster.columns.roles.${role}`)}
                    look={role === 'ignored' ? 'neutral' : 'done'}
                  />
                }
                onPress={() => setOpenPlace(place === openPlace ? undefined : place)}
              />
              {place === openPlace && (
                <View className="px-4 pb-4">
                  <Chips
                    label={labelAt(place)}
                    options={COLUMN_ROLES.map((value) => ({
                      value,
                      label: t(`roster.columns.roles.${value}`),
                    }))}
                    value={role}
                    onChange={(chosen) => setRoles(roles.map((each, at) => (at === place ? chosen : each)))}
                  />
                </View>
              )}
            </View>
          ))}
        </RowGroup>
        <SheetActions>
          <Button label={t('roster.columns.done')} onPress={finish} />
        </SheetActions>
      </Sheet>
    </>
  );
}
