// The bottom sheet library ignores the keyboard and screen readers in a browser.
export { Dialog as Sheet } from './Dialog';
