export const actionLists = {};
