export interface InAppBrowser {
  /** Resolves once the page has been handed to a browser. Its dismissal is not reported. */
  openUrl(url: string): Promise<void>;
}
