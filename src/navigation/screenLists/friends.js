export const friendScreens = [];
