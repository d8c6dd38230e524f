import { registerRootComponent } from 'expo';

import { createApp } from '@/app/root';
import { createPhoneServices } from '@/device/phone-services';

registerRootComponent(createApp(createPhoneServices()));
