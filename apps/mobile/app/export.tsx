export { ExportScreen as default } from '../src/components/backup/ExportScreen';
