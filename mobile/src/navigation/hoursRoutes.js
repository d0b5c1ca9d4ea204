export const hoursRoutes = () => [];
