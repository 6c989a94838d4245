export const DOCUMENT_CATEGORIES = ['card', 'photo', 'quote', 'other'] as const;
