// All that draws a QR code. Learners' and leaders' screens share it by fetching it, or it would join every first visit.
export { default as QrSvg } from 'react-native-qrcode-svg';
export { certificateFile } from './certificate';
export { inviteSheetFile } from './inviteSheet';
