import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { driveAt } from '@/device/drive';
import type { OpenDrive } from '@/lib/services/drive';

/** Null in a build that has no Google client id for this platform. */
export function createPhoneDrive(): OpenDrive | null {
  const config = Constants.expoConfig;
  const [clientId, appId] =
    Platform.OS === 'ios'
      ? [process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID, config?.ios?.bundleIdentifier]
      : [process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID, config?.android?.package];
  if (!clientId || !appId) return null;
  return driveAt('https://www.googleapis.com', {
    clientId,
    // One slash: Google refuses "://" after an app's own scheme.
    redirectUri: `${appId}:/oauthredirect`,
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenEndpoint: 'https://oauth2.googleapis.com/token',
  });
}
