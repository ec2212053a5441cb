export { ImportScreen as default } from '../src/components/backup/ImportScreen';
