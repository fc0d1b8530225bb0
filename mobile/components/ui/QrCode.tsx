import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { FIXED_COLORS } from '@/constants/theme';
import { loadQrCodes } from '@/documents/loadQrCodes';
import { loadCode } from '@/services/code/loadCode';

/** Dark on white in every palette, since not all cameras read the reverse. */
export function QrCode({ link, label, size }: { link: string; label: string; size: number }) {
  const { data: code } = useQuery({
    queryKey: ['qr-codes'],
    queryFn: () => loadCode(loadQrCodes),
    staleTime: 'static',
    retry: true,
  });
  const margin = size / 12;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-input bg-white"
      style={{ padding: margin, width: size + 2 * margin, aspectRatio: 1 }}
    >
      {code && <code.QrSvg value={link} size={size} color={FIXED_COLORS.night} />}
    </View>
  );
}
