export { cities } from './cities';
export { common } from './common';
export { device } from './device';
export { navigation } from './navigation';
