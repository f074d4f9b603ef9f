// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export const API_CHECKSUM = 2803696218;
export const OPERATIONS = {
  "getHealth": {
    "method": "get",
    "tag": "Health"
  },
  "createEmailCode": {
    "method": "post",
    "tag": "Auth"
  },
  "createSession": {
    "method": "post",
    "tag": "Auth"
  },
  "deleteSession": {
    "method": "delete",
    "tag": "Auth"
  },
  "getProfile": {
    "method": "get",
    "tag": "Profile"
  },
  "updateProfile": {
    "method": "patch",
    "tag": "Profile"
  },
  "listCountries": {
    "method": "get",
    "tag": "Regions"
  },
  "listAreas": {
    "method": "get",
    "tag": "Regions"
  },
  "searchLocations": {
    "method": "get",
    "tag": "Locations"
  },
  "getLocationLabel": {
    "method": "get",
    "tag": "Locations"
  },
  "createRoutePreview": {
    "method": "post",
    "tag": "Routes"
  },
  "listActivities": {
    "method": "get",
    "tag": "Activities"
  },
  "createActivity": {
    "method": "post",
    "tag": "Activities"
  },
  "getActivity": {
    "method": "get",
    "tag": "Activities"
  },
  "updateActivity": {
    "method": "patch",
    "tag": "Activities"
  },
  "deleteActivity": {
    "method": "delete",
    "tag": "Activities"
  },
  "getFitnessProfile": {
    "method": "get",
    "tag": "Fitness"
  },
  "getChat": {
    "method": "get",
    "tag": "Chat"
  },
  "listChatMessages": {
    "method": "get",
    "tag": "Chat"
  },
  "markChatRead": {
    "method": "post",
    "tag": "Chat"
  },
  "listNotifications": {
    "method": "get",
    "tag": "Notifications"
  },
  "getUnreadCounts": {
    "method": "get",
    "tag": "Notifications"
  },
  "markNotificationsRead": {
    "method": "post",
    "tag": "Notifications"
  },
  "getNotificationSettings": {
    "method": "get",
    "tag": "Notifications"
  },
  "updateNotificationSettings": {
    "method": "patch",
    "tag": "Notifications"
  },
  "listRideReminders": {
    "method": "get",
    "tag": "Notifications"
  }
};
