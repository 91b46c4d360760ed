export const settingsRoutes = { firstLaunch: {}, parent: {}, admin: {}, child: {} };
