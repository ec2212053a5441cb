export { ReceiveScreen as default } from '../src/components/transfer/ReceiveScreen';
