export { device } from './device';
export { navigation } from './navigation';
