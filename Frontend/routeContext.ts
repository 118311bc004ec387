/** The route files. Only Metro implements `require.context`. */
export const routeContext = require.context('./app', true, /\.tsx$/);
