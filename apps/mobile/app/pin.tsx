export { NewPinScreen as default } from '../src/components/settings/NewPinScreen';
