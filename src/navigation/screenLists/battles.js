export const battleScreens = [];
