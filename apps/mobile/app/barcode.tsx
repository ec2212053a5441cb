export { BarcodeScreen as default } from '../src/components/barcode/BarcodeScreen';
