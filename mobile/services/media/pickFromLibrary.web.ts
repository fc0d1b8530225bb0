// A browser has one file dialog, and only the document picker can limit it to the allowed types.
export { pickDocument as pickFromLibrary } from './pickDocument';
