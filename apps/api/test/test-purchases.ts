export function buildPurchaseToken(user, overrides = {}) {
  return JSON.stringify({ purchaserId: user.id, period: 'month', purchasedAt: '2100-01-01T00:00:00Z', ...overrides });
}

export function submitPurchase(user, purchaseToken = buildPurchaseToken(user)) {
  return user.sendRequest('POST', '/billing/purchases', { store: 'app-store', purchaseToken });
}
