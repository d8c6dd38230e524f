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

// A sign-in popup returns to a path of its own. Its copy of the app must not open the keeper's store.
if (Platform.OS === 'web' && window.opener && window.location.pathname !== '/') {
  void import('expo-web-browser').then((browser) => browser.maybeCompleteAuthSession());
} else {
  registerRootComponent(createApp(createServices()));
}
