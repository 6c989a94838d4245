export type HandbookRoutes = {
  Handbook: undefined;
  DocumentDetail: { documentId: string };
};

export const HANDBOOK_SCREENS = {};
