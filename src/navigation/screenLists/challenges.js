export const challengeScreens = [];
