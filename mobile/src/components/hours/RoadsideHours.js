export const RoadsideHours = () => null;
