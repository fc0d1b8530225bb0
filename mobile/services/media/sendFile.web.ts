export { postForm as sendFile } from './postForm';
