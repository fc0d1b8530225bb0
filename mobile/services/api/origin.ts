import Constants from 'expo-constants';

export function serverOrigin() {
  const publicUrl: unknown = Constants.expoConfig?.extra?.publicUrl;
  if (typeof publicUrl !== 'string')
    throw new Error('This app was built without PUBLIC_URL, its server’s address.');
  return publicUrl.replace(/\/$/, '');
}
