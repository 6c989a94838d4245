export const search = {
  title: 'Search',
  placeholder: 'Search everything',
  prompt: 'Find a customer, a note, an ordered product, a task, a document or a knowledge entry.',
  allResults: 'All results',
  groups: {
    customers: 'Customers',
    activities: 'Activities',
    orders: 'Ordered products',
    tasks: 'Tasks',
    documents: 'Documents',
    knowledge: 'Knowledge',
  },
};
