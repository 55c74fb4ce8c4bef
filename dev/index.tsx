import '@/services/i18n';

import { registerRootComponent } from 'expo';

import { PhoneFrame } from './PhoneFrame';

registerRootComponent(() => <PhoneFrame>{null}</PhoneFrame>);
