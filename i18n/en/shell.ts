export const shell = {
  tabs: {
    dashboard: 'Dashboard',
    customers: 'Customers',
    orders: 'Orders',
    tasks: 'Tasks',
  },
  startupFailed:
    'Your data could not be opened. Nothing has been deleted. Check the phone’s free space and try again. Do not uninstall the app: that erases your data.',
  newerDatabase: 'This data was saved by a newer version of Meguri. Update the app to open it.',
  unexpectedError: 'Something went wrong. Your saved data is safe.',
};
