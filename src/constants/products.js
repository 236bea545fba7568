/** Product ids by billing period, in display order. They are the same in both stores. */
export const PRODUCT_IDS = {
  monthly: "app.rimebox.pro.monthly",
  annual: "app.rimebox.pro.annual",
  lifetime: "app.rimebox.pro.lifetime",
};

export const FREE_ENTITLEMENT = { isPro: false, productId: null, expiresAt: null };
