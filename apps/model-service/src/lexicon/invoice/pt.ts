import type { InvoiceLexicon } from './invoice-lexicon';

export const PORTUGUESE: InvoiceLexicon = {
  title: 'fatura, factura, fatura recibo, nota fiscal, danfe, nfs e',
  creditNote: 'nota de crédito',
  seller: 'emitente, fornecedor, prestador, prestador de serviços, prestador do serviço',
  buyer: 'cliente, adquirente, destinatário, tomador, tomador de serviços, tomador do serviço, faturar a',
  shipTo: 'morada de entrega, endereço de entrega',
  salutation: 'exmo, exmos, exma, senhor*',
  nameLabel: 'nome, razão social, nome empresarial',
  partyDetail: 'dados, do, morada, endereço, remetente',
  thirdParty: 'banco, transportador*, processado por, prefeitura, secretaria',
  issueDate: `data de emissão, data da emissão, data emissão, data da fatura, data do documento, data e hora de emissão,
    emitida em`,
  orderDate: 'data do pedido, data de pagamento',
  dueDate: 'vencimento, entrega, período, saída, competência',
  grandTotal: 'total da fatura, total do documento, total da nota, total com iva, total do serviço',
  amountDue: 'a pagar, em dívida',
  settlement: 'adiantamento, valor pago, saldo anterior, retenção',
  netTotal: 'total ilíquido, incidência, base de cálculo, sem iva',
  taxAmount: 'valor do iva, valor do iss, valor do icms',
  currency: 'moeda, valores em',
  fieldLabel: 'número, série, código, descrição, preço, página, condições, documento, contribuinte',
};
