export const rideScreens = [];
