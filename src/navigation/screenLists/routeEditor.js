export const routeEditorScreens = [];
