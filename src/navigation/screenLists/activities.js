export const activityScreens = [];
