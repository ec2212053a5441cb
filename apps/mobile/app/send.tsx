export { SendScreen as default } from '../src/components/transfer/SendScreen';
