import { clsx } from 'clsx';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';
import { fontFor } from '@/constants/fonts';
import { useColors } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { KEEPS_FOCUS } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const t = useT();
  return (
    <View className="justify-center">
      <TextInput
        {...KEEPS_FOCUS}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().quiet}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className={clsx(
          'min-h-12 rounded-input border border-field bg-card py-2 pl-11 text-[1rem] text-ink',
          value ? 'pr-11' : 'pr-1',
        )}
        style={fontFor(400)}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon as={Search} tone="quiet" />
      </View>
      {value ? (
        <IconButton
          icon={X}
          label={t('common.clear')}
          tone="quiet"
          className="absolute right-0.5"
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}
