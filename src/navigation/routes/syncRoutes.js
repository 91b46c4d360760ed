export const syncRoutes = { firstLaunch: {}, parent: {}, admin: {}, child: {} };
