export const knowledge = {
  title: 'Knowledge',
  searchPlaceholder: 'Search titles and text',
  empty: 'Collect product facts, sales know-how and answers to common questions.',
  add: 'Add entry',
  edit: 'Edit entry',
  delete: 'Delete entry',
  deleted: 'Entry deleted',
  updatedOn: 'Updated {{date}}',
  copyBody: 'Copy text',
  copied: 'Text copied',
  noBody: 'No text yet. Tap Edit to add some.',
  fields: { title: 'Title', category: 'Category', body: 'Text' },
  placeholders: {
    title: 'A topic or a question',
    category: 'Products, Know-how, FAQ…',
    body: 'What you want at hand in front of a customer',
  },
};
