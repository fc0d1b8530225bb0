import { NativeModules } from 'react-native';

/** Android's date dialog, which is dismissed unless a test gives it an answer. */
export const calendarDialog = jest.fn(async () => ({ action: 'dismissedAction' }));

for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'])
  NativeModules[name] = { open: calendarDialog };
