export { loadLanguage } from '../../locales/loadLanguage';
export { certificateFile } from '../../mobile/documents/certificate';
export { churchReportFile } from '../../mobile/documents/churchReport';
export { inviteSheetFile } from '../../mobile/documents/inviteSheet';
export { memberReportFile } from '../../mobile/documents/memberReport';
export { paperFor } from '../../mobile/documents/paper';
export { i18n } from '../../mobile/lib/i18n';
