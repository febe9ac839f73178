import { DateIdeasScreen } from './screens/DateIdeasScreen';
import { SavedDateIdeasScreen } from './screens/SavedDateIdeasScreen';

export const dateIdeaRoutes = [
  { name: 'DateIdeas', component: DateIdeasScreen, presentation: 'detail', path: 'date-ideas' },
  {
    name: 'SavedDateIdeas',
    component: SavedDateIdeasScreen,
    presentation: 'detail',
    path: 'date-ideas/saved',
  },
];
