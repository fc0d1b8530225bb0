import { translate } from '@pathlamp/locales/message';
import { useIsMutating } from '@tanstack/react-query';
import { clsx } from 'clsx';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type Ref, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';
import { fontFor } from '@/constants/fonts';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useColors } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Enter leaves a field only where that puts an on-screen keyboard away. */
export const KEEPS_FOCUS = Platform.OS === 'web' &&
  !matchMedia('(pointer: coarse)').matches && { blurOnSubmit: false };

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, secureTextEntry, className, ...input }: TextFieldProps) {
  const t = useT();
  const colors = useColors();
  const saving = useIsMutating() > 0;
  const [revealed, setRevealed] = useState(false);
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      <Text variant="control" aria-hidden>
        {label}
      </Text>
      <View className="justify-center">
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.quiet}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          // Unless a long text grows instead of scrolling, iOS leaves its caret under the keyboard.
          scrollEnabled={!input.multiline}
          {...KEEPS_FOCUS}
          {...input}
          onSubmitEditing={saving ? undefined : input.onSubmitEditing}
          secureTextEntry={secureTextEntry && !revealed}
          className={clsx(
            'rounded-input border bg-card py-3 pl-3.5 text-[1rem] text-ink',
            input.multiline ? 'min-h-28 web:max-h-96 web:[field-sizing:content]' : 'min-h-12.5',
            secureTextEntry ? 'pr-12' : 'pr-3.5',
            error ? 'border-danger' : 'border-field',
            className,
          )}
          style={fontFor(400)}
        />
        {secureTextEntry ? (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={t(revealed ? 'common.hideTyping' : 'common.showTyping')}
            tone="quiet"
            className="absolute right-1"
            onPress={() => setRevealed(!revealed)}
          />
        ) : null}
      </View>
      {error ? (
        <Text role="alert" variant="meta" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !(error && secureTextEntry) ? <Text variant="meta">{hint}</Text> : null}
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues, Parsed> extends TextFieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A text field bound to react-hook-form. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Parsed>) {
  const t = useT();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message && translate(t, fieldState.error.message)}
    />
  );
}
