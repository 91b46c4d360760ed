export const backupRoutes = { firstLaunch: {}, parent: {}, admin: {}, child: {} };
