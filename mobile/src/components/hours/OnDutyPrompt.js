export const OnDutyPrompt = () => null;
