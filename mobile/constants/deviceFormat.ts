/** Leads every key and folder on the device. */
export const DEVICE_FORMAT = 'pathlamp-v1';
