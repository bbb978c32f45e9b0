/** The route files in app/, as Metro lists them. Both entry points hand them to expo-router. */
export const routeContext = require.context('./app');
