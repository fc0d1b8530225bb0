import type { LogoRef } from '@pathlamp/domain/logos';
import { Image, View } from 'react-native';
import { RADII } from '@/constants/theme';
import { useLogo } from '@/hooks/logos/useLogo';

/** A logo beside its church's name, so it says nothing to a screen reader. It holds its room until `image` is there. */
export function LogoPlate({ aspect, image, height }: { aspect: number; image?: string; height: number }) {
  const size = { width: Math.round(height * aspect), height };
  return (
    <View
      aria-hidden
      testID="church-logo"
      className="overflow-hidden"
      style={{ ...size, borderRadius: height < 44 ? RADII.tag : RADII.input }}
    >
      {image ? <Image source={{ uri: image }} fadeDuration={0} style={size} /> : null}
    </View>
  );
}

export function ChurchLogo({ logo, height }: { logo: LogoRef; height: number }) {
  return <LogoPlate aspect={logo.aspect} image={useLogo(logo).data?.image} height={height} />;
}
