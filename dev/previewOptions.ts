import { DATA_SET_NAMES, type DataSetName } from './data/dataSets';

const LOCALE_KEY = 'preview:locale';

export interface PreviewOptions {
  /** The data set that replaces the stored data, if the URL names one. */
  resetDataSet: DataSetName | undefined;
  languageCode: string;
}

/** Reads `?data=` and `&locale=`, and removes them from the URL so that a reload keeps the user's changes. */
export function consumePreviewOptions(): PreviewOptions {
  const parameters = new URLSearchParams(location.search);
  const resetDataSet = DATA_SET_NAMES.find((name) => name === parameters.get('data'));
  const languageCode =
    parameters.get('locale') ?? localStorage.getItem(LOCALE_KEY) ?? navigator.language.slice(0, 2);

  if (resetDataSet) localStorage.clear();
  localStorage.setItem(LOCALE_KEY, languageCode);
  history.replaceState(null, '', location.pathname);
  return { resetDataSet, languageCode };
}
