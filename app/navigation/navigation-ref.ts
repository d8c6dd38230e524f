import { createNavigationContainerRef } from '@react-navigation/native';

import type { Routes } from '@/lib/routes';

export const navigationRef = createNavigationContainerRef<Routes>();
