export const storyRoutes = [];
