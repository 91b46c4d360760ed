export const checklistRoutes = { firstLaunch: {}, parent: {}, admin: {}, child: {} };
