export const HoursCard = () => null;
