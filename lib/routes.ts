import type { GuideId } from '@/constants/guides/titles';

export type BatchTab = 'table' | 'log' | 'candling' | 'money' | 'actions';

export type TabRoutes = {
  Batches: undefined;
  Dashboard: undefined;
  Stories: undefined;
  Guides: undefined;
  Settings: undefined;
};

export type Routes = {
  Tabs: { screen: keyof TabRoutes } | undefined;
  NewBatch: { repeatOf?: string } | undefined;
  EditBatch: { batchId: string };
  Batch: { batchId: string; tab?: BatchTab };
  Report: { batchId: string };
  Brooder: { brooderId: string };
  Compare: undefined;
  Guide: { guideId: GuideId };
  Incubators: undefined;
  Incubator: { incubatorId: string };
  Birds: undefined;
  BirdEditor: { birdId?: string; copyOf?: string } | undefined;
  Reminders: undefined;
  Backup: undefined;
  Import: { kind: 'logger'; batchId: string } | { kind: 'hatches' };
  Export: undefined;
  Story: { storyId: string };
  StoryEditor: { storyId?: string; batchId?: string } | undefined;
  Moderation: undefined;
  Account: undefined;
};

export interface RouteProps<Name extends keyof Routes> {
  route: undefined extends Routes[Name] ? { params?: Routes[Name] } : { params: Routes[Name] };
}

// React Navigation's documented way to type `useNavigation` everywhere.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
