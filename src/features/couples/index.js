export const coupleRoutes = [];
export const InviteLinkListener = () => null;
