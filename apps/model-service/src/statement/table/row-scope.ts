import { readAmountCell } from '../formats/amount-cell';
import { findDeclaredCurrencies } from '../formats/document-locale';
import type { TextCells } from '../statement-document';
import { findPrintedBalances } from './printed-balances';
import { readSectionHeading, type Section } from './sections';

/** What the lines above a row say about it. */
export type RowScope = {
  section: Section;
  /** Increases at each opening balance and at each change of currency. */
  accountIndex: number;
  /** The currencies that the amount's title or the account's heading can mean; empty when they name none. */
  accountCurrencies: string[];
};

export function applyCaption(scope: RowScope, caption: TextCells): RowScope {
  const currencies = findDeclaredCurrencies(caption);
  const changesCurrency = currencies.length > 0 && currencies.join() !== scope.accountCurrencies.join();
  const startsAccount = changesCurrency || findPrintedBalances(caption).some(({ kind }) => kind === 'opening');
  // A line with an amount belongs to a summary: "Deposits  1,200.00".
  const hasAmount = caption.some((cell) => (readAmountCell(cell)?.decimalCount ?? 0) > 0);
  return {
    section: (hasAmount ? null : readSectionHeading(caption)) ?? (startsAccount ? { kind: 'mixed' } : scope.section),
    accountIndex: scope.accountIndex + (startsAccount ? 1 : 0),
    accountCurrencies: changesCurrency ? currencies : scope.accountCurrencies,
  };
}
