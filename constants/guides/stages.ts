import { BROODING } from '@/constants/guides/brooding';
import { CANDLING } from '@/constants/guides/candling';
import type { Stage } from '@/constants/guides/guide';
import { HATCH } from '@/constants/guides/hatch';
import { INCUBATING } from '@/constants/guides/incubating';
import { LOCKDOWN } from '@/constants/guides/lockdown';
import { SETTING } from '@/constants/guides/setting';

export const STAGES: readonly Stage[] = [SETTING, INCUBATING, CANDLING, LOCKDOWN, HATCH, BROODING];
