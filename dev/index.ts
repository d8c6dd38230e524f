import { registerRootComponent } from 'expo';

import { createApp } from '@/app/root';

import { createBrowserServices } from './browser/browser-services';

registerRootComponent(createApp(createBrowserServices()));
