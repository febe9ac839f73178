import { StoriesScreen } from './screens/StoriesScreen';
import { StoryScreen } from './screens/StoryScreen';

export const storyRoutes = [
  { name: 'Stories', component: StoriesScreen, presentation: 'page', path: 'stories' },
  { name: 'Story', component: StoryScreen, presentation: 'detail', path: 'stories/:storyId' },
];
