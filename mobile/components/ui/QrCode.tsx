import { View } from 'react-native';
import QrSvg from 'react-native-qrcode-svg';
import { FIXED_COLORS } from '@/constants/theme';

/** Dark on white in every palette, since not all cameras read the reverse. */
export function QrCode({ link, label, size }: { link: string; label: string; size: number }) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-input bg-white"
      style={{ padding: size / 12 }}
    >
      <QrSvg value={link} size={size} color={FIXED_COLORS.night} />
    </View>
  );
}
