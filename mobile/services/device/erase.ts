import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEVICE_FORMAT } from '@/constants/deviceFormat';
import { setPreferences, usePreferences } from '@/stores/preferences';

/** Removes what signing out keeps for an account's next sign-in, such as unsent progress and drafts. */
export async function eraseFromDevice(userId: string) {
  const kept = usePreferences.getState();
  const { [userId]: _church, ...churchByUser } = kept.churchByUser;
  const { [userId]: _reminder, ...reminderByUser } = kept.reminderByUser;
  setPreferences({
    churchByUser,
    reminderByUser,
    declinedToVerify: kept.declinedToVerify.filter((id) => id !== userId),
  });
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(`${DEVICE_FORMAT}/${userId}/`),
  );
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
