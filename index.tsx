import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app/AppRoot';
import { nativeDeviceServices } from '@/components/device/nativeDeviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '');
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

registerRootComponent(() => <AppRoot apiUrl={apiUrl} deviceServices={nativeDeviceServices} />);
