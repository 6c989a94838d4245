import type { LinkOpener } from '@/services/links/LinkOpener';

export class FakeLinkOpener implements LinkOpener {
  readonly openedUrls: string[] = [];
  /** URLs that match are refused, as if no installed app handled them. */
  refusedUrlPattern: RegExp | null = null;

  async openUrl(url: string): Promise<boolean> {
    if (this.refusedUrlPattern?.test(url)) return false;
    this.openedUrls.push(url);
    return true;
  }
}
