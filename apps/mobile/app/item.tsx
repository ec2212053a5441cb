export { ItemScreen as default } from '../src/components/item/ItemScreen';
