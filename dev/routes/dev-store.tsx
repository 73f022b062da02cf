export { StoreScreen as default } from '../panel/StoreScreen';
