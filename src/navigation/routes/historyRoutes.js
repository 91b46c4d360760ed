export const historyRoutes = { firstLaunch: {}, parent: {}, admin: {}, child: {} };
