export const accountRoutes = [];
export const signedOutRoutes = [
  {
    name: 'Welcome',
    component: function Welcome() {
      return null;
    },
    presentation: 'root',
  },
];
