export interface LinkOpener {
  /** Opens `url` in another app. Resolves to false when no app opened it. */
  openUrl(url: string): Promise<boolean>;
}
