/** Session storage is per tab, so two tabs can be signed in as the two partners. */
export const secureStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  deleteItem: async (key) => sessionStorage.removeItem(key),
};
