export { DevPanel as default } from '../panel/DevPanel';
