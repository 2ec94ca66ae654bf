import { type DraftFields, isMoneyIn } from '@expense-tracker/domain';

export function getChargeLabel(fields: Pick<DraftFields, 'type' | 'isRefund'>): string {
  return isMoneyIn(fields) ? 'You received' : 'Bank charged';
}

export function getConversionCostLabel(conversionCost: bigint): string {
  return conversionCost < 0n ? 'Conversion gain' : 'Conversion cost';
}
