export { GoHome as default } from '../src/components/shell/GoHome';
