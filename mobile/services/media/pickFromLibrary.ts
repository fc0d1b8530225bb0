import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
} from 'expo-image-picker';
import type { PickedFile } from './pickDocument';

const EXTENSION = /\.[^./]*$/;

export async function pickFromLibrary(kind: 'image' | 'video'): Promise<PickedFile | 'denied' | undefined> {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) return 'denied';
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: [`${kind}s`],
    // Without these three, phones hand over HEIC and HEVC, which many devices can't open.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    videoExportPreset: VideoExportPreset.H264_960x540,
    quality: 0.9,
    shouldDownloadFromNetwork: true,
  });
  const asset = assets?.[0];
  if (!asset) return undefined;
  // The picker's name and size describe the original, not the converted file.
  const file = new File(asset.uri);
  const name = asset.fileName?.replace(EXTENSION, EXTENSION.exec(file.name)?.[0] ?? '') ?? file.name;
  return { uri: asset.uri, name, bytes: file.size, kind };
}
