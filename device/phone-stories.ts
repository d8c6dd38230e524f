import { photoShelf } from '@/device/photo-shelf';
import { createStoriesServices } from '@/device/stories-services';

export const phoneStories = createStoriesServices(process.env.EXPO_PUBLIC_STORIES_URL, photoShelf);
