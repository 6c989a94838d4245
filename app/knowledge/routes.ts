export type KnowledgeRoutes = {
  Knowledge: undefined;
  KnowledgeDetail: { entryId: string };
};

export const KNOWLEDGE_SCREENS = {};
