/* eslint-disable @typescript-eslint/no-require-imports -- an import would load both sides */
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '@/app/root';
import type { Services } from '@/context/services-context';

function createServices(): Services {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = require('./browser/browser-services');
    return createBrowserServices();
  } else {
    const { createPhoneServices } = require('@/device/phone-services');
    return createPhoneServices();
  }
}

registerRootComponent(createApp(createServices()));
