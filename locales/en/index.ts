export { cities } from './cities';
export { common } from './common';
export { device } from './device';
export { emergency } from './emergency';
export { navigation } from './navigation';
export { errors } from './errors';
