export { CardScanScreen as default } from '../src/components/scanner/ScanScreens';
