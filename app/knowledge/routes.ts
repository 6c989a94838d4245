import { KnowledgeDetailScreen } from './KnowledgeDetailScreen';
import { KnowledgeFormScreen } from './KnowledgeFormScreen';
import { KnowledgeListScreen } from './KnowledgeListScreen';
import type { ScreenRegistry } from '../navigation/types';

export type KnowledgeRoutes = {
  Knowledge: undefined;
  KnowledgeDetail: { entryId: string };
  /** Edits `entryId`, or creates an entry with `category` as its initial category. */
  KnowledgeForm: { entryId?: string; category?: string };
};

export const KNOWLEDGE_SCREENS: ScreenRegistry<KnowledgeRoutes> = {
  Knowledge: { component: KnowledgeListScreen },
  KnowledgeDetail: { component: KnowledgeDetailScreen },
  KnowledgeForm: { component: KnowledgeFormScreen, isForm: true },
};
