export type ShopMap = object;
