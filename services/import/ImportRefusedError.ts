import type { TFunction } from 'i18next';

export type ImportRefusalReason =
  'empty' | 'spreadsheet' | 'notText' | 'tooLarge' | 'tooManyRows' | 'tooManyColumns' | 'unterminatedQuote';

/** The whole input cannot be imported. */
export class ImportRefusedError extends Error {
  constructor(
    readonly reason: ImportRefusalReason,
    readonly rowNumber?: number,
  ) {
    super(
      `import refused with reason ${reason}${rowNumber === undefined ? '' : ` at rowNumber ${rowNumber}`}`,
    );
  }

  getUserMessage(t: TFunction): string {
    return t(`transfer.refusals.${this.reason}`, { rowNumber: this.rowNumber });
  }
}
