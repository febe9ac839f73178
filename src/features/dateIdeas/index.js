export const dateIdeaRoutes = [];
