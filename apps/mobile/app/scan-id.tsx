export { IdScanScreen as default } from '../src/components/scanner/ScanScreens';
