export const wizardScreens = [];
