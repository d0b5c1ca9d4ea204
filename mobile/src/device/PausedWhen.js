// On a phone a covered screen keeps its size, and shows during the swipe back.
export const PausedWhen = ({ children }) => children;
